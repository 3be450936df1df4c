/** A "local date" is a YYYY-MM-DD string with no time zone. A "month" is a YYYY-MM string. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const LOCAL_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH_DAY_COUNT = 28;

export function isLocalDate(value) {
  if (typeof value !== 'string' || !LOCAL_DATE_PATTERN.test(value)) {
    return false;
  }
  const day = Number(value.slice(8));
  return (
    day <= SHORTEST_MONTH_DAY_COUNT ||
    isExists(Number(value.slice(0, 4)), Number(value.slice(5, 7)) - 1, day)
  );
}

export function toLocalDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(localDate)` would return UTC midnight. */
export function parseLocalDate(localDate) {
  return parseISO(localDate);
}

export function addDaysToDate(localDate, dayCount) {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Clamps to the last day of the resulting month. */
export function addMonthsToDate(localDate, monthCount) {
  return toLocalDate(addMonths(parseLocalDate(localDate), monthCount));
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(
    parseLocalDate(endDate),
    parseLocalDate(startDate),
  );
}

export function getMonth(localDate) {
  return localDate.slice(0, 7);
}

/** Returns `monthCount` consecutive months in ascending order, ending with `lastMonth`. */
export function listMonthsUpTo(lastMonth, monthCount) {
  return Array.from({ length: monthCount }, (_, index) =>
    getMonth(addMonthsToDate(`${lastMonth}-01`, index + 1 - monthCount)),
  );
}

/** Formats a local date or a month with a date-fns `pattern`. The default gives "Jan 9, 2027". */
export function formatDate(localDate, pattern = 'MMM d, yyyy') {
  return format(parseLocalDate(localDate), pattern);
}
