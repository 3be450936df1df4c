/** The first pass over the rows: reads each cell as far as is possible without knowing the file's format. */
import { mapItems } from '../transfer/steps';
import { findCurrency, isMinorUnit } from './currencies';
import { parseDateCell, parseSerialDateCell } from './dateCells';
import { findMoneyUnit } from './headerText';
import { parseNumberCell } from './numberCells';

export const NUMBER_ROLES = [
  'energy',
  'meterStart',
  'cost',
  'unitPrice',
  'gasCostPerKwh',
  'odometer',
  'startPct',
  'endPct',
];

const PER_KWH = /(?:\/|per|pro)kwh$/;

/** Returns the trimmed cell of `row` in `column`, or '' when either is missing. */
export function getCell(row, column) {
  return (column && row.cells[column.index]?.trim()) || '';
}

/**
 * Steps that return one entry for each row: `{ row, date, price }`, and a parseNumberCell reading
 * under each of the NUMBER_ROLES that has a column. `date` is a parseDateCell reading.
 *
 * `price` is `{ role, divisor, currency }` when the cost or the price per kWh is an amount of money.
 */
export function readEntries(rows, columns, logCurrency) {
  const numberRoles = NUMBER_ROLES.filter(role => columns[role]);
  const headerUnits = {
    cost: getHeaderUnit(columns.cost, logCurrency),
    unitPrice: getHeaderUnit(columns.unitPrice, logCurrency),
  };

  function readPrice(entry) {
    const role = entry.cost ? 'cost' : 'unitPrice';
    if (!entry[role]) {
      return null;
    }
    const unit =
      role === 'cost'
        ? entry.cost.unit
        : entry.unitPrice.unit.replace(PER_KWH, '');
    const cellCurrency = findCurrency(unit);
    const isCellMinor = unit !== '' && isMinorUnit(unit);
    if (unit !== '' && !cellCurrency && !isCellMinor) {
      return null;
    }
    const code = getCell(entry.row, columns.currency);
    const rowCurrency = findCurrency(code) ?? code.toUpperCase();
    const isMinor = unit === '' ? headerUnits[role].isMinor : isCellMinor;
    return {
      role,
      divisor: isMinor ? 100 : 1,
      currency: rowCurrency || cellCurrency || headerUnits[role].currency,
    };
  }

  return mapItems(rows, row => {
    const dateCell = getCell(row, columns.date);
    const entry = {
      row,
      date: parseDateCell(dateCell) ?? parseSerialDateCell(dateCell),
    };
    for (const role of numberRoles) {
      entry[role] = parseNumberCell(getCell(row, columns[role]));
    }
    entry.price = readPrice(entry);
    return entry;
  });
}

/** An export names the user's own symbol, which can be any text, such as the "P" that also means pence. */
function getHeaderUnit(column, logCurrency) {
  return column?.header.endsWith(`(${logCurrency})`)
    ? { currency: findCurrency(logCurrency) ?? logCurrency, isMinor: false }
    : findMoneyUnit(column?.normalizedHeader ?? '');
}
