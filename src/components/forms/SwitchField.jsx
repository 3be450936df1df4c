import { useController } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../../config/layout';
import { Typography } from '../common/Typography';

/** A switch bound to the boolean field `name` of the enclosing form. */
export function SwitchField({ name, label, badge, hint }) {
  const { colors } = useTheme();
  const { field } = useController({ name });
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <View style={styles.labelRow}>
          <Typography variant="label">{label}</Typography>
          {badge}
        </View>
        <Typography variant="caption" color="onSurfaceVariant">
          {hint}
        </Typography>
      </View>
      <Switch
        aria-label={label}
        value={field.value}
        onValueChange={field.onChange}
        hitSlop={SPACING.md}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.onHeader}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1, gap: 2 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
