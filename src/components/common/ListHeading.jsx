import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { Typography } from './Typography';

/** The title and one-line summary above a group of rows in a VirtualList. */
export function ListHeading({ title, summary }) {
  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="heading">
        {title}
      </Typography>
      <Typography variant="caption" color="onSurfaceVariant">
        {summary}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: SPACING.screen, paddingBottom: SPACING.md },
});
