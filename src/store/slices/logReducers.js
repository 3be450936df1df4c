/**
 * The case reducers that the two logs share. A log is sorted newest first. They work on the
 * original array, because an Immer draft would create one proxy per visited record.
 */
import { original } from '@reduxjs/toolkit';
import {
  insertByDate,
  removeById,
  removeWhere,
  updateDatedRecord,
} from '../../utils/records';

export function addRecord(records, { payload: record }) {
  return insertByDate(original(records), record);
}

export function editRecord(records, { payload: { id, changes } }) {
  return updateDatedRecord(original(records), id, changes);
}

export function deleteRecord(records, { payload: id }) {
  return removeById(original(records), id);
}

export function deleteVehicleRecords(records, { payload: vehicleId }) {
  return removeWhere(
    original(records),
    record => record.vehicleId === vehicleId,
  );
}
