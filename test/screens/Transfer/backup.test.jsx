import { fireEvent, screen } from '@testing-library/react-native';
import {
  chooseOption,
  launchApp,
  openSettings,
  press,
  waitUntilSettled,
} from '../../support/appDriver';
import { readFixture } from '../../support/fixtures';
import { buildSession, buildVehicle } from '../../support/records';
import { createStorageWith, readStoredData } from '../../support/storedData';

const BACKUP_TEXT = readFixture('backup-version-1.json');
const DATA = {
  vehicles: [buildVehicle()],
  chargeSessions: [buildSession({ kwh: 12.5 })],
};

async function openBackup(data = DATA, appProps) {
  const props = await launchApp(data, appProps);
  await openSettings();
  await press('Backup and restore');
  return props;
}

async function chooseBackupFile(text, fileFields) {
  const props = await openBackup();
  props.files.offerFile(text, fileFields);
  await press('Restore a backup');
  await press('Choose a backup file');
  return props;
}

describe('saving a backup', () => {
  test('writes all data to a dated file', async () => {
    const { files, storage } = await openBackup();

    await press('Save a backup');

    const [{ name, text }] = files.savedFiles;
    const { settings, vehicles, chargeSessions } =
      await readStoredData(storage);
    expect(name).toBe('ohmward-backup-2027-01-10.json');
    expect(JSON.parse(text).data).toMatchObject({
      settings,
      vehicles,
      chargeSessions,
    });
  });

  test('shows its date in Settings', async () => {
    await openBackup();

    await press('Save a backup');
    await press('Back');

    expect(screen.getByText('Last backup Jan 10, 2027')).toBeOnTheScreen();
  });

  test('saves one file for a double tap', async () => {
    const { files } = await openBackup();
    const button = screen.getByRole('button', { name: 'Save a backup' });

    fireEvent.press(button);
    fireEvent.press(button);
    await waitUntilSettled();

    expect(files.savedFiles).toHaveLength(1);
  });

  test('records nothing and shows no error when the dialog is cancelled', async () => {
    const { files } = await openBackup();
    files.setSaveOutcome('cancelled');

    await press('Save a backup');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    expect(screen.queryByText(/saved$/)).toBeNull();
  });

  test('reports a failed write', async () => {
    const { files } = await openBackup();
    files.setSaveOutcome('failed');

    await press('Save a backup');

    expect(screen.getByText('Backup not saved')).toBeOnTheScreen();
  });

  test('is refused while a collection is locked', async () => {
    const storage = await createStorageWith(DATA);
    storage.failNextRead('ohmward:chargeSessions');
    const { files } = await openBackup({}, { storage });

    await press('Save a backup');

    expect(screen.getByText(/the file would be incomplete/)).toBeOnTheScreen();
    expect(files.savedFiles).toEqual([]);
  });
});

describe('restoring', () => {
  test('compares the backup with the phone before anything changes', async () => {
    const { storage } = await chooseBackupFile(BACKUP_TEXT);

    expect(
      screen.getByLabelText('Charging sessions: 1 now, 3 in the backup'),
    ).toBeOnTheScreen();
    expect(await readStoredData(storage)).toMatchObject(DATA);
  });

  test('replaces every collection in one write', async () => {
    const { storage } = await chooseBackupFile(BACKUP_TEXT);
    const writeCount = storage.writtenKeyLists.length;

    await press('Restore this backup');
    await press('Replace and restore');

    expect(await readStoredData(storage)).toEqual(JSON.parse(BACKUP_TEXT).data);
    expect(storage.writtenKeyLists).toHaveLength(writeCount + 1);
  });

  test('returns to Home', async () => {
    await chooseBackupFile(BACKUP_TEXT);

    await press('Restore this backup');
    await press('Replace and restore');

    expect(screen.getByLabelText('Home tab')).toBeSelected();
  });

  test('changes nothing when the confirmation is declined', async () => {
    const { storage } = await chooseBackupFile(BACKUP_TEXT);

    await press('Restore this backup');
    await press('Cancel');

    expect(await readStoredData(storage)).toMatchObject(DATA);
  });

  test('can be tried again after a failed write', async () => {
    const { storage } = await chooseBackupFile(BACKUP_TEXT);
    storage.failNextWrite();

    await press('Restore this backup');
    await press('Replace and restore');

    expect(await readStoredData(storage)).toMatchObject(DATA);
    expect(
      screen.getByRole('button', { name: 'Restore this backup' }),
    ).toBeOnTheScreen();
  });

  test('names the cause for a truncated file', async () => {
    await chooseBackupFile(BACKUP_TEXT.slice(0, 900));

    expect(screen.getByText(/This backup is incomplete/)).toBeOnTheScreen();
  });

  test('refuses an oversized file without reading it', async () => {
    const readText = jest.fn();

    await chooseBackupFile('', { size: 100_000_001, readText });

    expect(screen.getByText(/over the limit of 100 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be read', async () => {
    await chooseBackupFile('', {
      readText: () => Promise.reject(new Error('Injected read failure')),
    });

    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  test('writes the sessions of the chosen vehicle only', async () => {
    const { files } = await openBackup({
      vehicles: [
        buildVehicle(),
        buildVehicle({ id: 'van', name: 'Zoë / van', isActive: false }),
      ],
      chargeSessions: [
        buildSession({ kwh: 11 }),
        buildSession({ vehicleId: 'van', kwh: 22 }),
      ],
    });

    await chooseOption('Zoë / van');
    await press('Export charging sessions');

    const [{ name, text }] = files.savedFiles;
    expect(name).toBe('ohmward-zoe-van-charging-2027-01-10.csv');
    expect(text.split('\r\n').slice(1)).toEqual([
      '2027-01-10,22,6,Level 2,,,,,,0.4',
      '',
    ]);
  });

  test('can use decimal commas', async () => {
    const { files } = await openBackup();

    await chooseOption('12,5, decimal comma');
    await press('Export charging sessions');

    expect(files.savedFiles[0].text).toContain('2027-01-10;12,5;6;');
  });

  test('is not offered for an empty log', async () => {
    await openBackup();

    expect(screen.queryByRole('button', { name: 'Export trips' })).toBeNull();
  });
});
