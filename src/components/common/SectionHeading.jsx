import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/layout';
import { Typography } from './Typography';

export function SectionHeading({ children }) {
  return (
    <Typography
      role="heading"
      variant="overline"
      color="onSurfaceVariant"
      style={styles.heading}
    >
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
});
