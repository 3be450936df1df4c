const SIGNED_DIGITS = /^([+\-\u2212]?)([\d.,\s'\u2019]+)$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([.,\s'\u2019])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Parses a typed number with a comma or a dot as its decimal separator.
 *
 * Text such as "12,000" is valid both with and without grouping. It is read as grouped when
 * `maxFractionDigits` is 2 or less, and as a decimal otherwise.
 *
 * @returns {number | null} null for blank or invalid text.
 */
export function parseDecimal(text, { maxFractionDigits = Infinity } = {}) {
  const [, sign, digits] = SIGNED_DIGITS.exec(text?.trim() ?? '') ?? [];
  if (!digits || !/\d/.test(digits)) {
    return null;
  }

  const ungrouped = UNGROUPED.exec(digits);
  const grouped = GROUPED.exec(digits);
  if (grouped && (!ungrouped || maxFractionDigits <= 2)) {
    return composeNumber(sign, grouped[1].replace(/\D/g, ''), grouped[3]);
  }
  return ungrouped ? composeNumber(sign, ungrouped[1], ungrouped[2]) : null;
}

function composeNumber(sign, integerDigits, fractionDigits = '') {
  const magnitude = Number(`0${integerDigits}.${fractionDigits}`);
  if (!Number.isFinite(magnitude)) {
    return null;
  }
  const isNegative = sign !== '' && sign !== '+' && magnitude !== 0;
  return isNegative ? -magnitude : magnitude;
}
