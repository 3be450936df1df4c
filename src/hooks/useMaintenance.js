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
