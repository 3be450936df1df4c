import { useSelector, useStore } from 'react-redux';
import { writeBackup } from '../domain/backup/writeBackup';
import {
  createServiceTable,
  createSessionTable,
  createTripTable,
} from '../domain/csv/exportTables';
import { writeCsv } from '../domain/csv/writeCsv';
import { createFileName } from '../domain/transfer/fileNames';
import { TransferError } from '../domain/transfer/TransferError';
import { selectUserData } from '../store/selectors/dataSelectors';
import { selectTransferRecords } from '../store/selectors/transferSelectors';
import { settingsChanged } from '../store/slices/settingsSlice';
import { useCommit } from './useCommit';
import { useStorageProblems } from './useStorageStatus';
import { useToast } from './useToast';
import { useToday } from './useToday';
import { useTransferTask } from './useTransferTask';

const CSV_EXPORTS = {
  chargeSessions: { fileLabel: 'charging', createTable: createSessionTable },
  trips: { fileLabel: 'trips', createTable: createTripTable },
  maintenanceItems: { fileLabel: 'service', createTable: createServiceTable },
};

/** Returns the `{ chargeSessions, trips, maintenanceItems }` of one vehicle. */
export function useTransferRecords(vehicleId) {
  return useSelector(state => selectTransferRecords(state, vehicleId));
}

export function useFileExport() {
  const store = useStore();
  const commit = useCommit();
  const today = useToday();
  const { showToast } = useToast();
  const { problems } = useStorageProblems();
  const { progress, runTask } = useTransferTask();

  /** Resolves to whether the user saved the file whose text `steps` return. */
  function saveFile({ title, name, mimeType, steps }) {
    return runTask(
      async ({ runSteps, saveText }) => {
        if (Object.values(problems).some(problem => problem !== 'corrupt')) {
          throw new TransferError(
            'Some of your data did not load, so the file would be incomplete.',
          );
        }
        const text = await runSteps('Preparing the file', steps);
        const isSaved = await saveText({ name, mimeType, text });
        if (isSaved) {
          showToast({ message: `${title} saved`, icon: 'check-circle' });
        }
        return isSaved;
      },
      message =>
        showToast({
          title: `${title} not saved`,
          message,
          icon: 'alert-circle',
        }),
    );
  }

  async function saveBackup() {
    const lastBackupAt = new Date().toISOString();
    const data = selectUserData(store.getState());
    const isSaved = await saveFile({
      title: 'Backup',
      name: createFileName(['backup', today], 'json'),
      mimeType: 'application/json',
      steps: writeBackup(
        { ...data, settings: { ...data.settings, lastBackupAt } },
        lastBackupAt,
      ),
    });
    if (isSaved) {
      await commit(settingsChanged({ lastBackupAt }));
    }
  }

  function exportCsv(collectionName, vehicle, decimalSeparator) {
    const state = store.getState();
    const { fileLabel, createTable } = CSV_EXPORTS[collectionName];
    const table = createTable(
      selectTransferRecords(state, vehicle.id)[collectionName],
      selectUserData(state).settings,
    );
    return saveFile({
      title: 'Spreadsheet',
      name: createFileName([vehicle.name, fileLabel, today], 'csv'),
      mimeType: 'text/csv',
      steps: writeCsv(table, decimalSeparator),
    });
  }

  return { progress, saveBackup, exportCsv };
}
