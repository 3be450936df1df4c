import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { IconButton } from '../common/IconButton';
import { Typography } from '../common/Typography';
import { FocusedStatusBar } from './FocusedStatusBar';

/**
 * A full screen with a back button and a title. Its content shrinks above the keyboard on both
 * platforms, because an edge-to-edge Android window is not resized.
 *
 * @param headerContent Replaces the title.
 * @param actions IconButtons at the end of the header.
 * @param hasCloseIcon Shows a close icon instead of the back arrow.
 * @param overlay A Sheet. The rest of the screen is hidden from screen readers while it is set.
 */
export function Screen({
  title,
  headerContent,
  actions,
  hasCloseIcon = false,
  overlay,
  children,
}) {
  const styles = useStyles();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FocusedStatusBar isOnDarkBackground={theme.dark} />
      <View
        // Otherwise aria-hidden changes view flattening, which reattaches the native scroll view.
        collapsable={false}
        aria-hidden={Boolean(overlay)}
        style={[styles.body, { paddingTop: insets.top }]}
      >
        <View style={styles.header}>
          <IconButton
            icon={hasCloseIcon ? 'close' : 'arrow-left'}
            label={hasCloseIcon ? 'Close' : 'Back'}
            onPress={() => navigation.goBack()}
          />
          {headerContent ?? (
            <Typography
              role="heading"
              variant="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Typography>
          )}
          {actions}
        </View>
        <View style={styles.body}>{children}</View>
      </View>
      {overlay}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1, marginLeft: SPACING.xs },
}));
