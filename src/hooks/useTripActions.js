import { v4 as createUuid } from 'uuid';
import { tripAdded, tripDeleted, tripEdited } from '../store/slices/tripsSlice';
import { useCommit } from './useCommit';
import { useUndoableDelete } from './useUndoableDelete';

/** Each action resolves to whether it was saved. */
export function useTripActions() {
  const commit = useCommit();
  const deleteWithUndo = useUndoableDelete();

  function addTrip(vehicleId, fields) {
    return commit(tripAdded({ id: createUuid(), vehicleId, ...fields }));
  }

  function editTrip(id, changes) {
    return commit(tripEdited({ id, changes }));
  }

  function deleteTrip(trip) {
    return deleteWithUndo({
      message: 'Trip deleted',
      deleteAction: tripDeleted(trip.id),
      undoAction: tripAdded(trip),
    });
  }

  return { addTrip, editTrip, deleteTrip };
}
