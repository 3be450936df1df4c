import { COLUMN_RULES, METER_RULES, isBarePriceHeader } from './columnRules';
import { normalizeHeader } from './headerText';
import { isMissingValue, parseNumberCell } from './numberCells';
import { isRunningTotalColumn } from './runningTotals';

const SAMPLE_ROW_COUNT = 100;

/** Returns `{ index, header, normalizedHeader, samples, isRunningTotal }` for each column of `table`. */
export function describeColumns({ headers, rows }) {
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sampleRows = [];
  for (let index = 0; index < rows.length; index += stride) {
    sampleRows.push(rows[index]);
  }
  return headers.map((header, index) => ({
    index,
    header: header || `Column ${index + 1}`,
    normalizedHeader: normalizeHeader(header),
    samples: sampleRows
      .map(({ cells }) => cells[index]?.trim() ?? '')
      .filter(cell => !isMissingValue(cell)),
    isRunningTotal: isRunningTotalColumn({ headers, rows }, index),
  }));
}

/**
 * Returns the column of each role. A role without a column is absent.
 *
 * @param chosenIndexes The user's choices by role: a column index, or null for no column.
 */
export function proposeColumns(columns, chosenIndexes = {}) {
  const columnByRole = {};
  for (const [role, index] of Object.entries(chosenIndexes)) {
    if (columns[index]) {
      columnByRole[role] = columns[index];
    }
  }
  const isOpen = role => !(role in chosenIndexes) && !columnByRole[role];
  const findUnused = rule =>
    findColumn(
      columns.filter(column => !Object.values(columnByRole).includes(column)),
      rule,
    );

  for (const [role, rule] of Object.entries(COLUMN_RULES)) {
    const column = isOpen(role) && findUnused(rule);
    if (column) {
      columnByRole[role] = column;
    }
  }

  const meterEnd = findUnused(METER_RULES.energy);
  const meterStart = findUnused(METER_RULES.meterStart);
  if (isOpen('energy') && isOpen('meterStart') && meterEnd && meterStart) {
    Object.assign(columnByRole, { energy: meterEnd, meterStart });
  }

  const { cost, ...otherColumns } = columnByRole;
  if (
    cost &&
    !('cost' in chosenIndexes) &&
    isOpen('unitPrice') &&
    holdsUnitPrices(cost)
  ) {
    return { ...otherColumns, unitPrice: cost };
  }
  return columnByRole;
}

/** Returns how many roles the `headers` name, judged by their text alone. */
export function countNamedRoles(headers) {
  const normalizedHeaders = headers.map(normalizeHeader);
  return Object.values(COLUMN_RULES).filter(rule =>
    normalizedHeaders.some(
      header =>
        !rule.exclude?.test(header) &&
        rule.headers.some(pattern => pattern.test(header)),
    ),
  ).length;
}

/** Prefers a header with valid cells, then telling cells, then a header above blank cells. */
function findColumn(columns, rule) {
  const { headers, exclude, isValidCell = Boolean, isTellingCell } = rule;
  const candidates = columns.filter(
    column => !exclude?.test(column.normalizedHeader) && !column.isRunningTotal,
  );
  const namedColumns = headers.flatMap(pattern =>
    candidates.filter(column => pattern.test(column.normalizedHeader)),
  );
  const isTelling = ({ samples }) =>
    isTellingCell &&
    samples.length > 0 &&
    samples.filter(isTellingCell).length >= samples.length / 2;
  return (
    namedColumns.find(column => column.samples.some(isValidCell)) ??
    candidates.find(isTelling) ??
    namedColumns.find(column => column.samples.length === 0)
  );
}

/** "Price" can mean either amount. Values that are all below 1 are prices per kWh. */
function holdsUnitPrices({ normalizedHeader, samples }) {
  const readings = samples.map(parseNumberCell).filter(Boolean);
  return (
    isBarePriceHeader(normalizedHeader) &&
    readings.some(({ value }) => value > 0) &&
    readings.every(({ value, unit }) => value < 1 || unit.endsWith('kwh'))
  );
}
