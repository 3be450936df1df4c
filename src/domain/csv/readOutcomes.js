/** The second pass over the rows: decides what each one is, now that the file's format is known. */
import { EARLIEST_LOG_DATE, NUMBER_LIMITS } from '../../config/limits';
import { roundTo } from '../../utils/formatNumber';
import { mapItems } from '../transfer/steps';
import { isSameCurrency } from './currencies';
import { findQuantityUnit } from './headerText';
import { getEnergyValue } from './inferNumberFormat';
import { ALL_ROWS, IGNORE_COSTS, getCurrency, isPaid } from './inferRowFilters';
import { isMissingValue, resolveNumber } from './numberCells';
import { getCell } from './readEntries';
import { createSessionBuilder } from './readOptionalFields';
import { SKIP_REASONS, describeUnmatchedFee } from './skipReasons';
import { isCombustionFuel } from './textCells';

const KWH_PER_UNIT = new Map([
  ['kwh', 1],
  ['wh', 0.001],
  ['mwh', 1000],
]);
const TIME_UNIT = /^(?:s|sec|min|mins|minutes?|minuten|h|std)\.?$/;
const FREE_OF_CHARGE = /^(?:free|gratis|kostenlos|frei|umsonst)$/i;

/** A spreadsheet's accounting format writes 0 as a dash beside the currency sign. */
const ACCOUNTING_ZERO = /^(?:[€£$]\s*-|-\s*[€£$])$/;

const TOTALS_LABEL =
  /^(?:(?:grand |sub)?totals?|sum|(?:zwischen|gesamt)?summe|gesamt|insgesamt|average|durchschnitt)\b/i;

/** The totals labels that are never the name of a location. */
const TOTALS_LOCATION =
  /^(?:(?:grand |monthly |sub)total|(?:zwischen|gesamt|monats)?summe|gesamt)\b/i;

/** "Total March" or "Total 2026", unlike the name of a station of the Total network. */
const PERIOD_TOTAL_LOCATION =
  /^totals?\W+(?:for )?(?:20\d\d|jan(?:uary?)?|feb(?:ruary?)?|mar(?:ch)?|apr(?:il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(?:ust)?|sep(?:t|tember)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cz](?:ember)?)\W*\d*$/i;

/** Removes the binary error of a difference or a product. */
export const COMPUTED_FRACTION_DIGITS = 6;

/**
 * Steps that return one outcome for each entry: `{ row, session }` or `{ row, reason }`. A row with
 * a cost and no energy also has that cost as its `fee`.
 *
 * @param format `{ columnCount, orderBySeparator, separatorByRole, energyUnit, answers }`.
 */
export function readOutcomes(entries, columns, format, options) {
  const context = { ...format, columns, options };
  const buildSession = createSessionBuilder(
    columns,
    format.separatorByRole,
    options,
  );

  return mapItems(entries, entry => {
    const { row } = entry;
    const date = resolveDate(entry.date, format.orderBySeparator);
    const rowProblem =
      findLayoutProblem(row, date, context) ??
      findDateProblem(row, date, context) ??
      findFilterProblem(entry, context);
    if (rowProblem) {
      return { row, reason: rowProblem };
    }

    const { kwh = 0, reason: energyProblem } = readEnergy(entry, context);
    const { cost, reason: costProblem } = readCost(entry, kwh, context);
    if (energyProblem === SKIP_REASONS.noEnergy && cost > 0) {
      return { row, reason: describeUnmatchedFee(cost), fee: cost };
    }
    const reason = energyProblem ?? costProblem;
    return reason
      ? { row, reason }
      : { row, session: buildSession(entry, { date, kwh, cost }) };
  });
}

function resolveDate(reading, orderBySeparator) {
  return reading?.dateByOrder
    ? reading.dateByOrder[orderBySeparator[reading.separator]]
    : reading?.date;
}

function findLayoutProblem(row, date, { columns, columnCount }) {
  const { cells } = row;
  // An unquoted delimiter, such as a decimal comma, moves the later cells into the wrong columns.
  if (cells.length > columnCount && cells.slice(columnCount).join('').trim()) {
    return SKIP_REASONS.extraCells;
  }
  const location = getCell(row, columns.location);
  if (TOTALS_LOCATION.test(location) || PERIOD_TOTAL_LOCATION.test(location)) {
    return SKIP_REASONS.totalsRow;
  }
  // "Total" is also a charging network, so it is no label in a dated row's location or note.
  const firstIndex = cells.findIndex(cell => cell.trim() !== '');
  const isData =
    date &&
    (firstIndex === columns.date.index ||
      firstIndex === columns.location?.index ||
      firstIndex === columns.note?.index);
  return !isData && TOTALS_LABEL.test(cells[firstIndex].trim())
    ? SKIP_REASONS.totalsRow
    : undefined;
}

function findDateProblem(row, date, { columns, options }) {
  if (!date) {
    return isMissingValue(getCell(row, columns.date))
      ? SKIP_REASONS.noDate
      : SKIP_REASONS.invalidDate;
  }
  if (options.today && date > options.today) {
    return SKIP_REASONS.futureDate;
  }
  return date < EARLIEST_LOG_DATE ? SKIP_REASONS.earlyDate : undefined;
}

function findFilterProblem(entry, { columns, answers, options }) {
  const isExcludedBy = role =>
    answers[role] !== undefined &&
    answers[role] !== ALL_ROWS &&
    answers[role] !== getCell(entry.row, columns[role]);

  if (isExcludedBy('vehicle')) {
    return SKIP_REASONS.otherVehicle;
  }
  if (isExcludedBy('country')) {
    return SKIP_REASONS.otherCountry;
  }
  if (
    columns.fuel &&
    isCombustionFuel(
      getCell(entry.row, columns.fuel),
      columns.fuel.normalizedHeader,
    )
  ) {
    return SKIP_REASONS.fuel;
  }
  const isOtherCurrency =
    answers.currency !== undefined &&
    answers.currency !== IGNORE_COSTS &&
    isPaid(entry) &&
    !isSameCurrency(getCurrency(entry, options.logCurrency), answers.currency);
  return isOtherCurrency ? SKIP_REASONS.otherCurrency : undefined;
}

function readEnergy(entry, { columns, separatorByRole, energyUnit }) {
  if (!entry.energy) {
    return {
      reason: isMissingValue(getCell(entry.row, columns.energy))
        ? SKIP_REASONS.noEnergy
        : SKIP_REASONS.invalidEnergy,
    };
  }
  const unit =
    entry.energy.unit ||
    getCell(entry.row, columns.unit).toLowerCase() ||
    energyUnit;
  const kwhPerUnit = KWH_PER_UNIT.get(unit);
  if (!kwhPerUnit) {
    return { reason: describeUnitProblem(unit) };
  }
  if (columns.meterStart && !entry.meterStart) {
    return { reason: SKIP_REASONS.invalidEnergy };
  }

  const value = getEnergyValue(entry, separatorByRole);
  const kwh =
    kwhPerUnit === 1 && !entry.meterStart
      ? value
      : roundTo(value * kwhPerUnit, COMPUTED_FRACTION_DIGITS);
  if (kwh <= 0) {
    return {
      reason: kwh < 0 ? SKIP_REASONS.negativeEnergy : SKIP_REASONS.noEnergy,
    };
  }
  return kwh > NUMBER_LIMITS.energyKwh.max
    ? { reason: SKIP_REASONS.excessiveEnergy }
    : { kwh };
}

function describeUnitProblem(unit) {
  if (findQuantityUnit(unit) === 'l') {
    return SKIP_REASONS.fuel;
  }
  return TIME_UNIT.test(unit)
    ? SKIP_REASONS.noEnergy
    : SKIP_REASONS.invalidEnergy;
}

/** A cost that the row does not give is null, which is not the same as free. */
function readCost(entry, kwh, { columns, separatorByRole, answers }) {
  if (answers.currency === IGNORE_COSTS) {
    return { cost: null };
  }
  const { price } = entry;
  if (price?.role !== 'cost') {
    const cell = getCell(entry.row, columns.cost);
    if (FREE_OF_CHARGE.test(cell) || ACCOUNTING_ZERO.test(cell)) {
      return { cost: 0 };
    }
    if (!isMissingValue(cell)) {
      return { reason: SKIP_REASONS.invalidCost };
    }
  }
  if (!price) {
    return { cost: null };
  }

  const amount = resolveNumber(entry[price.role], separatorByRole[price.role]);
  const factor = (price.role === 'cost' ? 1 : kwh) / price.divisor;
  const cost =
    factor === 1 ? amount : roundTo(amount * factor, COMPUTED_FRACTION_DIGITS);
  if (cost < 0) {
    return { reason: SKIP_REASONS.negativeCost };
  }
  return cost > NUMBER_LIMITS.cost.max
    ? { reason: SKIP_REASONS.excessiveCost }
    : { cost };
}
