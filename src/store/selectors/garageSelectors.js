import { selectVehicles } from './dataSelectors';

export function selectActiveVehicle(state) {
  return selectVehicles(state).find(vehicle => vehicle.isActive);
}

export function selectVehicle(state, vehicleId) {
  return selectVehicles(state).find(vehicle => vehicle.id === vehicleId);
}
