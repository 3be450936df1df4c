import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../config/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  action: { background: 'action', foreground: 'onAction' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'surfaceVariant', foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onError' },
  text: { foreground: 'primary' },
  destructiveText: { foreground: 'error' },
};

/**
 * A button whose label wraps at large font scales; Paper's Button truncates it to one line.
 * A screen has at most one button of the `action` variant.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        background && [
          isCompact ? styles.compact : styles.filled,
          { backgroundColor: colors[background] },
        ],
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <Typography variant="strong" color={foreground} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.button,
  },
  filled: { minHeight: 52, paddingHorizontal: SPACING.screen },
  compact: { paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
