const MAX_SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 40;

/** The roles whose column the user can change. The `isMain` ones are always in view. */
export const COLUMN_ROLES = {
  date: {
    label: 'Date',
    isMain: true,
    hint: 'The day on which each session started.',
  },
  energy: {
    label: 'Energy',
    isMain: true,
    hint: 'The electricity charged, in kWh or Wh. Never choose a column of liters or gallons.',
  },
  cost: {
    label: 'Cost',
    isMain: true,
    hint: 'The total paid for each session.',
  },
  location: { label: 'Location', isMain: true, hint: 'Where you charged.' },
  type: {
    label: 'Charge type',
    isMain: true,
    hint: 'Words such as AC, DC, Level 2 or CCS.',
  },
  unitPrice: {
    label: 'Price per kWh',
    hint: 'Used for a row that has no cost.',
  },
  currency: { label: 'Currency', hint: 'A code or sign, such as EUR or £.' },
  meterStart: {
    label: 'Meter at start',
    hint: 'Only when the energy column is the meter reading at the end. The difference is imported.',
  },
  odometer: {
    label: 'Odometer',
    hint: 'Read in your distance unit, unless the file names another.',
  },
  startPct: {
    label: 'Start charge',
    hint: 'The battery percentage before charging.',
  },
  endPct: {
    label: 'End charge',
    hint: 'The battery percentage after charging.',
  },
  note: { label: 'Note', hint: 'Any text to keep with the session.' },
};

export function describeSamples({ samples }) {
  return (
    [...new Set(samples)]
      .slice(0, MAX_SAMPLE_COUNT)
      .map(sample => sample.slice(0, MAX_SAMPLE_LENGTH))
      .join(' · ') || 'Blank'
  );
}
