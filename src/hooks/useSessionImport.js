import { useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { countLogEntries } from '../domain/backup/backupFormat';
import { getGasCostPerKwh } from '../domain/chargeTotals';
import { createSessionRecords } from '../domain/csv/completeSessions';
import { checkLogCapacity } from '../domain/transfer/fileLimits';
import { selectUserData } from '../store/selectors/dataSelectors';
import { chargeSessionsImported } from '../store/slices/chargeSessionsSlice';
import { formatCount } from '../utils/formatNumber';
import { useCommit } from './useCommit';
import { useToast } from './useToast';
import { useTransferTask } from './useTransferTask';

/** Returns `importSessions(sessions, { pricePerKwh, type })`, which resolves to its success. */
export function useSessionImport(vehicle) {
  const store = useStore();
  const commit = useCommit();
  const { showToast } = useToast();
  const { progress, runTask } = useTransferTask();

  function importSessions(sessions, { pricePerKwh, type }) {
    return runTask(
      async ({ runSteps, showProgress }) => {
        const data = selectUserData(store.getState());
        checkLogCapacity(countLogEntries(data) + sessions.length);
        const vehicleId = vehicle.id;
        const gasCostPerKwh = getGasCostPerKwh(vehicle, data.settings);
        const records = await runSteps(
          'Preparing the sessions',
          createSessionRecords(
            sessions,
            { vehicleId, pricePerKwh, type, gasCostPerKwh },
            createUuid,
          ),
        );
        await showProgress('Saving the sessions', 1);
        const isSaved = await commit(
          chargeSessionsImported({ vehicleId, sessions: records }),
        );
        if (isSaved) {
          showToast({
            message: `${formatCount(records.length, 'session')} imported`,
            icon: 'check-circle',
          });
        }
        return isSaved;
      },
      message =>
        showToast({
          title: 'Nothing was imported',
          message,
          icon: 'alert-circle',
        }),
    );
  }

  return { progress, importSessions };
}
