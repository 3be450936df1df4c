import {
  estimateSessionKwh,
  getRecentLocationSessions,
  suggestPrice,
} from '../../src/domain/chargeSuggestions';
import { buildSession, buildVehicle } from '../support/records';

const SESSIONS = [
  buildSession({ location: 'Work', type: 'L2', kwh: 10, cost: 1 }),
  buildSession({ location: 'Home', type: 'L2', kwh: 10, cost: 2 }),
  buildSession({ location: null, type: 'DCFC', kwh: 10, cost: 5 }),
  buildSession({ location: 'home', type: 'L2', kwh: 10, cost: 3 }),
];

test.each([
  [' HOME', 'L2', { price: 0.2, source: 'location' }],
  ['Mall', 'L2', { price: 0.1, source: 'type' }],
  ['Home', 'DCFC', { price: 0.5, source: 'type' }],
  ['Cabin', 'L1', { price: 0.18, source: 'settings' }],
])('the price at "%s" on %s is %j', (location, type, expected) => {
  expect(suggestPrice(SESSIONS, { location, type }, 0.18)).toEqual(expected);
});

test('the suggested price does not inherit the rounding of the last cost', () => {
  const sessions = [buildSession({ kwh: 16.9, cost: 2.7 })];
  expect(
    suggestPrice(sessions, { location: null, type: 'L2' }, 0.18).price,
  ).toBe(0.16);
});

test('recent locations are distinct whatever their case, newest first', () => {
  expect(
    getRecentLocationSessions(SESSIONS).map(session => session.location),
  ).toEqual(['Work', 'Home']);
});

test('the energy estimate includes charging loss', () => {
  expect(
    estimateSessionKwh(buildVehicle({ usableBatteryKwh: 75 }), 0, 60),
  ).toBeCloseTo(50);
});

test('there is no energy estimate without a start level', () => {
  expect(estimateSessionKwh(buildVehicle(), null, 60)).toBeNull();
});
