import { MAX_YEAR_COUNT } from './limits';

/**
 * `capacityPctByYear` is indexed by age, from 0 (new) to MAX_YEAR_COUNT. `remainingKwh` is null
 * without a `usableBatteryKwh`, and `remainingRange` without a `ratedRange`.
 */
export function calculateBatteryDegradation({
  firstYearLossPct,
  laterYearLossPct,
  yearCount,
  usableBatteryKwh = null,
  ratedRange = null,
}) {
  const capacityPctByYear = Array.from(
    { length: MAX_YEAR_COUNT + 1 },
    (_, year) =>
      year === 0
        ? 100
        : (100 - firstYearLossPct) * (1 - laterYearLossPct / 100) ** (year - 1),
  );
  const capacityPct = capacityPctByYear[yearCount];
  const getRemaining = newValue =>
    newValue === null ? null : (newValue * capacityPct) / 100;
  return {
    capacityPctByYear,
    capacityPct,
    remainingKwh: getRemaining(usableBatteryKwh),
    remainingRange: getRemaining(ratedRange),
  };
}
