import { NUMBER_LIMITS } from '../../config/limits';

export const MAX_YEAR_COUNT = 15;

/**
 * NUMBER_LIMITS with the kinds of number that only calculators have. Divisors have a minimum, which
 * keeps every result in the range that formats without an exponent.
 */
export const CALCULATOR_LIMITS = {
  ...NUMBER_LIMITS,
  efficiency: { ...NUMBER_LIMITS.efficiency, min: 0.1 },
  gasEfficiency: { ...NUMBER_LIMITS.gasEfficiency, min: 0.1 },
  distance: { ...NUMBER_LIMITS.distance, min: 0.1 },
  range: { ...NUMBER_LIMITS.range, min: 1 },
  energyKwh: { ...NUMBER_LIMITS.energyKwh, min: 0.1 },
  chargingEfficiencyPct: { min: 1, max: 100, maxFractionDigits: 1 },
  lossPct: { min: 0, max: 100, maxFractionDigits: 3 },
  yearCount: { min: 1, max: MAX_YEAR_COUNT, maxFractionDigits: 0 },
  speedMph: { max: 100, maxFractionDigits: 1 },
  speedKmh: { max: 160.9, maxFractionDigits: 1 },
};
