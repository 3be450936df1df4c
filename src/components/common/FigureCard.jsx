import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Typography } from './Typography';

/** A longer value does not fit half of a 320 pt screen in the large size. */
const MAX_LARGE_VALUE_LENGTH = 9;

/** A small card with one main figure. Place two in a FieldRow. `children` are captions under it. */
export function FigureCard({ label, value, unit, color, children }) {
  return (
    <Card accessible style={styles.card}>
      <Typography variant="caption" color="onSurfaceVariant">
        {label}
      </Typography>
      <Typography
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'strong' : 'subtitle'}
        color={color}
      >
        {value}
        {unit && (
          <Typography
            variant="caption"
            color="onSurfaceVariant"
          >{` ${unit}`}</Typography>
        )}
      </Typography>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2 },
});
