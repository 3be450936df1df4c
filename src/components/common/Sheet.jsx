import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

/**
 * A bottom sheet that is open while it is mounted. Pass it as the `overlay` of a Screen.
 *
 * @param hasClearBackdrop Leaves the screen undimmed, for a sheet whose effect shows behind it.
 */
export function Sheet({
  title,
  overline,
  hasClearBackdrop = false,
  onClose,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const hasOpenedRef = useRef(false);

  function closeSheet() {
    // BottomSheet ignores close() until it has measured its content.
    if (hasOpenedRef.current) {
      sheetRef.current.close();
    } else {
      onClose();
    }
  }

  useHardwareBack(closeSheet);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={closeSheet}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        // An accessible sheet is a single element to VoiceOver, which hides its content.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top + SPACING.xxl}
        backdropComponent={hasClearBackdrop ? ClearBackdrop : Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onChange={index => {
          hasOpenedRef.current = index >= 0;
        }}
        onClose={onClose}
      >
        <BottomSheetScrollView
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.xl },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              {overline && (
                <Typography variant="overline" color="onSurfaceVariant">
                  {overline}
                </Typography>
              )}
              <Typography role="heading" variant="subtitle">
                {title}
              </Typography>
            </View>
            <IconButton icon="close" label="Close" onPress={closeSheet} />
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      // Screen readers use the Close button: their tap on the backdrop can land on the sheet.
      accessible={false}
      accessibilityLabel="Dismiss"
    />
  );
}

function ClearBackdrop(props) {
  return <Backdrop {...props} opacity={0.05} />;
}

function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 16px ${colors.raisedShadow}`,
  },
  handleArea: { alignItems: 'center', padding: SPACING.sm },
  handle: {
    width: 40,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  content: { ...CONTENT_COLUMN, gap: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
  },
  titles: { flex: 1 },
}));
