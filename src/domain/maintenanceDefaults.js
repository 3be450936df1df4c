/** `intervalDistance` is a round figure in each unit, not a conversion. */
const DEFAULT_ITEMS = [
  {
    name: 'Tire rotation',
    intervalMonths: 12,
    intervalDistance: { mi: 7500, km: 12000 },
  },
  { name: 'Cabin air filter', intervalMonths: 24 },
  { name: 'Brake fluid', intervalMonths: 24 },
  { name: 'Wiper blades', intervalMonths: 12 },
  { name: '12V battery check', intervalMonths: 12 },
  { name: 'Coolant check', intervalMonths: 12 },
];

/** The service fields of an item that has never been done. */
export const NO_SERVICE_RECORD = {
  lastDoneDate: null,
  lastDoneOdometer: null,
  history: [],
};

/** Returns the items of a new vehicle, with every stored field except `id` and `vehicleId`. */
export function getDefaultMaintenanceItems(distanceUnit) {
  return DEFAULT_ITEMS.map(({ name, intervalMonths, intervalDistance }) => ({
    name,
    intervalMonths,
    intervalDistance: intervalDistance?.[distanceUnit] ?? null,
    ...NO_SERVICE_RECORD,
  }));
}
