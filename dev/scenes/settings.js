const { fillFields, openSettings, press } = require('../browser');

module.exports = [
  { name: 'settings', open: openSettings },
  {
    name: 'settings-reset',
    async open(page) {
      await openSettings(page);
      await press(page, 'Reset all my data');
    },
  },
  {
    name: 'settings-prices-invalid',
    async open(page) {
      await openSettings(page);
      await press(page, 'Prices and currency');
      await fillFields(page, { 'Gas price': '3x' });
    },
  },
  {
    name: 'settings-about',
    async open(page) {
      await openSettings(page);
      await press(page, 'About Ohmward');
    },
  },
];
