const fs = require('node:fs');
const { chooseFile, openSettings, press } = require('../browser');
const { METRIC_SETTINGS } = require('../demoSettings');

const BACKUP = fs.readFileSync(
  require.resolve('../../test/fixtures/backup-version-1.json'),
  'utf8',
);

const HISTORY_CSV = `Date,Location,Energy (kWh),Cost
2026-03-02,Home,31.5,
2026-03-09,Riverside plaza,44.2,21.22
2026-03-14,Library,12,0
2026-03-21,Home,28.4,
2026-03-22,Riverside plaza,,3.00
2026-03-27,Home,0,
last week,Home,19,
Total,,135.1,24.22`;

const AMBIGUOUS_CSV = `Date,kWh,Cost
03/04/2026,31.5,€9.45
05/04/2026,44.2,£21.22`;

const UNLABELED_CSV = `Datum;Km-Stand;Menge;Kosten;Bemerkung
02.03.2026;8400;27,5;8,25;
11.03.2026;8610;44;25,96;Autobahn`;

const OVERSIZED_CSV = `Date,Type,Odometer (km),Energy that the charger delivered to the vehicle (kWh),Cost,Location
2025-03-02,DC,3950000,9950.5,12345678.9,${'A very long place name '.repeat(5)}`;

async function openBackup(page) {
  await openSettings(page);
  await press(page, 'Backup and restore');
}

async function openImport(page, text, name = 'charging-history.csv') {
  await openBackup(page);
  await press(page, 'Import charging history');
  await chooseFile(page, 'Choose a CSV file', { name, text });
}

async function openRestore(page, text) {
  await openBackup(page);
  await press(page, 'Restore a backup');
  await chooseFile(page, 'Choose a backup file', {
    name: 'ohmward-backup-2027-01-10.json',
    text,
  });
}

module.exports = [
  { name: 'transfer-backup', open: openBackup },
  { name: 'transfer-backup-empty', isEmpty: true, open: openBackup },
  { name: 'transfer-restore-review', open: page => openRestore(page, BACKUP) },
  {
    name: 'transfer-restore-refused',
    open: page => openRestore(page, BACKUP.slice(0, 500)),
  },
  {
    name: 'transfer-import-start',
    async open(page) {
      await openBackup(page);
      await press(page, 'Import charging history');
    },
  },
  {
    name: 'transfer-import-review',
    demoOptions: {
      settings: METRIC_SETTINGS,
    },
    open: page => openImport(page, HISTORY_CSV),
  },
  {
    name: 'transfer-import-questions',
    open: page => openImport(page, AMBIGUOUS_CSV),
  },
  {
    name: 'transfer-import-column',
    async open(page) {
      await openImport(page, UNLABELED_CSV);
      await press(page, 'Choose the energy column');
    },
  },
  {
    name: 'transfer-import-skipped',
    async open(page) {
      await openImport(page, HISTORY_CSV);
      await press(page, 'See all 4 skipped rows');
    },
  },
  {
    name: 'transfer-import-oversized',
    demoOptions: { isOversized: true },
    open: page =>
      openImport(page, OVERSIZED_CSV, `${'charging_history_'.repeat(5)}.csv`),
  },
];
