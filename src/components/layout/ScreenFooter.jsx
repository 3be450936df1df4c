import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';

/** Holds a screen's main button under its scrolling content, above the home bar or the keyboard. */
export function ScreenFooter({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  column: { ...CONTENT_COLUMN, gap: SPACING.sm },
}));
