import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../../config/layout';

/** Places fields side by side, and stacks them when the font scale leaves too little width. */
export function FieldRow({ minFieldWidth = 130, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.cell, { flexBasis: minFieldWidth * fontScale }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
