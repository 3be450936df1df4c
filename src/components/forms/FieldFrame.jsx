import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { Typography } from '../common/Typography';

/** A field's label and `badge` above its input, and its hint below. An error replaces the hint. */
export function FieldFrame({
  label,
  isOptional = false,
  badge,
  hint,
  error,
  children,
}) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Typography variant="label" style={styles.label}>
          {label}
          {isOptional && (
            <Typography variant="caption" color="onSurfaceVariant">
              {'  optional'}
            </Typography>
          )}
        </Typography>
        {badge}
      </View>
      {children}
      {error ? (
        <Typography
          role="alert"
          aria-live="polite"
          variant="caption"
          color="error"
        >
          {error}
        </Typography>
      ) : (
        hint && (
          <Typography variant="caption" color="onSurfaceVariant">
            {hint}
          </Typography>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: 22,
  },
  label: { flexShrink: 1 },
});
