import { useSelector } from 'react-redux';
import {
  selectTrip,
  selectTripLog,
  selectTripSummary,
} from '../store/selectors/tripSelectors';

/** Returns `{ rows, trend, temperatureBands }`. */
export function useTripLog(vehicleId) {
  return useSelector(state => selectTripLog(state, vehicleId));
}

/** Returns undefined for an unknown `tripId`. */
export function useTrip(tripId) {
  return useSelector(state => selectTrip(state, tripId));
}

/** Returns `{ tripCount, distance, kwhUsed, efficiency }`. `efficiency` is null without trips. */
export function useTripSummary(vehicleId) {
  return useSelector(state => selectTripSummary(state, vehicleId));
}
