import { addDaysToDate, isLocalDate, toLocalDate } from '../../utils/dates';

const MONTH_PATTERNS = [
  /^(jan|jän)/,
  /^feb/,
  /^(mar|mär|maer|mrz)/,
  /^apr/,
  /^ma[iy]/,
  /^jun/,
  /^jul/,
  /^aug/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^de[cz]/,
];

const ISO_DATE = /^\d{4}-\d\d-\d\d(?!\d)/;
const TIME_OF_DAY = /t?\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?(?: ?[ap]m)?/;
const WEEKDAY =
  /^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|mo|di|mi|do|fr|sa|so|[a-z]+tag|mittwoch)\b/;
const LEADING_PUNCTUATION = /^[\s.,']+/;
const NUMERIC_DATE =
  /^(\d{1,4})([./-]) ?(\d{1,2})\2 ?(\d{4}|\d{1,2})(?![\d/]|\.\d)/;
const DAY_THEN_MONTH_NAME =
  /^(\d{1,2})(?:st|nd|rd|th)?[\s./-]*([a-zä]{3,9})[\s.,/-]*(\d{4}|\d\d)(?!\d)/;
const MONTH_NAME_THEN_DAY =
  /^([a-zä]{3,9})[\s./-]*(\d{1,2})(?:st|nd|rd|th)?[\s.,/-]+(\d{4}|\d\d)(?!\d)/;
const YEAR_THEN_MONTH_NAME = /^(\d{4})[\s./-]+([a-zä]{3,9})[\s./-]+(\d{1,2})/;

const COMPACT_DATE = /^(20\d\d)(\d\d)(\d\d)(?:T?\d{4,6}Z?)?$/;
const SPREADSHEET_SERIAL = /^([45]\d{4})(?:[.,]\d+)?$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const UNIX_TIME = /^([12]\d{9})(?:\d{3})?$/;
const MAX_CELL_LENGTH = 80;

/**
 * Reads the date as it is written, and ignores any time of day and UTC offset.
 *
 * @returns {{ date } | { separator, dateByOrder } | null} The second form is for a numeric date
 *   that does not start with a four-digit year. It maps 'dmy', 'mdy' and 'ymd' to a local date, or
 *   to null where that order gives no valid date.
 */
export function parseDateCell(cell) {
  if (ISO_DATE.test(cell)) {
    const date = cell.slice(0, 10);
    return isLocalDate(date) ? { date } : null;
  }
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const text = cell
    .toLowerCase()
    .replace(TIME_OF_DAY, ' ')
    .replace(WEEKDAY, '')
    .replace(LEADING_PUNCTUATION, '');
  return parseNumericDate(text) ?? toReading(parseMonthNameDate(text));
}

/** Reads a date that is one number. Only a column that is known to hold dates may be read so. */
export function parseSerialDateCell(cell) {
  const compact = COMPACT_DATE.exec(cell);
  if (compact) {
    return toReading(composeDate(compact[1], compact[2], compact[3]));
  }
  const serial = SPREADSHEET_SERIAL.exec(cell);
  if (serial) {
    return toReading(addDaysToDate(SPREADSHEET_EPOCH, Number(serial[1])));
  }
  const unixTime = UNIX_TIME.exec(cell);
  return unixTime && toReading(toLocalDate(new Date(unixTime[1] * 1000)));
}

/** A spreadsheet writes midnight for a date that has no time. */
export function hasTimeOfDay(cell) {
  return /[1-9]/.test(TIME_OF_DAY.exec(cell)?.[0] ?? '');
}

function parseNumericDate(text) {
  const [, first, separator, second, third] = NUMERIC_DATE.exec(text) ?? [];
  if (!first) {
    return null;
  }
  if (first.length === 4) {
    return toReading(composeDate(first, second, third));
  }
  const dateByOrder = {
    dmy: composeDate(third, second, first),
    mdy: composeDate(third, first, second),
    ymd: separator === '-' ? composeDate(first, second, third) : null,
  };
  return dateByOrder.dmy || dateByOrder.mdy || dateByOrder.ymd
    ? { separator, dateByOrder }
    : null;
}

function parseMonthNameDate(text) {
  const dayFirst = DAY_THEN_MONTH_NAME.exec(text);
  if (dayFirst) {
    return composeDate(dayFirst[3], getMonthNumber(dayFirst[2]), dayFirst[1]);
  }
  const monthFirst = MONTH_NAME_THEN_DAY.exec(text);
  if (monthFirst) {
    const [, monthName, day, year] = monthFirst;
    return composeDate(year, getMonthNumber(monthName), day);
  }
  const yearFirst = YEAR_THEN_MONTH_NAME.exec(text);
  return (
    yearFirst &&
    composeDate(yearFirst[1], getMonthNumber(yearFirst[2]), yearFirst[3])
  );
}

/** Returns '0' for an unknown name, which makes the date invalid. */
function getMonthNumber(name) {
  return String(MONTH_PATTERNS.findIndex(pattern => pattern.test(name)) + 1);
}

function composeDate(year, month, day) {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isLocalDate(date) ? date : null;
}

function toReading(date) {
  return date ? { date } : null;
}
