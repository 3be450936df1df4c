import { useSelector } from 'react-redux';
import { selectTripSummary } from '../store/selectors/tripSelectors';

/** Returns `{ tripCount, distance, kwhUsed, efficiency }`. `efficiency` is null without trips. */
export function useTripSummary(vehicleId) {
  return useSelector(state => selectTripSummary(state, vehicleId));
}
