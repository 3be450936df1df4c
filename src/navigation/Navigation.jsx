import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { RouteStack } from './RouteStack';
import { SETTINGS_ROUTES } from './settingsRoutes';
import { GARAGE_FULL_SCREEN_ROUTES } from './stacks/GarageStack';
import { GUIDE_FULL_SCREEN_ROUTES } from './stacks/GuideStack';
import { MORE_FULL_SCREEN_ROUTES } from './stacks/MoreStack';
import { TOOLS_FULL_SCREEN_ROUTES } from './stacks/ToolsStack';
import { TabNavigator } from './TabNavigator';
import { TRANSFER_ROUTES } from './transferRoutes';
import { UPKEEP_ROUTES } from './upkeepRoutes';

/** Full-screen routes cover the tab bar, and any screen can open them. */
const ROOT_ROUTES = {
  Tabs: () => TabNavigator,
  ...GUIDE_FULL_SCREEN_ROUTES,
  ...TOOLS_FULL_SCREEN_ROUTES,
  ...GARAGE_FULL_SCREEN_ROUTES,
  ...UPKEEP_ROUTES,
  ...MORE_FULL_SCREEN_ROUTES,
  ...SETTINGS_ROUTES,
  ...TRANSFER_ROUTES,
};

export function Navigation() {
  const { dark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.background,
      },
    }),
    [colors, dark],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <RouteStack routes={ROOT_ROUTES} />
    </NavigationContainer>
  );
}
