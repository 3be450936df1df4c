import { screen } from '@testing-library/react-native';
import { addDaysToDate } from '../../../src/utils/dates';
import { chooseOption, press } from '../../support/appDriver';
import { TEST_TODAY } from '../../support/clock';
import {
  launchWithSessions,
  openChargingLog,
  readSessions,
} from '../../support/garageDriver';
import { buildSession } from '../../support/records';

test('averages total cost over total energy', async () => {
  await launchWithSessions([
    buildSession({ kwh: 40, cost: 0 }),
    buildSession({ kwh: 10, cost: 6 }),
  ]);

  await openChargingLog();

  expect(screen.getByText('50 kWh · $0.12/kWh')).toBeOnTheScreen();
});

test('words negative savings as more than gas', async () => {
  await launchWithSessions([
    buildSession({ kwh: 10, cost: 6, gasCostPerKwh: 0.4 }),
  ]);

  await openChargingLog();

  expect(
    screen.getByRole('heading', { name: '$2.00 more than gas' }),
  ).toBeOnTheScreen();
});

test.each([
  [{ startPct: 0, endPct: 80 }, 'Jan 10 · 0 to 80%'],
  [{ startPct: null, endPct: null }, 'Jan 10'],
])('shows the levels %j as "%s"', async (levels, expected) => {
  await launchWithSessions([buildSession(levels)]);

  await openChargingLog();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('filters by type', async () => {
  await launchWithSessions([
    buildSession({ location: 'Home' }),
    buildSession({ location: 'Plaza', type: 'DCFC' }),
  ]);
  await openChargingLog();

  await chooseOption('DC fast');

  expect(
    screen.getAllByText(/^(Home|Plaza)$/).map(text => text.props.children),
  ).toEqual(['Plaza']);
});

test('says so when no session has the chosen type', async () => {
  await launchWithSessions([buildSession()]);
  await openChargingLog();

  await chooseOption('Level 1');

  expect(screen.getByText('No Level 1 charges')).toBeOnTheScreen();
});

test('restores a deleted session with Undo', async () => {
  const session = buildSession({ location: 'Home' });
  const storage = await launchWithSessions([session]);
  await openChargingLog();
  await press('Home');
  await press('Delete charge');
  expect(screen.getByText('No charges yet')).toBeOnTheScreen();

  await press('Undo');

  expect(await readSessions(storage)).toEqual([session]);
});

describe('with 16,000 sessions', () => {
  const sessions = Array.from({ length: 16_000 }, (_, index) =>
    buildSession({
      date: addDaysToDate(TEST_TODAY, -Math.floor(index / 3)),
      location: 'Depot',
      kwh: 10,
      cost: 1.25,
    }),
  );

  beforeEach(async () => {
    await launchWithSessions(sessions);
    await openChargingLog();
  });

  test('mounts only the rows in view', () => {
    expect(screen.getAllByText('Depot').length).toBeLessThan(40);
  });

  test('totals all of them', () => {
    expect(screen.getByText('$20,000.00')).toBeOnTheScreen();
  });
});
