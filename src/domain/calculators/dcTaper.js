/**
 * A typical DC charging curve. The coefficients are fitted to 74 curves in Chargeprice's Open EV Data
 * (MIT license, copyright 2019 Niklas Hösl).
 */
import { toWholeMinutes } from './formatters';

/** One `[factor, exponent]` for each 10% of charge, from 0% to 100%. */
const COEFFICIENTS = [
  [0.94, 0],
  [0.96, -0.01],
  [0.96, -0.04],
  [0.98, -0.1],
  [0.96, -0.11],
  [0.93, -0.22],
  [0.84, -0.29],
  [0.71, -0.33],
  [0.59, -0.48],
  [0.41, -0.68],
  [0.19, -0.84],
];
const COEFFICIENT_INTERVAL_PCT = 10;

const CURVE_EFFICIENCY = 0.95;

/** Returns a function from the state of charge in % to the power in kW. */
export function createPowerCurve({ batteryKwh, maxDcKw, chargerKw }) {
  const peakCRate = maxDcKw / batteryKwh;
  const acceptedPowersKw = COEFFICIENTS.map(
    ([factor, exponent]) =>
      maxDcKw * Math.min(1, factor * peakCRate ** exponent),
  );

  return function getPowerKw(pct) {
    const position = pct / COEFFICIENT_INTERVAL_PCT;
    const index = Math.min(Math.floor(position), COEFFICIENTS.length - 2);
    const lowerKw = acceptedPowersKw[index];
    const upperKw = acceptedPowersKw[index + 1];
    return Math.min(
      chargerKw,
      lowerKw + (upperKw - lowerKw) * (position - index),
    );
  };
}

/** Integrates the power curve by the midpoint rule, in steps of at most 1% of charge. */
export function estimateTaperedChargeHours({
  batteryKwh,
  maxDcKw,
  chargerKw,
  startPct,
  endPct,
}) {
  const getPowerKw = createPowerCurve({ batteryKwh, maxDcKw, chargerKw });
  const stepCount = Math.ceil(endPct - startPct);
  const stepPct = (endPct - startPct) / stepCount;
  const stepKwh = (batteryKwh * stepPct) / 100;

  let hours = 0;
  for (let index = 0; index < stepCount; index += 1) {
    const powerKw = getPowerKw(startPct + (index + 0.5) * stepPct);
    hours += stepKwh / (powerKw * CURVE_EFFICIENCY);
  }
  return hours;
}

/** Returns `taperedHours` when it displays as longer than `formulaHours`, and null otherwise. */
export function getTaperAllowance(formulaHours, taperedHours) {
  return toWholeMinutes(taperedHours) > toWholeMinutes(formulaHours)
    ? taperedHours
    : null;
}
