/**
 * A spreadsheet evaluates a cell that starts with one of these characters, unless an apostrophe
 * precedes it. Text that already has such apostrophes gets one more, so that escaping is reversible.
 */
const FORMULA_START = /^'*[=+\-@]/;

export function escapeFormula(text) {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_START.test(text)
    ? text.slice(1)
    : text;
}
