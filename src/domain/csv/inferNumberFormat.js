import { NUMBER_LIMITS } from '../../config/limits';
import { formatTrimmedNumber } from '../../utils/formatNumber';
import { visitItems } from '../transfer/steps';
import { findQuantityUnit } from './headerText';
import { parseNumberCell, resolveNumber } from './numberCells';
import { createQuestion } from './questions';
import { NUMBER_ROLES, getCell } from './readEntries';

const getOtherSeparator = separator => (separator === '.' ? ',' : '.');
const getOnlyValue = set => (set.size === 1 ? [...set][0] : undefined);

/**
 * Steps that return `{ separatorByRole, question }`: the decimal separator of each column that has
 * a number such as "12,125". The column's other numbers decide, then the rest of the file, and
 * then the user.
 */
export function* inferDecimalSeparators(entries, columns, allColumns, options) {
  const surveys = NUMBER_ROLES.filter(role => columns[role]).map(role => ({
    role,
    separators: new Set(),
    example: null,
  }));
  yield* visitItems(entries, entry => {
    for (const survey of surveys) {
      const reading = entry[survey.role];
      if (reading?.isAmbiguous) {
        survey.example ??= entry;
      } else if (reading?.separator) {
        survey.separators.add(reading.separator);
      }
    }
  });

  const fileSeparator = findFileSeparator(surveys, columns, allColumns);
  const separatorByRole = {};
  let question;
  for (const { role, separators, example } of surveys) {
    if (!example) {
      continue;
    }
    const separator =
      separators.size > 0
        ? getOnlyValue(separators)
        : (getSeparatorOfRole(role, example[role]) ?? fileSeparator);
    if (!separator) {
      question ??= askForSeparator(example, role, columns[role], options);
    }
    separatorByRole[role] = separator ?? question.answer;
  }
  return { separatorByRole, question };
}

/** Returns the one decimal separator on which all evidence agrees, or undefined. */
function findFileSeparator(surveys, columns, allColumns) {
  const separators = new Set(surveys.flatMap(survey => [...survey.separators]));
  if (separators.size === 0) {
    allColumns
      .flatMap(column => column.samples.map(parseNumberCell))
      .filter(
        reading => reading?.separator && !reading.isAmbiguous && !reading.unit,
      )
      .forEach(reading => separators.add(reading.separator));
  }

  // A session of "12,125" kWh is 12.125 kWh, since no battery takes 12,125.
  const energy = surveys.find(survey => survey.role === 'energy');
  const reading = energy.separators.size === 0 && energy.example?.energy;
  const unit =
    reading?.unit || findQuantityUnit(columns.energy.normalizedHeader);
  if (reading && unit !== 'wh' && !columns.meterStart) {
    separators.add(reading.separator);
  }
  return getOnlyValue(separators);
}

/** As in the app's forms, an odometer has no three fraction digits, and a percentage no thousands. */
function getSeparatorOfRole(role, { separator }) {
  if (role === 'odometer') {
    return getOtherSeparator(separator);
  }
  return role === 'startPct' || role === 'endPct' ? separator : undefined;
}

function askForSeparator(entry, role, column, options) {
  const { separator, value } = entry[role];
  return createQuestion(
    {
      id: 'decimalSeparator',
      title: 'How are numbers written?',
      message: `Row ${entry.row.rowNumber} says "${getCell(entry.row, column)}" under ${column.header}.`,
      choices: [
        {
          value: separator,
          label: `About ${Math.round(value)}, with decimals`,
        },
        {
          value: getOtherSeparator(separator),
          label: `${Math.round(value * 1000)}, a whole number`,
        },
      ],
    },
    options,
  );
}

/**
 * Steps that return `{ unit, question }`, where `unit` applies to energy cells that name none.
 * Without a unit in the header it is kWh, unless most values exceed the largest battery.
 */
export function* inferEnergyUnit(entries, columns, separatorByRole, options) {
  const headerUnit = findQuantityUnit(columns.energy.normalizedHeader);
  if (headerUnit || columns.unit) {
    return { unit: headerUnit ?? 'kwh' };
  }

  let valueCount = 0;
  const largeValues = [];
  yield* visitItems(entries, entry => {
    const value =
      entry.energy?.unit === '' && getEnergyValue(entry, separatorByRole);
    if (value > 0) {
      valueCount += 1;
    }
    if (value > NUMBER_LIMITS.batteryKwh.max) {
      largeValues.push(value);
    }
  });
  if (largeValues.length <= valueCount / 2) {
    return { unit: 'kwh' };
  }

  const question = createQuestion(
    {
      id: 'energyUnit',
      title: 'Which unit is the energy in?',
      message: `${columns.energy.header} names no unit and has values such as ${formatTrimmedNumber(largeValues[0])}.`,
      choices: [
        { value: 'wh', label: 'Watt-hours (Wh)' },
        { value: 'kwh', label: 'Kilowatt-hours (kWh)' },
      ],
    },
    options,
  );
  return { unit: question.answer, question };
}

/** Returns the number in the energy column, less the meter reading at the start if there is one. */
export function getEnergyValue({ energy, meterStart }, separatorByRole) {
  const value = resolveNumber(energy, separatorByRole.energy);
  return meterStart
    ? value - resolveNumber(meterStart, separatorByRole.meterStart)
    : value;
}
