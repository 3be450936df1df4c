const WORD_PATTERN = /[A-Za-z0-9]+/g;
const WORD_END_PATTERN = /^s?(?![A-Za-z0-9])/;

/** A capital after the first character marks an acronym, a unit or a proper name: "ABS", "kWh". */
const CASE_SENSITIVE_PATTERN = /.[A-Z]/;

/** Spellings are indexed by their first characters, so that each word is compared with only a few. */
const PREFIX_LENGTH = 2;

/**
 * Returns `findMatches(text)`, which lists every use of `terms` in `text` as `{ termId, start, end }`.
 * A match is whole words with an optional plural "s". The longest spelling wins; none overlap.
 */
export function createTermMatcher(terms) {
  const spellingsByPrefix = indexSpellings(terms);

  return function findMatches(text) {
    const matches = [];
    let previousEnd = 0;
    for (const { index } of text.matchAll(WORD_PATTERN)) {
      const spellings = spellingsByPrefix.get(getPrefix(text, index));
      const match =
        spellings && index >= previousEnd && matchAt(text, index, spellings);
      if (match) {
        matches.push(match);
        previousEnd = match.end;
      }
    }
    return matches;
  };
}

function indexSpellings(terms) {
  const spellings = terms
    .flatMap(({ id, term, aliases }) =>
      [term, ...aliases].map(spelling => {
        const isCaseSensitive = CASE_SENSITIVE_PATTERN.test(spelling);
        const text = isCaseSensitive ? spelling : spelling.toLowerCase();
        return { termId: id, text, isCaseSensitive };
      }),
    )
    .sort((first, second) => second.text.length - first.text.length);

  const spellingsByPrefix = new Map();
  for (const spelling of spellings) {
    const prefix = getPrefix(spelling.text, 0);
    spellingsByPrefix.set(prefix, [
      ...(spellingsByPrefix.get(prefix) ?? []),
      spelling,
    ]);
  }
  return spellingsByPrefix;
}

function getPrefix(text, start) {
  return text.slice(start, start + PREFIX_LENGTH).toLowerCase();
}

function matchAt(text, start, spellings) {
  for (const spelling of spellings) {
    const end = start + spelling.text.length;
    const candidate = text.slice(start, end);
    const isEqual =
      (spelling.isCaseSensitive ? candidate : candidate.toLowerCase()) ===
      spelling.text;
    const suffix = isEqual && WORD_END_PATTERN.exec(text.slice(end));
    if (suffix) {
      return { termId: spelling.termId, start, end: end + suffix[0].length };
    }
  }
  return null;
}
