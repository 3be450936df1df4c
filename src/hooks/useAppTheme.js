import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../config/theme';
import { useDeviceServices } from './useDeviceServices';
import { useSettings } from './useSettings';

/** Returns the Paper theme for the theme setting, and applies that setting to native dialogs. */
export function useAppTheme() {
  const { theme } = useSettings();
  const { setNativeColorScheme } = useDeviceServices();
  const systemScheme = useColorScheme();

  useEffect(() => {
    setNativeColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [setNativeColorScheme, theme]);

  return (theme === 'system' ? systemScheme : theme) === 'dark'
    ? DARK_THEME
    : LIGHT_THEME;
}
