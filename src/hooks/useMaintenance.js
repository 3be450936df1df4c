import { useSelector } from 'react-redux';
import { selectMaintenanceAssessments } from '../store/selectors/maintenanceSelectors';
import { useToday } from './useToday';

/** Returns `{ item, status, deadlines }[]` for today's date and odometer, most urgent first. */
export function useMaintenanceAssessments(vehicleId) {
  const today = useToday();
  return useSelector(state =>
    selectMaintenanceAssessments(state, vehicleId, today),
  );
}

/** Returns undefined for an unknown `itemId`, which includes the frames after the item's deletion. */
export function useMaintenanceAssessment(vehicleId, itemId) {
  return useMaintenanceAssessments(vehicleId).find(
    ({ item }) => item.id === itemId,
  );
}

export function useItemsWithoutRecord(vehicleId) {
  return useMaintenanceAssessments(vehicleId)
    .filter(({ deadlines }) => deadlines.length === 0)
    .map(({ item }) => item);
}
