import { v4 as createUuid } from 'uuid';
import { NO_SERVICE_RECORD } from '../domain/maintenanceDefaults';
import {
  maintenanceItemAdded,
  maintenanceItemDeleted,
  maintenanceItemEdited,
  serviceEntryDeleted,
  serviceEntryEdited,
  serviceEntryRestored,
  serviceRecorded,
} from '../store/slices/maintenanceSlice';
import { useCommit } from './useCommit';
import { useUndoableDelete } from './useUndoableDelete';

/** Each action resolves to whether it was saved. */
export function useMaintenanceActions(vehicleId) {
  const commit = useCommit();
  const deleteWithUndo = useUndoableDelete();

  function addItem(fields) {
    return commit(
      maintenanceItemAdded({
        id: createUuid(),
        vehicleId,
        ...fields,
        ...NO_SERVICE_RECORD,
      }),
    );
  }

  function editItem(id, changes) {
    return commit(maintenanceItemEdited({ id, changes }));
  }

  function deleteItem(item) {
    return deleteWithUndo({
      message: 'Item deleted',
      deleteAction: maintenanceItemDeleted(item.id),
      undoAction: maintenanceItemAdded(item),
    });
  }

  /** Adds one history entry to each of `items`, in one transaction. */
  function recordService(items, { date, odometer, cost = null, note = null }) {
    return commit(
      ...items.map(item =>
        serviceRecorded({
          vehicleId,
          itemId: item.id,
          entry: { id: createUuid(), date, odometer, cost, note },
        }),
      ),
    );
  }

  function editServiceEntry(itemId, entryId, changes) {
    return commit(serviceEntryEdited({ vehicleId, itemId, entryId, changes }));
  }

  function deleteServiceEntry(itemId, entry) {
    return deleteWithUndo({
      message: 'Service record deleted',
      deleteAction: serviceEntryDeleted({ itemId, entryId: entry.id }),
      undoAction: serviceEntryRestored({ itemId, entry }),
    });
  }

  return {
    addItem,
    editItem,
    deleteItem,
    recordService,
    editServiceEntry,
    deleteServiceEntry,
  };
}
