import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { describeInterval } from '../../domain/maintenanceText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Typography } from '../common/Typography';
import { ItemStatus } from './ItemStatus';

/** An item of the Maintenance list. One that is Due or Soon can be marked done without opening it. */
export function MaintenanceItemCard({ assessment, onOpen, onMarkDone }) {
  const { distanceUnit } = useSettings();
  const isLargeText = useIsLargeText();
  const { item, status } = assessment;
  const isOk = status === 'ok';
  return (
    <Card style={[styles.card, isOk && styles.cardWithoutFooter]}>
      <ItemStatus assessment={assessment} onPress={onOpen} />
      {!isOk && (
        <View style={styles.footer}>
          <Typography
            variant="caption"
            color="onSurfaceVariant"
            style={[styles.interval, isLargeText && styles.fullWidthInterval]}
          >
            {describeInterval(item, distanceUnit)}
          </Typography>
          <Button
            variant="text"
            icon="check"
            label="Mark done"
            aria-label={`Mark done: ${item.name}`}
            onPress={onMarkDone}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingTop: SPACING.xs },
  cardWithoutFooter: { paddingBottom: SPACING.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  interval: { flexGrow: 1, flexBasis: 0, paddingVertical: SPACING.md },
  fullWidthInterval: { flexBasis: '100%', paddingBottom: 0 },
});
