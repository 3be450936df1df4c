import { getMonth } from './dates';
import { appearsAt } from './records';

const monthByFirstRecord = new WeakMap();

/**
 * Splits newest-first `records` into one array per calendar month, newest first. A month whose
 * records are unchanged since the last call is the same array, so results per month can be memoized.
 */
export function splitByMonth(records) {
  const months = [];
  let startIndex = 0;
  while (startIndex < records.length) {
    const endIndex = findMonthEnd(records, startIndex);
    const cachedMonth = monthByFirstRecord.get(records[startIndex]);
    const isUnchanged =
      cachedMonth?.length === endIndex - startIndex &&
      appearsAt(cachedMonth, records, startIndex);
    const month = isUnchanged
      ? cachedMonth
      : records.slice(startIndex, endIndex);
    monthByFirstRecord.set(month[0], month);
    months.push(month);
    startIndex = endIndex;
  }
  return months;
}

/** Returns the index of the first record of an earlier month than that at `startIndex`, by binary search. */
function findMonthEnd(records, startIndex) {
  const firstDate = `${getMonth(records[startIndex].date)}-01`;
  let low = startIndex + 1;
  let high = records.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (records[middle].date < firstDate) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
