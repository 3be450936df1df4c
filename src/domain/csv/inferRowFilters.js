/** Questions whose answers leave out rows: those in another currency, or of another vehicle. */
import { visitItems } from '../transfer/steps';
import { findCurrency, isSameCurrency, isSharedSymbol } from './currencies';
import { createQuestion } from './questions';
import { getCell } from './readEntries';

export const ALL_ROWS = 'all';
export const IGNORE_COSTS = 'ignore';

const MAX_CHOICE_COUNT = 12;

/** Returns the currency of an entry's cost. A cost that names none is in the log's currency. */
export function getCurrency({ price }, logCurrency) {
  return (
    price.currency ??
    (logCurrency && (findCurrency(logCurrency) ?? logCurrency))
  );
}

export function isPaid(entry) {
  return entry.price !== null && entry[entry.price.role].value !== 0;
}

/** Steps that return the questions on currency, country and vehicle that apply to the file. */
export function* listFilterQuestions(entries, columns, options) {
  const currencies = new Set();
  const countries = new Set();
  const vehicles = new Set();
  yield* visitItems(entries, entry => {
    vehicles.add(getCell(entry.row, columns.vehicle));
    if (isPaid(entry)) {
      currencies.add(getCurrency(entry, options.logCurrency));
      if (!entry.price.currency) {
        countries.add(getCell(entry.row, columns.country));
      }
    }
  });

  const listValues = set => [...set].filter(Boolean).slice(0, MAX_CHOICE_COUNT);
  return [
    askForCurrency(listValues(currencies), options),
    askForCountry(listValues(countries), options),
    askForVehicle(listValues(vehicles), options),
  ].filter(Boolean);
}

function askForCurrency(labels, options) {
  const { logCurrency } = options;
  const currencies = labels.filter(
    label =>
      !isSharedSymbol(label) ||
      !labels.some(other => other !== label && isSameCurrency(other, label)),
  );
  const isMixed = currencies.length > 1;
  const isForeign =
    logCurrency &&
    currencies.length === 1 &&
    !isSameCurrency(currencies[0], findCurrency(logCurrency) ?? logCurrency);
  if (!isMixed && !isForeign) {
    return null;
  }

  return createQuestion(
    {
      id: 'currency',
      title: isMixed
        ? 'This file mixes currencies'
        : `These costs are in ${currencies[0]}`,
      message: [
        logCurrency &&
          `Your log is in ${logCurrency}, which you can change in Settings.`,
        'Ohmward never converts money.',
      ]
        .filter(Boolean)
        .join(' '),
      choices: [
        ...currencies.map(value => ({
          value,
          label: isMixed
            ? `Import only the rows in ${value}`
            : 'Import the amounts as they are',
        })),
        { value: IGNORE_COSTS, label: 'Leave the costs out and use my price' },
      ],
    },
    options,
  );
}

function askForCountry(countries, options) {
  return (
    countries.length > 1 &&
    createQuestion(
      {
        id: 'country',
        title: 'Are all costs in one currency?',
        message: `The file names no currency, and has sessions in ${countries.join(', ')}.`,
        choices: listFilterChoices('Yes, import every row', countries),
      },
      options,
    )
  );
}

function askForVehicle(vehicles, options) {
  return (
    vehicles.length > 1 &&
    createQuestion(
      {
        id: 'vehicle',
        title: 'This file has several vehicles',
        message: 'Choose the sessions that belong in this log.',
        choices: listFilterChoices('Import every row', vehicles),
      },
      { vehicle: ALL_ROWS, ...options },
    )
  );
}

function listFilterChoices(allRowsLabel, values) {
  return [
    { value: ALL_ROWS, label: allRowsLabel },
    ...values.map(value => ({ value, label: `Import only ${value}` })),
  ];
}
