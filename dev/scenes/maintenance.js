const { fillFields, press } = require('../browser');
const { METRIC_SETTINGS } = require('../demoSettings');

const OVERSIZED_METRIC = {
  isOversized: true,
  settings: METRIC_SETTINGS,
};
const NO_HISTORY = { hasServiceHistory: false };

/** Returns a scene's `open`, which opens Maintenance and presses each of `buttonNames`. */
function createOpener(...buttonNames) {
  return async page => {
    for (const name of [/^Maintenance/, ...buttonNames]) {
      await press(page, name);
    }
  };
}

module.exports = [
  { name: 'maintenance', open: createOpener() },
  {
    name: 'maintenance-empty',
    demoOptions: { maintenanceItemCount: 0 },
    open: createOpener(),
  },
  {
    name: 'maintenance-no-record',
    demoOptions: NO_HISTORY,
    open: createOpener(),
  },
  {
    name: 'maintenance-oversized',
    demoOptions: OVERSIZED_METRIC,
    open: createOpener(),
  },
  {
    name: 'maintenance-start',
    demoOptions: NO_HISTORY,
    open: createOpener('New or just serviced'),
  },
  {
    name: 'maintenance-item',
    open: createOpener(/^Tire rotation/, 'Mark done', 'Save record'),
  },
  {
    name: 'maintenance-item-no-record',
    demoOptions: NO_HISTORY,
    open: createOpener(/^Brake fluid/),
  },
  {
    name: 'maintenance-item-form-invalid',
    open: createOpener('Add an item', 'Save item'),
  },
  {
    name: 'maintenance-mark-done',
    async open(page) {
      await createOpener('Mark done: Tire rotation')(page);
      await fillFields(page, { Odometer: '18,500', Cost: '35' });
    },
  },
];
