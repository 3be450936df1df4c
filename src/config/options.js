export const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export const DISTANCE_UNIT_OPTIONS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
];

export const VOLUME_UNIT_OPTIONS = [
  { value: 'gal', label: 'US gallons' },
  { value: 'L', label: 'Liters' },
];

export const TEMPERATURE_UNIT_OPTIONS = [
  { value: 'F', label: '°F' },
  { value: 'C', label: '°C' },
];

export const CURRENCY_OPTIONS = ['$', '€', '£', 'CHF', 'kr'].map(symbol => ({
  value: symbol,
  label: symbol,
}));
