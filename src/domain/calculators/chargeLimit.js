import { RESERVE_PCT } from './battery';
import { isAtMost, roundCountDown } from './tolerance';

const DAILY_LIMIT_PCT = 80;
const LFP_DAILY_LIMIT_PCT = 100;

/**
 * `fit` is 'withReserve', 'withoutReserve', 'aboveLimit' or 'aboveFullCharge'. `dayCount` is the
 * number of whole days between the limit and the reserve, which is 0 unless `fit` is 'withReserve'.
 */
export function calculateChargeLimit({
  dailyDistance,
  usableBatteryKwh,
  efficiency,
  hasLfpBattery,
}) {
  const limitPct = hasLfpBattery ? LFP_DAILY_LIMIT_PCT : DAILY_LIMIT_PCT;
  const dailyKwh = dailyDistance / efficiency;
  const dailyPct = (dailyKwh / usableBatteryKwh) * 100;
  const availablePct = limitPct - RESERVE_PCT;
  return {
    limitPct,
    dailyKwh,
    dailyPct,
    fit: classifyFit(dailyPct, limitPct),
    dayCount: roundCountDown(availablePct / dailyPct),
    rangeAboveReserve: (usableBatteryKwh * efficiency * availablePct) / 100,
  };
}

function classifyFit(dailyPct, limitPct) {
  if (isAtMost(dailyPct, limitPct - RESERVE_PCT)) {
    return 'withReserve';
  }
  if (isAtMost(dailyPct, limitPct)) {
    return 'withoutReserve';
  }
  return isAtMost(dailyPct, 100) ? 'aboveLimit' : 'aboveFullCharge';
}
