import { useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { getGasCostPerKwh } from '../domain/chargeTotals';
import {
  selectChargeMonths,
  selectVehicleSessions,
} from '../store/selectors/chargeSelectors';
import {
  chargeSessionAdded,
  chargeSessionDeleted,
  chargeSessionEdited,
  chargeSessionRestored,
} from '../store/slices/chargeSessionsSlice';
import { useCommit } from './useCommit';
import { useSettings } from './useSettings';
import { useUndoableDelete } from './useUndoableDelete';

export function useVehicleSessions(vehicleId) {
  return useSelector(state => selectVehicleSessions(state, vehicleId));
}

export function useChargeMonths(vehicleId, type = null) {
  return useSelector(state => selectChargeMonths(state, vehicleId, type));
}

export function useChargeSessionActions() {
  const commit = useCommit();
  const deleteWithUndo = useUndoableDelete();
  const settings = useSettings();

  return {
    addChargeSession: (vehicle, values) =>
      commit(
        chargeSessionAdded({
          id: createUuid(),
          vehicleId: vehicle.id,
          ...values,
          gasCostPerKwh: getGasCostPerKwh(vehicle, settings),
        }),
      ),
    editChargeSession: ({ id, vehicleId }, changes) =>
      commit(chargeSessionEdited({ id, vehicleId, changes })),
    deleteChargeSession: session =>
      deleteWithUndo({
        message: 'Charge deleted',
        deleteAction: chargeSessionDeleted(session.id),
        undoAction: chargeSessionRestored(session),
      }),
  };
}
