const { fillFields, openTab, press } = require('../browser');
const { METRIC_SETTINGS } = require('../demoSettings');

async function openTripLog(page) {
  await openTab(page, 'Garage');
  await press(page, 'Ioniq 5');
  await press(page, 'Trip log');
}

async function fillNewTrip(page, textByLabel) {
  await openTripLog(page);
  await press(page, 'Log a trip');
  await fillFields(page, textByLabel);
}

module.exports = [
  { name: 'trips', open: openTripLog },
  { name: 'trips-empty', demoOptions: { tripCount: 0 }, open: openTripLog },
  { name: 'trips-first', demoOptions: { tripCount: 1 }, open: openTripLog },
  {
    name: 'trips-temperature-oversized',
    demoOptions: {
      isOversized: true,
      tripCount: 2000,
      dayCount: 3000,
      settings: METRIC_SETTINGS,
    },
    async open(page) {
      await openTripLog(page);
      await press(page, 'By temperature', 'radio');
    },
  },
  {
    name: 'trips-form-edit',
    async open(page) {
      await openTripLog(page);
      await press(page, /°F .*mi\/kWh$/);
    },
  },
  {
    name: 'trips-form-implausible',
    demoOptions: { settings: METRIC_SETTINGS },
    open: page => fillNewTrip(page, { Distance: '180', 'Energy used': '10' }),
  },
  {
    name: 'trips-form-invalid',
    open: page => fillNewTrip(page, { Distance: '120', 'Energy used': '0' }),
  },
];
