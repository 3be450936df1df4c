import { assessMaintenanceItem } from '../../src/domain/maintenanceStatus';
import {
  describeInterval,
  describeRemaining,
  summarizeHistory,
} from '../../src/domain/maintenanceText';
import {
  COMBINED_ITEM,
  DATE_ITEM,
  DISTANCE_ITEM,
} from '../support/maintenanceItems';
import { buildMaintenanceItem } from '../support/records';

test.each([
  [
    'No record yet',
    buildMaintenanceItem({ intervalDistance: 12000 }),
    '2027-01-10',
    39000,
  ],
  ['Due in 4 months', DATE_ITEM, '2026-09-10', 10000],
  ['Due in 15 days', DATE_ITEM, '2026-12-26', 10000],
  ['Due in 1 day', DATE_ITEM, '2027-01-09', 10000],
  ['Due today', DATE_ITEM, '2027-01-10', 10000],
  ['3 days past due', DATE_ITEM, '2027-01-13', 10000],
  ['Due in 1 km', DISTANCE_ITEM, '2026-09-10', 17499.8],
  ['Due now', DISTANCE_ITEM, '2026-09-10', 17500],
  ['420 km past due', COMBINED_ITEM, '2026-09-10', 17920],
  ['Due in 500 km or 4 months', COMBINED_ITEM, '2026-09-10', 17000],
  ['Due in 7,500 km', DISTANCE_ITEM, '2026-09-10', 1000],
])('describeRemaining gives "%s"', (expectedText, item, today, odometer) => {
  const { deadlines } = assessMaintenanceItem(item, { today, odometer });
  expect(describeRemaining(deadlines, 'km')).toBe(expectedText);
});

test.each([
  ['Every month', { ...DATE_ITEM, intervalMonths: 1 }],
  ['Every 7,500 mi', DISTANCE_ITEM],
  ['Every 12 months or 7,500 mi', COMBINED_ITEM],
])('describeInterval gives "%s"', (expectedText, item) => {
  expect(describeInterval(item, 'mi')).toBe(expectedText);
});

test.each([
  ['1 record', [null]],
  ['3 records · $64.50 in total', [45, null, 19.5]],
])('summarizeHistory gives "%s"', (expectedText, costs) => {
  expect(
    summarizeHistory(
      costs.map(cost => ({ cost })),
      '$',
    ),
  ).toBe(expectedText);
});
