import { useSelector } from 'react-redux';
import { compareContents } from '../domain/backup/compareContents';
import { selectUserData } from '../store/selectors/dataSelectors';
import { backupRestored } from '../store/userDataReducer';
import { useCommit } from './useCommit';
import { useStorageProblems } from './useStorageStatus';
import { useToast } from './useToast';
import { useTransferTask } from './useTransferTask';

/** Returns how `backupData` compares with the current data, and `restore`, which resolves to its success. */
export function useRestore(backupData) {
  const currentData = useSelector(selectUserData);
  const commit = useCommit();
  const { showToast, clearToasts } = useToast();
  const { acknowledgeCorruption } = useStorageProblems();
  const { progress, runTask } = useTransferTask();

  function restore() {
    return runTask(async ({ showProgress }) => {
      // A pending Undo holds a record of the data that is being replaced.
      clearToasts();
      await showProgress('Restoring your data', 1);
      const isRestored = await commit(backupRestored(backupData));
      if (isRestored) {
        acknowledgeCorruption();
        showToast({ message: 'Backup restored', icon: 'check-circle' });
      }
      return isRestored;
    });
  }

  return {
    comparison: compareContents(currentData, backupData),
    progress,
    restore,
  };
}
