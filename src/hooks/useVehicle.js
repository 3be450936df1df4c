import { useSelector } from 'react-redux';
import { selectVehicles } from '../store/selectors/dataSelectors';
import {
  selectActiveVehicle,
  selectVehicle,
} from '../store/selectors/garageSelectors';

export function useVehicleList() {
  return useSelector(selectVehicles);
}

/** Returns undefined when the garage is empty. */
export function useActiveVehicle() {
  return useSelector(selectActiveVehicle);
}

/** Returns undefined for an unknown ID, which includes the frames after the vehicle's deletion. */
export function useVehicle(vehicleId) {
  return useSelector(state => selectVehicle(state, vehicleId));
}
