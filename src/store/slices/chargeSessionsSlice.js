import { createSlice, original } from '@reduxjs/toolkit';
import { mapChanged, sortByDate } from '../../utils/records';
import {
  addRecord,
  deleteRecord,
  deleteVehicleRecords,
  editRecord,
} from './logReducers';
import { vehicleDeleted } from './vehicleEvents';

export const chargeSessionsSlice = createSlice({
  name: 'chargeSessions',
  initialState: [],
  reducers: {
    chargeSessionAdded: addRecord,
    /** Payload: `{ id, vehicleId, changes }`. */
    chargeSessionEdited: editRecord,
    chargeSessionDeleted: deleteRecord,
    /** Undoes a deletion. Unlike chargeSessionAdded, it never raises the odometer. */
    chargeSessionRestored: addRecord,
    /** Payload: `{ vehicleId, sessions }`. */
    chargeSessionsImported: (sessions, { payload }) =>
      sortByDate(original(sessions).concat(payload.sessions)),
    /** Payload: the new gasCostPerKwh by vehicle ID. Sessions of other vehicles are unchanged. */
    pastSavingsRecalculated: (sessions, { payload: gasCostByVehicleId }) =>
      mapChanged(original(sessions), session => {
        const gasCostPerKwh =
          gasCostByVehicleId[session.vehicleId] ?? session.gasCostPerKwh;
        return gasCostPerKwh === session.gasCostPerKwh
          ? session
          : { ...session, gasCostPerKwh };
      }),
  },
  extraReducers: builder =>
    builder.addCase(vehicleDeleted, deleteVehicleRecords),
});

export const {
  chargeSessionAdded,
  chargeSessionEdited,
  chargeSessionDeleted,
  chargeSessionRestored,
  chargeSessionsImported,
  pastSavingsRecalculated,
} = chargeSessionsSlice.actions;
