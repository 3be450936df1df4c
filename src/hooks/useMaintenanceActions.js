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
import { useToast } from './useToast';
import { useUndoableDelete } from './useUndoableDelete';

/** Each action resolves to whether it was saved. */
export function useMaintenanceActions(vehicleId) {
  const commit = useCommit();
  const deleteWithUndo = useUndoableDelete();
  const { showToast } = useToast();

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
  async function recordService(
    items,
    { date, odometer, cost = null, note = null },
  ) {
    const isSaved = await commit(
      ...items.map(item =>
        serviceRecorded({
          vehicleId,
          itemId: item.id,
          entry: { id: createUuid(), date, odometer, cost, note },
        }),
      ),
    );
    if (isSaved) {
      const subject =
        items.length === 1 ? items[0].name : `${items.length} items`;
      showToast({ message: `${subject} marked done`, icon: 'check-circle' });
    }
    return isSaved;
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
