import { DEFAULT_CHARGING_EFFICIENCY } from '../../config/defaults';
import { RESERVE_PCT, getBatteryEnergyKwh } from './battery';
import { TAPER_START_PCT, getChargeHours } from './chargingTime';
import { estimateTaperedChargeHours, getTaperAllowance } from './dcTaper';
import { roundCountUp } from './tolerance';

const MAX_LISTED_STOP_COUNT = 8;

/**
 * Each stop charges to 80%, except the last, which charges just enough to arrive with the reserve.
 *
 * An entry of `stops` stands for `count` identical stops, from stop `number` on. `count` is 1, except
 * that the stops between the first and the last share one entry when there are more than
 * MAX_LISTED_STOP_COUNT in all. The work is therefore bounded for any distance.
 */
export function calculateRoadTrip(values) {
  const { tripDistance, startPct, usableBatteryKwh, efficiency } = values;
  const fullRange = usableBatteryKwh * efficiency;
  const startRange = (fullRange * Math.max(startPct - RESERVE_PCT, 0)) / 100;
  const legRange = (fullRange * (TAPER_START_PCT - RESERVE_PCT)) / 100;
  const powerKw = Math.min(values.dcChargerKw, values.maxDcKw);
  const stopCount = roundCountUp((tripDistance - startRange) / legRange);

  const stops = groupStops(stopCount).map(({ number, count }) => {
    const position = startRange + (number - 1) * legRange;
    const nextLegDistance = Math.min(legRange, tripDistance - position);
    const arrivalPct =
      number === 1 ? Math.min(startPct, RESERVE_PCT) : RESERVE_PCT;
    const departurePct = RESERVE_PCT + (nextLegDistance / fullRange) * 100;
    return {
      number,
      count,
      position,
      nextLegDistance,
      arrivalPct,
      departurePct,
      ...calculateCharge(values, powerKw, arrivalPct, departurePct),
    };
  });
  const sumStops = key =>
    stops.reduce((sum, stop) => sum + stop[key] * stop.count, 0);
  const hours = sumStops('hours');

  return {
    fullRange,
    startRange,
    legRange,
    powerKw,
    stopCount,
    stops,
    firstLegDistance: Math.min(startRange, tripDistance),
    arrivalPct:
      stopCount === 0
        ? startPct - (tripDistance / fullRange) * 100
        : RESERVE_PCT,
    energyKwh: sumStops('energyKwh'),
    cost: sumStops('cost'),
    hours,
    allowanceHours: getTaperAllowance(hours, sumStops('curveHours')),
  };
}

function groupStops(stopCount) {
  if (stopCount <= MAX_LISTED_STOP_COUNT) {
    return Array.from({ length: stopCount }, (_, index) => ({
      number: index + 1,
      count: 1,
    }));
  }
  return [
    { number: 1, count: 1 },
    { number: 2, count: stopCount - 2 },
    { number: stopCount, count: 1 },
  ];
}

function calculateCharge(values, powerKw, startPct, endPct) {
  const { usableBatteryKwh, maxDcKw, dcChargerKw, publicPrice } = values;
  const energyKwh = getBatteryEnergyKwh(usableBatteryKwh, startPct, endPct);
  return {
    energyKwh,
    cost: (energyKwh / DEFAULT_CHARGING_EFFICIENCY) * publicPrice,
    hours: getChargeHours(energyKwh, powerKw),
    curveHours: estimateTaperedChargeHours({
      batteryKwh: usableBatteryKwh,
      maxDcKw,
      chargerKw: dcChargerKw,
      startPct,
      endPct,
    }),
  };
}
