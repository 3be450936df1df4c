import { useSelector } from 'react-redux';
import { selectSettings } from '../store/selectors/dataSelectors';

export function useSettings() {
  return useSelector(selectSettings);
}
