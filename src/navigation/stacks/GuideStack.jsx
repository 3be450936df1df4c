import { GuideTabScreen } from '../../screens/Guide/GuideTabScreen';
import { RouteStack } from '../RouteStack';

const TAB_ROUTES = { Guide: () => GuideTabScreen };

export const GUIDE_FULL_SCREEN_ROUTES = {};

export function GuideStack() {
  return <RouteStack routes={TAB_ROUTES} />;
}
