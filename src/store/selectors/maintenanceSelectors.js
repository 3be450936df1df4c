import { createSelector } from '@reduxjs/toolkit';
import { assessMaintenanceItems } from '../../domain/maintenanceStatus';
import { selectMaintenanceItems } from './dataSelectors';
import { selectVehicle } from './garageSelectors';

/** Takes `(state, vehicleId, today)`, and returns what assessMaintenanceItems returns. */
export const selectMaintenanceAssessments = createSelector(
  [selectMaintenanceItems, selectVehicle, (state, vehicleId, today) => today],
  (items, vehicle, today) =>
    vehicle
      ? assessMaintenanceItems(
          items.filter(item => item.vehicleId === vehicle.id),
          { today, odometer: vehicle.odometer },
        )
      : [],
);
