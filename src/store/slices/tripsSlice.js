import { createSlice } from '@reduxjs/toolkit';
import {
  addRecord,
  deleteRecord,
  deleteVehicleRecords,
  editRecord,
} from './logReducers';
import { vehicleDeleted } from './vehicleEvents';

export const tripsSlice = createSlice({
  name: 'trips',
  initialState: [],
  reducers: {
    tripAdded: addRecord,
    tripEdited: editRecord,
    tripDeleted: deleteRecord,
  },
  extraReducers: builder =>
    builder.addCase(vehicleDeleted, deleteVehicleRecords),
});

export const { tripAdded, tripEdited, tripDeleted } = tripsSlice.actions;
