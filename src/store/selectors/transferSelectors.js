import { createSelector } from '@reduxjs/toolkit';
import { selectVehicleSessions } from './chargeSelectors';
import { selectMaintenanceItems, selectTrips } from './dataSelectors';

/** Returns the collections that a CSV file can hold, with the records of `vehicleId` only. */
export const selectTransferRecords = createSelector(
  [
    selectVehicleSessions,
    selectTrips,
    selectMaintenanceItems,
    (state, vehicleId) => vehicleId,
  ],
  (chargeSessions, trips, maintenanceItems, vehicleId) => {
    const isOfVehicle = record => record.vehicleId === vehicleId;
    return {
      chargeSessions,
      trips: trips.filter(isOfVehicle),
      maintenanceItems: maintenanceItems.filter(isOfVehicle),
    };
  },
);
