import { formatNumber, formatTrimmedNumber } from '../utils/formatNumber';

const KM_PER_MILE = 1.609344;
const LITERS_PER_GALLON = 3.78541;

/** mpg and L/100km are reciprocals: their product is this constant. */
const MPG_TIMES_LITERS_PER_100_KM = (100 * LITERS_PER_GALLON) / KM_PER_MILE;

/** Converts any value that is proportional to distance: distance, speed, distance per kWh. */
export function convertDistance(value, fromUnit, toUnit) {
  if (fromUnit === toUnit) {
    return value;
  }
  return toUnit === 'km' ? value * KM_PER_MILE : value / KM_PER_MILE;
}

export function convertTemperature(value, fromUnit, toUnit) {
  if (fromUnit === toUnit) {
    return value;
  }
  return toUnit === 'C' ? ((value - 32) * 5) / 9 : (value * 9) / 5 + 32;
}

/** Returns the gas price and gas efficiency of `settings` for `volumeUnit`. */
export function convertGasSettings(settings, volumeUnit) {
  const { gasPrice, gasEfficiency } = settings;
  if (settings.volumeUnit === volumeUnit) {
    return { gasPrice, gasEfficiency };
  }
  return {
    gasPrice:
      volumeUnit === 'L'
        ? gasPrice / LITERS_PER_GALLON
        : gasPrice * LITERS_PER_GALLON,
    gasEfficiency: MPG_TIMES_LITERS_PER_100_KM / gasEfficiency,
  };
}

/** Returns what a gas car costs per `distanceUnit`. `gasEfficiency` is mpg with gal, L/100km with L. */
export function getGasCostPerDistance({
  gasPrice,
  gasEfficiency,
  volumeUnit,
  distanceUnit,
}) {
  return volumeUnit === 'gal'
    ? gasPrice / convertDistance(gasEfficiency, 'mi', distanceUnit)
    : (gasPrice * gasEfficiency) / convertDistance(100, 'km', distanceUnit);
}

/** Returns the unit text of each kind of value, for input suffixes and results. */
export function getUnitLabels({
  distanceUnit,
  volumeUnit,
  temperatureUnit,
  currency,
}) {
  return {
    distance: distanceUnit,
    speed: distanceUnit === 'mi' ? 'mph' : 'km/h',
    efficiency: `${distanceUnit}/kWh`,
    temperature: `°${temperatureUnit}`,
    money: currency,
    elecPrice: `${currency}/kWh`,
    gasPrice: `${currency}/${volumeUnit}`,
    gasEfficiency: volumeUnit === 'gal' ? 'mpg' : 'L/100km',
  };
}

export function formatDistance(distance, distanceUnit, maxFractionDigits = 0) {
  return `${formatTrimmedNumber(distance, maxFractionDigits)} ${distanceUnit}`;
}

export function formatEfficiency(efficiency, distanceUnit, fractionDigits = 1) {
  return `${formatNumber(efficiency, fractionDigits)} ${distanceUnit}/kWh`;
}

/** Returns the kWh/100 km text that accompanies an efficiency in km/kWh, or null with miles. */
export function formatConsumption(efficiency, distanceUnit) {
  return distanceUnit === 'km' && efficiency > 0
    ? `${formatNumber(100 / efficiency, 1)} kWh/100 km`
    : null;
}

export function formatTemperature(tempC, temperatureUnit) {
  const temperature = convertTemperature(tempC, 'C', temperatureUnit);
  return `${formatNumber(temperature)}°${temperatureUnit}`;
}
