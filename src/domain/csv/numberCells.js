import { parseDecimal } from '../../utils/parseDecimal';

const PLAIN_NUMBER = /^\d+(?:\.\d+)?$/;
const SCIENTIFIC_NUMBER = /^-?\d(?:[.,]\d+)?e[+-]?\d{1,2}$/i;
const NUMBER_WITH_UNIT =
  /^'?([-\u2212(]?)(\D*?)([-\u2212]?(?:\d[\d.,\s'\u2019]*\d|\d)|(?<![a-z])[.,]\d+)(?:[.,]-{1,2})?(\D*)$/i;
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MISSING_VALUE =
  /^(?:[-\u2013\u2014?]*|#?n\/?a|null|none|nan|k\.? ?a\.?)$/i;
const MAX_CELL_LENGTH = 40;

/** Whether `cell` is blank or a placeholder such as "N/A". */
export function isMissingValue(cell) {
  return MISSING_VALUE.test(cell);
}

/**
 * Reads a number with an optional unit or currency sign on either side.
 *
 * @returns {{ value, separator, isAmbiguous, unit } | null} `separator` is the decimal separator
 *   that `value` assumes, or null for an integer. An ambiguous number, such as "12,125", is 1,000
 *   times `value` if that separator groups thousands. `unit` is in lower case.
 */
export function parseNumberCell(cell) {
  if (cell === '' || cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  if (PLAIN_NUMBER.test(cell)) {
    return createReading(Number(cell), cell, '');
  }
  if (SCIENTIFIC_NUMBER.test(cell)) {
    return createReading(Number(cell.replace(',', '.')), cell, '');
  }

  const [, sign, prefix, digits, suffix] = NUMBER_WITH_UNIT.exec(cell) ?? [];
  const value = parseDecimal(digits);
  if (value === null) {
    return null;
  }
  const unit = (prefix + suffix).replace(/[\s()+]/g, '').toLowerCase();
  return createReading(sign && value > 0 ? -value : value, digits, unit);
}

function createReading(value, digits, unit) {
  return {
    value,
    separator: findDecimalSeparator(digits),
    isAmbiguous: AMBIGUOUS_DIGITS.test(digits),
    unit,
  };
}

/** The last separator is the decimal one, unless it repeats, as in "1.234.567". */
function findDecimalSeparator(digits) {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (index === -1) {
    return null;
  }
  const separator = digits[index];
  if (digits.indexOf(separator) === index) {
    return separator;
  }
  return separator === '.' ? ',' : '.';
}

/** Returns the value of a `reading` from parseNumberCell in a column with `decimalSeparator`. */
export function resolveNumber(reading, decimalSeparator) {
  return reading.isAmbiguous && reading.separator !== decimalSeparator
    ? Math.round(reading.value * 1000)
    : reading.value;
}
