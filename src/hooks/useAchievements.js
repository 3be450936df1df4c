import { useSelector } from 'react-redux';
import { selectAchievements } from '../store/selectors/achievementSelectors';

export function useAchievements() {
  return useSelector(selectAchievements);
}
