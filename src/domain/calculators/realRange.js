import { convertDistance, convertTemperature } from '../units';
import { isAtMost } from './tolerance';

export const MILD_TEMPERATURE_C = 20;
export const COLD_TEMPERATURE_C = -10;
export const HOT_TEMPERATURE_C = 32;
export const MODERATE_SPEED_MPH = 55;
export const COLD_FACTOR = 0.65;

const LOSS_PER_MPH = 0.01;

/** `extreme` is 'cold' or 'heat' where range may be lower than the formula gives, and null otherwise. */
export function calculateRealRange({
  usableBatteryKwh,
  efficiency,
  temperature,
  speed,
  temperatureUnit,
  distanceUnit,
}) {
  const temperatureC = convertTemperature(temperature, temperatureUnit, 'C');
  const speedMph = convertDistance(speed, distanceUnit, 'mi');
  const baseRange = usableBatteryKwh * efficiency;
  const temperatureFactor = getTemperatureFactor(temperatureC);
  const speedFactor =
    1 - LOSS_PER_MPH * Math.max(speedMph - MODERATE_SPEED_MPH, 0);
  return {
    baseRange,
    temperatureFactor,
    speedFactor,
    range: baseRange * temperatureFactor * speedFactor,
    extreme: findExtreme(temperatureC),
  };
}

function getTemperatureFactor(temperatureC) {
  const coldFraction =
    (MILD_TEMPERATURE_C - temperatureC) /
    (MILD_TEMPERATURE_C - COLD_TEMPERATURE_C);
  return 1 - (1 - COLD_FACTOR) * Math.min(Math.max(coldFraction, 0), 1);
}

function findExtreme(temperatureC) {
  if (!isAtMost(COLD_TEMPERATURE_C, temperatureC)) {
    return 'cold';
  }
  return isAtMost(temperatureC, HOT_TEMPERATURE_C) ? null : 'heat';
}
