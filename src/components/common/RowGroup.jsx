import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Card } from './Card';

/** A card of rows with a divider between them. */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a virtualized list, drawn so that consecutive rows look like a RowGroup. */
export function RowGroupSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: 0, padding: 0 },
  divider: {
    height: 1,
    marginHorizontal: SPACING.lg,
    backgroundColor: colors.outlineVariant,
  },
  segment: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstSegment: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
