import { createSlice, original } from '@reduxjs/toolkit';
import {
  insertByDate,
  removeById,
  updateDatedRecord,
} from '../../utils/records';
import { deleteRecord, deleteVehicleRecords } from './logReducers';
import { vehicleCreated, vehicleDeleted } from './vehicleEvents';

export const maintenanceSlice = createSlice({
  name: 'maintenance',
  initialState: [],
  reducers: {
    maintenanceItemAdded(items, { payload: item }) {
      items.push(item);
    },
    maintenanceItemEdited(items, { payload: { id, changes } }) {
      const item = items.find(candidate => candidate.id === id);
      if (item) {
        Object.assign(item, changes);
      }
    },
    maintenanceItemDeleted: deleteRecord,
    /** Payload: `{ vehicleId, itemId, entry }`. */
    serviceRecorded: addHistoryEntry,
    /** Undoes a deletion. Unlike serviceRecorded, it never raises the odometer. */
    serviceEntryRestored: addHistoryEntry,
    /** Payload: `{ vehicleId, itemId, entryId, changes }`. */
    serviceEntryEdited(items, { payload: { itemId, entryId, changes } }) {
      updateHistory(items, itemId, history =>
        updateDatedRecord(history, entryId, changes),
      );
    },
    serviceEntryDeleted(items, { payload: { itemId, entryId } }) {
      updateHistory(items, itemId, history => removeById(history, entryId));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(vehicleCreated, (items, { payload }) => {
        items.push(...payload.maintenanceItems);
      })
      .addCase(vehicleDeleted, deleteVehicleRecords),
});

function addHistoryEntry(items, { payload: { itemId, entry } }) {
  updateHistory(items, itemId, history => insertByDate(history, entry));
}

/** Keeps lastDoneDate and lastDoneOdometer equal to those of the newest history entry. */
function updateHistory(items, itemId, getNextHistory) {
  const item = items.find(candidate => candidate.id === itemId);
  if (item) {
    item.history = getNextHistory(original(item).history);
    item.lastDoneDate = item.history[0]?.date ?? null;
    item.lastDoneOdometer = item.history[0]?.odometer ?? null;
  }
}

export const {
  maintenanceItemAdded,
  maintenanceItemEdited,
  maintenanceItemDeleted,
  serviceRecorded,
  serviceEntryRestored,
  serviceEntryEdited,
  serviceEntryDeleted,
} = maintenanceSlice.actions;
