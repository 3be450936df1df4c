import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { Typography } from './Typography';

/** A wrapping row of `figures`, each `{ value, label, color? }`. Set `isOnHeader` on navy. */
export function FigureRow({ figures, isOnHeader = false }) {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label, color }) => (
        <View key={label} accessible style={styles.figure}>
          <Typography
            variant="strong"
            color={color ?? (isOnHeader ? 'onHeader' : 'onSurface')}
          >
            {value}
          </Typography>
          <Typography
            variant="caption"
            color={isOnHeader ? 'onHeaderVariant' : 'onSurfaceVariant'}
          >
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  figure: { maxWidth: '100%' },
});
