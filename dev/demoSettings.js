/** Settings that differ from every default unit, and whose currency symbol is the longest offered. */
const METRIC_SETTINGS = {
  distanceUnit: 'km',
  volumeUnit: 'L',
  temperatureUnit: 'C',
  currency: 'CHF',
};

module.exports = { METRIC_SETTINGS };
