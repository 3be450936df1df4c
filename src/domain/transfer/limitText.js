const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Trims `text` and cuts it to `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function limitText(text, maxLength) {
  const trimmedText = text.trim();
  return trimmedText.length <= maxLength
    ? trimmedText
    : trimmedText
        .slice(0, maxLength)
        .replace(TRAILING_HIGH_SURROGATE, '')
        .trimEnd();
}
