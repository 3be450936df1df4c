import { isTotalHeader } from './columnRules';
import { normalizeHeader } from './headerText';
import { parseNumberCell } from './numberCells';

const COMPARED_ROW_COUNT = 6;

/** Fewer increments can match another column by coincidence. */
const MIN_INCREMENT_COUNT = 2;

/** A spreadsheet rounds each displayed value separately. */
const ROUNDING_TOLERANCE = 0.011;

/** "Total kWh" is a running total when its first rows accumulate another column, in either direction. */
export function isRunningTotalColumn({ headers, rows }, columnIndex) {
  if (!isTotalHeader(normalizeHeader(headers[columnIndex]))) {
    return false;
  }
  const firstRows = rows.slice(0, COMPARED_ROW_COUNT);
  return [firstRows, [...firstRows].reverse()].some(orderedRows =>
    headers.some((_, index) =>
      isCumulativeSum(
        readNumbers(orderedRows, columnIndex),
        readNumbers(orderedRows, index),
      ),
    ),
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
