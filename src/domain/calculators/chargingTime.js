import { DEFAULT_CHARGING_EFFICIENCY } from '../../config/defaults';
import { getBatteryEnergyKwh } from './battery';
import { estimateTaperedChargeHours, getTaperAllowance } from './dcTaper';

/** Above TAPER_START_PCT, DC charging averages TAPER_POWER_FACTOR times its power. */
export const TAPER_START_PCT = 80;
export const TAPER_POWER_FACTOR = 0.6;

export function getChargeHours(energyKwh, powerKw) {
  return energyKwh / powerKw / DEFAULT_CHARGING_EFFICIENCY;
}

/**
 * `current` is 'AC', which reads `acChargerKw` and `onboardChargerKw`, or 'DC', which reads
 * `dcChargerKw` and `maxDcKw`. `limitedBy` is 'car', 'charger' or 'both'.
 */
export function calculateChargingTime(values) {
  const { usableBatteryKwh, startPct, endPct } = values;
  const isDc = values.current === 'DC';
  const chargerKw = isDc ? values.dcChargerKw : values.acChargerKw;
  const carKw = isDc ? values.maxDcKw : values.onboardChargerKw;
  const powerKw = Math.min(chargerKw, carKw);

  const taperPct = isDc
    ? Math.min(Math.max(TAPER_START_PCT, startPct), endPct)
    : endPct;
  const fullPowerKwh = getBatteryEnergyKwh(
    usableBatteryKwh,
    startPct,
    taperPct,
  );
  const taperedKwh = getBatteryEnergyKwh(usableBatteryKwh, taperPct, endPct);
  const fullPowerHours = getChargeHours(fullPowerKwh, powerKw);
  const taperedHours = getChargeHours(taperedKwh, powerKw * TAPER_POWER_FACTOR);
  const hours = fullPowerHours + taperedHours;

  const curveHours = isDc
    ? estimateTaperedChargeHours({
        batteryKwh: usableBatteryKwh,
        maxDcKw: carKw,
        chargerKw,
        startPct,
        endPct,
      })
    : hours;

  return {
    batteryEnergyKwh: fullPowerKwh + taperedKwh,
    chargerKw,
    carKw,
    powerKw,
    limitedBy: findPowerLimit(chargerKw, carKw),
    fullPowerKwh,
    fullPowerHours,
    taperedKwh,
    taperedHours,
    hours,
    allowanceHours: getTaperAllowance(hours, curveHours),
  };
}

function findPowerLimit(chargerKw, carKw) {
  if (chargerKw === carKw) {
    return 'both';
  }
  return chargerKw < carKw ? 'charger' : 'car';
}
