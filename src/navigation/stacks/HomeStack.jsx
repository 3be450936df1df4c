import { HomeTabScreen } from '../../screens/Home/HomeTabScreen';
import { RouteStack } from '../RouteStack';

const TAB_ROUTES = { Home: () => HomeTabScreen };

export function HomeStack() {
  return <RouteStack routes={TAB_ROUTES} />;
}
