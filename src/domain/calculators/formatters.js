import {
  formatKwh,
  formatMoney,
  formatNumber,
  formatTrimmedNumber,
  formatUnitPrice,
} from '../../utils/formatNumber';
import { formatDistance, getUnitLabels } from '../units';

const MAGNITUDE_SUFFIXES = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
];

/** A duration above 0 is at least 1 minute. */
export function toWholeMinutes(hours) {
  return hours === 0 ? 0 : Math.max(Math.round(hours * 60), 1);
}

/** Formats hours as "23 min", "2 hr" or "4 hr 33 min". */
function formatDuration(hours) {
  const minuteCount = toWholeMinutes(hours);
  if (minuteCount < 60) {
    return `${minuteCount} min`;
  }
  const hourText = `${formatNumber(Math.floor(minuteCount / 60))} hr`;
  return minuteCount % 60 === 0
    ? hourText
    : `${hourText} ${minuteCount % 60} min`;
}

/** Formats an amount for a chart axis: "$500", "$2.5k", "-$40k". */
function formatAxisMoney(amount, currency) {
  const [magnitude, suffix] = MAGNITUDE_SUFFIXES.find(
    ([threshold]) => Math.abs(amount) >= threshold,
  ) ?? [1, ''];
  return `${formatMoney(amount / magnitude, currency).replace(/\.?0+$/, '')}${suffix}`;
}

/** Returns a formatter for each kind of value, in the units and currency of `settings`. */
export function createFormatters(settings) {
  const { currency, distanceUnit, volumeUnit } = settings;
  const units = getUnitLabels(settings);
  return {
    money: amount => formatMoney(amount, currency),
    wholeMoney: amount => formatMoney(amount, currency, 0),
    axisMoney: amount => formatAxisMoney(amount, currency),
    unitPrice: price => formatUnitPrice(price, currency),
    elecPrice: price => `${formatUnitPrice(price, currency)}/kWh`,
    gasPrice: price => `${formatUnitPrice(price, currency)}/${volumeUnit}`,
    gasEfficiency: value =>
      `${formatTrimmedNumber(value, 2)} ${units.gasEfficiency}`,
    distance: value => formatDistance(value, distanceUnit, value < 10 ? 1 : 0),
    efficiency: value => `${formatTrimmedNumber(value, 3)} ${units.efficiency}`,
    speed: value => `${formatTrimmedNumber(value)} ${units.speed}`,
    temperature: value => `${formatTrimmedNumber(value)}${units.temperature}`,
    energy: formatKwh,
    power: kw => `${formatTrimmedNumber(kw, 2)} kW`,
    percent: (pct, maxFractionDigits = 0) =>
      `${formatTrimmedNumber(pct, maxFractionDigits)}%`,
    duration: formatDuration,
  };
}
