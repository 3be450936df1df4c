import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';

/** Lays out `children` in rows of `columnCount` equal cells. */
export function CellGrid({ columnCount, children, ...viewProps }) {
  const cellStyle = [
    styles.cell,
    { width: `${Math.floor(10000 / columnCount) / 100}%` },
  ];
  return (
    <View style={styles.grid} {...viewProps}>
      {Children.map(children, child => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
