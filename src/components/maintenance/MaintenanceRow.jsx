import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../../config/layout';
import { MAINTENANCE_STATUSES } from '../../domain/maintenanceStatus';
import { useMaintenanceAssessments } from '../../hooks/useMaintenance';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';

/** Below this window width, divided by the font scale, the badges move under the text. */
const MIN_INLINE_BADGES_WIDTH = 380;

/** A row of a RowGroup that names the next item, counts the Due and Soon ones, and opens Maintenance. */
export function MaintenanceRow({ vehicleId }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const assessments = useMaintenanceAssessments(vehicleId);
  const statusCounts = ['due', 'soon']
    .map(status => ({
      ...MAINTENANCE_STATUSES[status],
      count: assessments.filter(entry => entry.status === status).length,
    }))
    .filter(({ count }) => count > 0);
  const isInline = width / fontScale >= MIN_INLINE_BADGES_WIDTH;
  const badges = statusCounts.length > 0 && (
    <View style={[styles.badges, !isInline && styles.badgesUnderText]}>
      {statusCounts.map(({ label, tone, count }) => (
        <Badge key={label} label={`${count} ${label}`} tone={tone} />
      ))}
    </View>
  );

  return (
    <ListRow
      icon="wrench"
      tone={statusCounts[0]?.tone}
      title="Maintenance"
      subtitle={describeNextItem(assessments[0])}
      trailing={isInline && badges}
      hasChevron={!isInline || statusCounts.length < 2}
      onPress={() => navigation.navigate('Maintenance', { vehicleId })}
    >
      {!isInline && badges}
    </ListRow>
  );
}

function describeNextItem(assessment) {
  if (!assessment) {
    return 'No items yet';
  }
  if (assessment.deadlines.length === 0) {
    return 'Add your last service dates';
  }
  return `Next: ${assessment.item.name}`;
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: SPACING.xs },
  badgesUnderText: { flexWrap: 'wrap', marginTop: SPACING.xs },
});
