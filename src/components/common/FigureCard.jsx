import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Typography } from './Typography';

/** A small card with one main figure. Place two in a FieldRow. `children` are captions under it. */
export function FigureCard({ label, value, unit, color, children }) {
  return (
    <Card accessible style={styles.card}>
      <Typography variant="caption" color="onSurfaceVariant">
        {label}
      </Typography>
      <Typography
        variant="subtitle"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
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
