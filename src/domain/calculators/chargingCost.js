import { getBatteryEnergyKwh } from './battery';

/** `rangeAdded` and `costPerDistance` are null without an `efficiency`. */
export function calculateChargingCost({
  usableBatteryKwh,
  startPct,
  endPct,
  elecPrice,
  chargingEfficiencyPct,
  efficiency = null,
}) {
  const batteryEnergyKwh = getBatteryEnergyKwh(
    usableBatteryKwh,
    startPct,
    endPct,
  );
  const wallEnergyKwh = batteryEnergyKwh / (chargingEfficiencyPct / 100);
  const cost = wallEnergyKwh * elecPrice;
  const rangeAdded = efficiency === null ? null : batteryEnergyKwh * efficiency;
  return {
    batteryEnergyKwh,
    wallEnergyKwh,
    cost,
    rangeAdded,
    costPerDistance: rangeAdded === null ? null : cost / rangeAdded,
  };
}
