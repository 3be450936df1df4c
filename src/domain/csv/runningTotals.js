import { isEnergyUnitHeader, isTotalHeader } from './columnRules';
import { normalizeHeader } from './headerText';
import { parseNumberCell } from './numberCells';

const COMPARED_ROW_COUNT = 6;

/** Fewer increments can match another column by coincidence. */
const MIN_INCREMENT_COUNT = 2;

/** Fewer sessions often rise by coincidence. */
const MIN_RISING_ROW_COUNT = 4;

/** A spreadsheet rounds each displayed value separately. */
const ROUNDING_TOLERANCE = 0.011;

/**
 * A "Total" column is a running total when its first rows, in either direction, accumulate another
 * column. A kWh column is also one when they only rise, since its increments may be absent.
 */
export function isRunningTotalColumn({ headers, rows }, columnIndex) {
  const header = normalizeHeader(headers[columnIndex]);
  if (!isTotalHeader(header)) {
    return false;
  }
  const firstRows = rows.slice(0, COMPARED_ROW_COUNT);
  return [firstRows, [...firstRows].reverse()].some(orderedRows => {
    const totals = readNumbers(orderedRows, columnIndex);
    return (
      (isEnergyUnitHeader(header) && isRising(totals)) ||
      headers.some((_, index) =>
        isCumulativeSum(totals, readNumbers(orderedRows, index)),
      )
    );
  });
}

function isRising(totals) {
  return (
    totals.length >= MIN_RISING_ROW_COUNT &&
    totals.slice(1).every((total, index) => total > totals[index])
  );
}

/** A cell without a number counts as 0, as in a spreadsheet's sum. */
function readNumbers(rows, columnIndex) {
  return rows.map(
    ({ cells }) =>
      parseNumberCell(cells[columnIndex]?.trim() ?? '')?.value ?? 0,
  );
}

function isCumulativeSum(totals, values) {
  const increments = values.slice(1);
  return (
    increments.filter(increment => increment > ROUNDING_TOLERANCE).length >=
      MIN_INCREMENT_COUNT &&
    increments.every(
      (increment, index) =>
        Math.abs(totals[index] + increment - totals[index + 1]) <
        ROUNDING_TOLERANCE,
    )
  );
}
