import { useDispatch, useStore } from 'react-redux';
import {
  selectSettings,
  selectVehicles,
} from '../store/selectors/dataSelectors';
import { settingsChanged } from '../store/slices/settingsSlice';
import { clearUserData } from '../store/storageThunks';
import { useCommit } from './useCommit';
import { usePastSavingsPrompt } from './usePastSavingsPrompt';
import { useToast } from './useToast';

export function useSettingsActions() {
  const store = useStore();
  const dispatch = useDispatch();
  const commit = useCommit();
  const promptForPastSavings = usePastSavingsPrompt();
  const { showToast, clearToasts } = useToast();

  function changeSettings(changes) {
    if ('distanceUnit' in changes) {
      // A pending Undo holds a record in the previous unit.
      clearToasts();
    }
    return commit(settingsChanged(changes));
  }

  async function savePrices(changes) {
    const state = store.getState();
    const isGasChanged = 'gasPrice' in changes || 'gasEfficiency' in changes;
    const recalculationActions = isGasChanged
      ? await promptForPastSavings(selectVehicles(state), {
          ...selectSettings(state),
          ...changes,
        })
      : [];
    return commit(settingsChanged(changes), ...recalculationActions);
  }

  async function resetAllData() {
    clearToasts();
    try {
      await dispatch(clearUserData());
      return true;
    } catch {
      showToast({
        title: 'Could not reset',
        message: 'Nothing was removed. Try again.',
        icon: 'alert-circle',
      });
      return false;
    }
  }

  return { changeSettings, savePrices, resetAllData };
}
