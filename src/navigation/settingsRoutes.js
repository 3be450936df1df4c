import { AboutScreen } from '../screens/Settings/AboutScreen';
import { PricesScreen } from '../screens/Settings/PricesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';

export const SETTINGS_ROUTES = {
  Settings: () => SettingsScreen,
  Prices: () => PricesScreen,
  About: () => AboutScreen,
};
