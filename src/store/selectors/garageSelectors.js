import {
  selectChargeSessions,
  selectMaintenanceItems,
  selectTrips,
  selectVehicles,
} from './dataSelectors';

export function selectActiveVehicle(state) {
  return selectVehicles(state).find(vehicle => vehicle.isActive);
}

export function selectVehicle(state, vehicleId) {
  return selectVehicles(state).find(vehicle => vehicle.id === vehicleId);
}

/** Returns how many records of each collection a deletion of the vehicle removes. */
export function selectVehicleRecordCounts(state, vehicleId) {
  const countRecords = records =>
    records.filter(record => record.vehicleId === vehicleId).length;
  return {
    sessionCount: countRecords(selectChargeSessions(state)),
    tripCount: countRecords(selectTrips(state)),
    maintenanceItemCount: countRecords(selectMaintenanceItems(state)),
  };
}
