const fs = require('node:fs/promises');
const {
  chooseFile,
  downloadFile,
  openSettings,
  press,
} = require('../../dev/browser');
const { setUpBrowser } = require('./support/setUpBrowser');

const { openApp } = setUpBrowser();

async function downloadText(page, buttonName) {
  const { name, filePath } = await downloadFile(page, buttonName);
  return { name, text: await fs.readFile(filePath, 'utf8') };
}

test('an imported file is in the export after a reload', async () => {
  const page = await openApp({ demoOptions: { sessionCount: 0 } });
  await openSettings(page);
  await press(page, 'Backup and restore');
  await press(page, 'Import charging history');

  await chooseFile(page, 'Choose a CSV file', {
    name: 'wallbox.csv',
    text: 'Datum;Energie (kWh);Kosten;Ort\r\n14.03.2025;12,125;3,50;Köln',
  });
  await press(page, 'Level 2', 'radio');
  await press(page, 'Import 1 session');
  await page.getByText('1 session imported').waitFor();
  await page.reload();
  await openSettings(page);
  await press(page, 'Backup and restore');

  const { text } = await downloadText(page, 'Export charging sessions');
  expect(text).toContain('\r\n2025-03-14,12.1250,3.5,Level 2,Köln,');
});

test('a downloaded backup restores everything on a fresh install', async () => {
  const oldPage = await openApp({ demoOptions: {} });
  await openSettings(oldPage);
  await press(oldPage, 'Backup and restore');
  const backup = await downloadText(oldPage, 'Save a backup');

  const page = await openApp();
  await openSettings(page);
  await press(page, 'Backup and restore');
  await press(page, 'Restore a backup');
  await chooseFile(page, 'Choose a backup file', backup);
  await press(page, 'Restore this backup');
  await press(page, 'Replace and restore');
  await page.getByText('Backup restored').waitFor();
  await page.reload();
  await openSettings(page);
  await press(page, 'Backup and restore');

  const { data } = JSON.parse(backup.text);
  expect(
    JSON.parse((await downloadText(page, 'Save a backup')).text).data,
  ).toEqual({
    ...data,
    settings: { ...data.settings, lastBackupAt: expect.any(String) },
  });
});
