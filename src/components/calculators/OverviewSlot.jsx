import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useRetainedHeight } from '../../hooks/useRetainedHeight';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';

/**
 * Holds results that are above the inputs. While an input is invalid a placeholder takes their
 * space, so that the focused input does not move between keystrokes.
 */
export function OverviewSlot({ hasResult, children }) {
  const { height, recordHeight } = useRetainedHeight(hasResult);
  if (hasResult) {
    return (
      <View onLayout={recordHeight} style={styles.content}>
        {children}
      </View>
    );
  }
  return (
    height > 0 && (
      <Card style={[styles.placeholder, { minHeight: height }]}>
        <Icon name="chart-line" size={32} color="outline" />
        <Typography
          variant="caption"
          color="onSurfaceVariant"
          style={styles.message}
        >
          The details return once the fields below are complete.
        </Typography>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  message: { textAlign: 'center' },
});
