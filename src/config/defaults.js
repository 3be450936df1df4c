export const DEFAULT_SETTINGS = {
  theme: 'system',
  distanceUnit: 'mi',
  volumeUnit: 'gal',
  temperatureUnit: 'F',
  currency: '$',
  elecPrice: 0.18,
  gasPrice: 3.2,
  gasEfficiency: 30,
  textSizeStep: 2,
  lastBackupAt: null,
};

/** The fraction of the energy from the wall that reaches the battery. */
export const DEFAULT_CHARGING_EFFICIENCY = 0.9;
