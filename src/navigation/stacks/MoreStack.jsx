import { MoreTabScreen } from '../../screens/Reference/MoreTabScreen';
import { RouteStack } from '../RouteStack';

const TAB_ROUTES = { More: () => MoreTabScreen };

export const MORE_FULL_SCREEN_ROUTES = {};

export function MoreStack() {
  return <RouteStack routes={TAB_ROUTES} />;
}
