import { GarageTabScreen } from '../../screens/Garage/GarageTabScreen';
import { RouteStack } from '../RouteStack';

const TAB_ROUTES = { Garage: () => GarageTabScreen };

export const GARAGE_FULL_SCREEN_ROUTES = {};

export function GarageStack() {
  return <RouteStack routes={TAB_ROUTES} />;
}
