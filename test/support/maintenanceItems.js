import { buildMaintenanceItem } from './records';

export const DATE_ITEM = buildMaintenanceItem({
  intervalMonths: 12,
  lastDoneDate: '2026-01-10',
  lastDoneOdometer: 10000,
});
export const DISTANCE_ITEM = {
  ...DATE_ITEM,
  intervalMonths: null,
  intervalDistance: 7500,
};
export const COMBINED_ITEM = { ...DATE_ITEM, intervalDistance: 7500 };
