import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  chooseOption,
  fillFields,
  launchApp,
  openSettings,
  press,
} from '../../support/appDriver';
import { readFixture } from '../../support/fixtures';
import { VEHICLE_ID, buildSession, buildVehicle } from '../../support/records';
import { readStoredData } from '../../support/storedData';

const COMPLETE_CSV =
  'Date,kWh,Cost,Type\n2026-03-01,30,6,AC\n2026-04-15,20,9,DC\nTotal,50,15,';
const BARE_CSV = 'Date,kWh\n2026-03-01,30';

async function chooseCsvFile(text, data) {
  const { files, storage } = await launchApp({
    vehicles: [buildVehicle()],
    ...data,
  });
  await openSettings();
  await press('Backup and restore');
  await press('Import charging history');
  if (text !== null) {
    files.offerFile(text);
  }
  await press('Choose a CSV file');
  return { files, storage };
}

async function readSessions(storage) {
  return (await readStoredData(storage)).chargeSessions;
}

test('the preview shows the totals and the skipped rows before anything is written', async () => {
  const { storage } = await chooseCsvFile(COMPLETE_CSV);

  for (const text of [
    '2 sessions',
    'Mar 1, 2026 to Apr 15, 2026',
    '50 kWh',
    '$15.00',
    'A total, not a session',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(await readSessions(storage)).toEqual([]);
});

test('an import stores the sessions with the current savings basis', async () => {
  const { storage } = await chooseCsvFile(COMPLETE_CSV, {
    settings: { gasPrice: 3, gasEfficiency: 30 },
  });

  await press('Import 2 sessions');

  const basis = { vehicleId: VEHICLE_ID, gasCostPerKwh: expect.closeTo(0.4) };
  expect(await readSessions(storage)).toMatchObject([
    { ...basis, date: '2026-04-15', kwh: 20, cost: 9, type: 'DCFC' },
    { ...basis, date: '2026-03-01', kwh: 30, cost: 6, type: 'L2' },
  ]);
});

test('the preview says how a column named "Price" is read', async () => {
  await chooseCsvFile('Date,kWh,Price\n2026-03-01,30,1.85');

  expect(screen.getByText(/"Price" is read as the total/)).toBeOnTheScreen();
});

test('an import ends in the charging log', async () => {
  await chooseCsvFile(COMPLETE_CSV);

  await press('Import 2 sessions');

  expect(screen.getByText('April 2026')).toBeOnTheScreen();
});

test('a file that was imported before adds nothing', async () => {
  await chooseCsvFile(BARE_CSV, {
    chargeSessions: [buildSession({ date: '2026-03-01', kwh: 30 })],
  });

  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a missing type must be chosen', async () => {
  const { storage } = await chooseCsvFile(BARE_CSV);

  await press('Import 1 session');

  expect(screen.getByText('Choose a charge type')).toBeOnTheScreen();
  expect(await readSessions(storage)).toEqual([]);
});

test('the entered price and type fill the missing values', async () => {
  const { storage } = await chooseCsvFile(BARE_CSV);

  await fillFields({ Price: '0,25' });
  await chooseOption('Level 1');
  await press('Import 1 session');

  expect(await readSessions(storage)).toMatchObject([
    { cost: 7.5, type: 'L1' },
  ]);
});

test('an invalid price shows no total', async () => {
  await chooseCsvFile(BARE_CSV);

  await fillFields({ Price: '' });

  expect(screen.getByText('Needs a price')).toBeOnTheScreen();
});

test('an ambiguous date order is asked before the preview', async () => {
  await chooseCsvFile('Date,kWh\n03/04/2026,30\n05/04/2026,20');
  expect(screen.queryByText('2 sessions')).toBeNull();

  await chooseOption('April 3, 2026 (day first)');

  expect(screen.getByText('Apr 3, 2026 to Apr 5, 2026')).toBeOnTheScreen();
});

test('the energy column is chosen in a sheet when no header names it', async () => {
  await chooseCsvFile(readFixture('csv/lubelogger.csv'));

  await press('Choose the energy column');
  await chooseOption('FuelConsumed');

  expect(screen.getByText('71.5 kWh')).toBeOnTheScreen();
});

test('every skipped row can be seen', async () => {
  await chooseCsvFile(`${BARE_CSV}\n,1\n,2\n,3\n2026-03-02,-4`);

  await press('See all 4 skipped rows');

  expect(screen.getByText('The energy is negative')).toBeOnTheScreen();
});

test('a failed write keeps the preview open', async () => {
  const { storage } = await chooseCsvFile(COMPLETE_CSV);
  storage.failNextWrite();

  await press('Import 2 sessions');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Import 2 sessions' }),
  ).toBeOnTheScreen();
});

test('another file starts without the choices made for the first', async () => {
  const { files } = await chooseCsvFile('Date,kWh\n03/04/2026,30');
  await chooseOption('April 3, 2026 (day first)');

  files.offerFile('Date,kWh\n05/06/2026,30');
  await press('Choose another file');

  expect(
    screen.getByRole('radio', { name: 'June 5, 2026 (day first)' }),
  ).not.toBeChecked();
});

test('a cancelled dialog is not an error', async () => {
  await chooseCsvFile(null);

  expect(screen.queryByText('This file cannot be used')).toBeNull();
  expect(
    screen.getByRole('button', { name: 'Choose a CSV file' }),
  ).toBeOnTheScreen();
});

describe('an import that unlocks two achievements', () => {
  beforeEach(async () => {
    const rows = Array.from(
      { length: 10 },
      (_, index) => `2026-03-1${index},30,6,AC`,
    );
    await chooseCsvFile(['Date,kWh,Cost,Type', ...rows].join('\n'));
    await press('Import 10 sessions');
  });

  test('is confirmed at once', () => {
    expect(screen.getByText('10 sessions imported')).toBeOnTheScreen();
  });

  test('shows the second achievement when the first toasts have gone', async () => {
    await advanceTime(4000);

    expect(screen.getByText('Creature of habit')).toBeOnTheScreen();
  });
});
