import { createSlice } from '@reduxjs/toolkit';
import {
  chargeSessionAdded,
  chargeSessionEdited,
  chargeSessionsImported,
} from './chargeSessionsSlice';
import { serviceEntryEdited, serviceRecorded } from './maintenanceSlice';
import { vehicleCreated, vehicleDeleted } from './vehicleEvents';

/** Vehicles are in order of creation. Exactly one is active when any exists. */
export const garageSlice = createSlice({
  name: 'garage',
  initialState: [],
  reducers: {
    vehicleEdited(vehicles, { payload: { id, changes } }) {
      const vehicle = vehicles.find(candidate => candidate.id === id);
      if (vehicle) {
        Object.assign(vehicle, changes);
      }
    },
    vehicleActivated(vehicles, { payload: id }) {
      if (vehicles.some(vehicle => vehicle.id === id)) {
        vehicles.forEach(vehicle => {
          vehicle.isActive = vehicle.id === id;
        });
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(vehicleCreated, (vehicles, { payload }) => {
        vehicles.push({ ...payload.vehicle, isActive: vehicles.length === 0 });
      })
      .addCase(vehicleDeleted, (vehicles, { payload: id }) => {
        const index = vehicles.findIndex(vehicle => vehicle.id === id);
        if (index === -1) {
          return;
        }
        const [deletedVehicle] = vehicles.splice(index, 1);
        if (deletedVehicle.isActive && vehicles.length > 0) {
          vehicles[vehicles.length - 1].isActive = true;
        }
      })
      .addCase(chargeSessionAdded, (vehicles, { payload }) => {
        raiseOdometer(vehicles, payload.vehicleId, payload.odometer);
      })
      .addCase(chargeSessionEdited, (vehicles, { payload }) => {
        raiseOdometer(vehicles, payload.vehicleId, payload.changes.odometer);
      })
      .addCase(chargeSessionsImported, (vehicles, { payload }) => {
        const highestReading = payload.sessions.reduce(
          (highest, session) => Math.max(highest, session.odometer ?? 0),
          0,
        );
        raiseOdometer(vehicles, payload.vehicleId, highestReading);
      })
      .addCase(serviceRecorded, (vehicles, { payload }) => {
        raiseOdometer(vehicles, payload.vehicleId, payload.entry.odometer);
      })
      .addCase(serviceEntryEdited, (vehicles, { payload }) => {
        raiseOdometer(vehicles, payload.vehicleId, payload.changes.odometer);
      }),
});

/** Does nothing when `reading` is null, undefined or below the vehicle's odometer. */
function raiseOdometer(vehicles, vehicleId, reading) {
  const vehicle = vehicles.find(candidate => candidate.id === vehicleId);
  if (vehicle && (reading ?? 0) > vehicle.odometer) {
    vehicle.odometer = reading;
  }
}

export const { vehicleEdited, vehicleActivated } = garageSlice.actions;
