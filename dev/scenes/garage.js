const { fillFields, openTab, press } = require('../browser');
const { METRIC_SETTINGS } = require('../demoSettings');

const OVERSIZED = { isOversized: true };
const METRIC = {
  settings: METRIC_SETTINGS,
};

async function stayOnHome() {}

async function openVehicleDetail(page) {
  await openTab(page, 'Garage');
  await press(page, 'Ioniq 5');
}

async function searchCatalogue(page, query) {
  await press(page, 'Add your EV');
  await press(page, 'Find your EV');
  await page.getByRole('textbox', { name: 'Make, model and year' }).fill(query);
}

const openChargingLog = page => press(page, 'Charging in');

module.exports = [
  {
    name: 'home-damaged-data',
    async open(page) {
      await page.evaluate(() => window.corruptCollection('trips'));
      await page.reload();
      await page.getByText('Some data did not load').waitFor();
    },
  },
  { name: 'home-first-run', isEmpty: true, open: stayOnHome },
  { name: 'home', open: stayOnHome },
  { name: 'home-oversized', demoOptions: OVERSIZED, open: stayOnHome },
  {
    name: 'garage-empty',
    isEmpty: true,
    open: page => openTab(page, 'Garage'),
  },
  { name: 'garage', open: page => openTab(page, 'Garage') },
  { name: 'garage-vehicle', open: openVehicleDetail },
  {
    name: 'garage-vehicle-oversized',
    demoOptions: { ...OVERSIZED, ...METRIC },
    open: openVehicleDetail,
  },
  {
    name: 'garage-odometer',
    async open(page) {
      await openVehicleDetail(page);
      await press(page, 'Update odometer');
    },
  },
  {
    name: 'garage-delete',
    async open(page) {
      await openVehicleDetail(page);
      await press(page, 'Edit vehicle');
      await press(page, 'Delete vehicle');
    },
  },
  {
    name: 'garage-form-invalid',
    isEmpty: true,
    async open(page) {
      await press(page, 'Add your EV');
      await press(page, 'Save vehicle');
    },
  },
  {
    name: 'garage-form-filled',
    isEmpty: true,
    async open(page) {
      await searchCatalogue(page, 'id4 2024');
      await press(page, 'ID.4 Pro S');
    },
  },
  {
    name: 'garage-find-makes',
    isEmpty: true,
    open: page => searchCatalogue(page, ''),
  },
  {
    name: 'garage-find',
    isEmpty: true,
    open: page => searchCatalogue(page, 'model y 2024'),
  },
  {
    name: 'garage-find-no-match',
    isEmpty: true,
    open: page => searchCatalogue(page, 'zoe'),
  },
  { name: 'charging-log', open: openChargingLog },
  {
    name: 'charging-log-empty',
    demoOptions: { sessionCount: 0 },
    open: openChargingLog,
  },
  {
    name: 'charging-log-oversized',
    demoOptions: { ...OVERSIZED, ...METRIC },
    open: openChargingLog,
  },
  {
    name: 'charging-log-undo',
    async open(page) {
      await openChargingLog(page);
      await press(page, /^Home .* kWh$/);
      await press(page, 'Delete charge');
    },
  },
  {
    name: 'charging-form',
    async open(page) {
      await press(page, 'Log a charge');
      await fillFields(page, { Energy: '42' });
    },
  },
  {
    name: 'charging-form-invalid',
    async open(page) {
      await press(page, 'Log a charge');
      await fillFields(page, { Start: '20', End: '80' });
      await press(page, 'Save charge');
    },
  },
];
