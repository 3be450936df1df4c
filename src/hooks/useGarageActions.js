import { useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { getDefaultMaintenanceItems } from '../domain/maintenanceDefaults';
import { selectVehicleRecordCounts } from '../store/selectors/garageSelectors';
import { vehicleActivated, vehicleEdited } from '../store/slices/garageSlice';
import { vehicleCreated, vehicleDeleted } from '../store/slices/vehicleEvents';
import { formatCount } from '../utils/formatNumber';
import { useCommit } from './useCommit';
import { useConfirm } from './useConfirm';
import { usePastSavingsPrompt } from './usePastSavingsPrompt';
import { useSettings } from './useSettings';
import { useToast } from './useToast';

/** Each function resolves to whether its change was saved. */
export function useGarageActions() {
  const store = useStore();
  const settings = useSettings();
  const commit = useCommit();
  const confirm = useConfirm();
  const promptForPastSavings = usePastSavingsPrompt();
  const { clearToasts } = useToast();

  function createVehicle(values) {
    const vehicle = {
      id: createUuid(),
      ...values,
      createdAt: new Date().toISOString(),
    };
    const maintenanceItems = getDefaultMaintenanceItems(
      settings.distanceUnit,
    ).map(item => ({
      id: createUuid(),
      vehicleId: vehicle.id,
      ...item,
    }));
    return commit(vehicleCreated({ vehicle, maintenanceItems }));
  }

  async function editVehicle(vehicle, changes) {
    const recalculationActions =
      'efficiency' in changes
        ? await promptForPastSavings([{ ...vehicle, ...changes }], settings)
        : [];
    return commit(
      vehicleEdited({ id: vehicle.id, changes }),
      ...recalculationActions,
    );
  }

  async function deleteVehicleAfterConfirmation(vehicle) {
    const { sessionCount, tripCount, maintenanceItemCount } =
      selectVehicleRecordCounts(store.getState(), vehicle.id);
    const isConfirmed = await confirm({
      title: `Delete ${vehicle.name}?`,
      message: `This also deletes its ${formatCount(sessionCount, 'session')}, ${formatCount(tripCount, 'trip')} and ${formatCount(maintenanceItemCount, 'maintenance item')}. It cannot be undone.`,
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    // A pending Undo would add a record to the deleted vehicle.
    clearToasts();
    return commit(vehicleDeleted(vehicle.id));
  }

  return {
    createVehicle,
    editVehicle,
    deleteVehicleAfterConfirmation,
    activateVehicle: vehicle => commit(vehicleActivated(vehicle.id)),
  };
}
