import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { describeInterval, formatDueAt } from '../../domain/maintenanceText';
import { formatDistance } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../common/Card';
import { FigureRow } from '../common/FigureRow';
import { Notice } from '../common/Notice';
import { Typography } from '../common/Typography';
import { ItemStatus } from './ItemStatus';

const DUE_AT_LABELS = { date: 'Due date', distance: 'Due at odometer' };

/** The status, interval and deadlines of one item. `odometer` is the vehicle's current reading. */
export function ItemOverview({ assessment, odometer }) {
  const { distanceUnit } = useSettings();
  const { item, deadlines } = assessment;
  const isReadingAhead =
    item.intervalDistance !== null && item.lastDoneOdometer > odometer;

  return (
    <View style={styles.overview}>
      <Card style={styles.card}>
        <ItemStatus assessment={assessment} />
        <View
          style={[
            styles.details,
            deadlines.length > 0 && styles.detailsUnderProgress,
          ]}
        >
          {deadlines.length > 0 && (
            <FigureRow
              figures={deadlines.map(deadline => ({
                value: formatDueAt(deadline, distanceUnit),
                label: DUE_AT_LABELS[deadline.kind],
              }))}
            />
          )}
          <Typography variant="caption" color="onSurfaceVariant">
            {describeInterval(item, distanceUnit)}
          </Typography>
        </View>
      </Card>
      {isReadingAhead && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title="Check the last reading"
          message={`The last service is at ${formatDistance(item.lastDoneOdometer, distanceUnit)}, but the odometer shows ${formatDistance(odometer, distanceUnit)}. Tap the record below if it needs correcting.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  card: { gap: 0, padding: 0, paddingTop: SPACING.xs },
  details: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  detailsUnderProgress: { paddingTop: SPACING.lg },
});
