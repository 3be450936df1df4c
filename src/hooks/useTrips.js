import { useSelector } from 'react-redux';
import { selectTrip, selectTripLog } from '../store/selectors/tripSelectors';

/** Returns `{ rows, trend, temperatureBands }`. */
export function useTripLog(vehicleId) {
  return useSelector(state => selectTripLog(state, vehicleId));
}

/** Returns undefined for an unknown `tripId`. */
export function useTrip(tripId) {
  return useSelector(state => selectTrip(state, tripId));
}
