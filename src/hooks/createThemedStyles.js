import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a hook for the stylesheet that `createStyles(theme)` describes, built once per theme. */
export function createThemedStyles(createStyles) {
  const stylesByColors = new WeakMap();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByColors.has(theme.colors)) {
      stylesByColors.set(theme.colors, StyleSheet.create(createStyles(theme)));
    }
    return stylesByColors.get(theme.colors);
  };
}
