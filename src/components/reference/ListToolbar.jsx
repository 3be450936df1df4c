import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../config/layout';

/** Holds the search field and filters that stay above a scrolling list. */
export function ListToolbar({ children }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { ...CONTENT_COLUMN, gap: SPACING.xs, paddingBottom: SPACING.xs },
});
