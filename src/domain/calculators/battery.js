/** The state of charge that is kept unused on a normal day and on a road trip. */
export const RESERVE_PCT = 10;

export function getBatteryEnergyKwh(usableBatteryKwh, startPct, endPct) {
  return (usableBatteryKwh * (endPct - startPct)) / 100;
}
