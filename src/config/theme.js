import {
  MD3DarkTheme,
  MD3LightTheme,
  configureFonts,
} from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS } from './typography';

/** Overrides every Paper color role that would otherwise show its default purple. */
function createTheme(paperTheme, colors) {
  return {
    ...paperTheme,
    fonts: configureFonts({
      config: {
        fontFamily: FONTS.regular,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...paperTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      primaryContainer: colors.surfaceVariant,
      onPrimaryContainer: colors.primary,
      secondary: colors.accent,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.surfaceVariant,
      onSecondaryContainer: colors.primary,
      tertiary: colors.success,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.successContainer,
      onTertiaryContainer: colors.success,
      onErrorContainer: colors.error,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);
