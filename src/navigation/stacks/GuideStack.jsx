import { AchievementsScreen } from '../../screens/Guide/AchievementsScreen';
import { GuideTabScreen } from '../../screens/Guide/GuideTabScreen';
import { QuizScreen } from '../../screens/Guide/QuizScreen';
import { ReaderScreen } from '../../screens/Guide/ReaderScreen';
import { RoadmapScreen } from '../../screens/Guide/RoadmapScreen';
import { RouteStack } from '../RouteStack';

const TAB_ROUTES = { Guide: () => GuideTabScreen };

export const GUIDE_FULL_SCREEN_ROUTES = {
  Reader: () => ReaderScreen,
  Quiz: () => QuizScreen,
  Roadmap: () => RoadmapScreen,
  Achievements: () => AchievementsScreen,
};

export function GuideStack() {
  return <RouteStack routes={TAB_ROUTES} />;
}
