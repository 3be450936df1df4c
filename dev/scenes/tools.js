const { fillFields, openTab, press } = require('../browser');
const { METRIC_SETTINGS } = require('../demoSettings');

const METRIC = {
  settings: METRIC_SETTINGS,
};

const GAS_CAR_COMPARISON = {
  Maintenance: '700',
  Insurance: '1800',
  'Gas car price': '35000',
  'Gas car maintenance': '1200',
  'Gas car insurance': '1600',
};

const openTools = page => openTab(page, 'Tools');

/** `choice` is the name of a radio to select, and `fields` is the text to type by label. */
function createScene(
  name,
  title,
  { choice, fields = {}, showsWorking, ...sceneOptions } = {},
) {
  return {
    name: `calculator-${name}`,
    ...sceneOptions,
    async open(page) {
      await openTools(page);
      await press(page, title);
      if (choice) {
        await press(page, choice, 'radio');
      }
      await fillFields(page, fields);
      if (showsWorking) {
        await press(page, 'How this is worked out');
      }
    },
  };
}

module.exports = [
  { name: 'tools', open: openTools },
  createScene('charging-cost', 'Charging cost', { showsWorking: true }),
  createScene('empty', 'Charging time', { isEmpty: true }),
  createScene('charging-time', 'Charging time'),
  createScene('charging-time-dc', 'Charging time', {
    choice: 'DC fast',
    fields: { 'Charger power': '350', Target: '90' },
  }),
  createScene('charge-limit', 'Charge limit'),
  createScene('real-range-metric', 'Real range', {
    demoOptions: METRIC,
    fields: { Temperature: '-15' },
  }),
  createScene('road-trip', 'Road trip'),
  createScene('road-trip-oversized', 'Road trip', {
    demoOptions: { isOversized: true },
    fields: { 'Trip distance': '500000', 'Usable battery': '5' },
  }),
  createScene('ev-vs-gas-metric', 'EV vs gas', {
    demoOptions: METRIC,
    fields: { 'Share of public charging': '90' },
  }),
  createScene('total-cost', 'Total cost', { fields: GAS_CAR_COMPARISON }),
  createScene('level-2-payback', 'Level 2 payback'),
  createScene('no-payback', 'Level 2 payback', {
    fields: { 'Public price': '0.1' },
  }),
  createScene('battery-degradation', 'Battery degradation'),
  createScene('invalid', 'Battery degradation', { fields: { Years: '16' } }),
];
