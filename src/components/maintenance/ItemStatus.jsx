import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { MAINTENANCE_STATUSES } from '../../domain/maintenanceStatus';
import { describeRemaining } from '../../domain/maintenanceText';
import { useSettings } from '../../hooks/useSettings';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { getItemIcon } from './getItemIcon';

/** An item's name, status badge, what remains and how much of its interval is used. */
export function ItemStatus({
  assessment: { item, status, deadlines },
  onPress,
}) {
  const { distanceUnit } = useSettings();
  const { label, tone, fillColor } = MAINTENANCE_STATUSES[status];
  return (
    <View>
      <ListRow
        icon={getItemIcon(item)}
        tone={tone}
        title={item.name}
        subtitle={describeRemaining(deadlines, distanceUnit)}
        trailing={<Badge label={label} tone={tone} />}
        hasChevron={false}
        onPress={onPress}
      />
      {deadlines.length > 0 && (
        <ProgressBar
          fraction={Math.max(
            ...deadlines.map(deadline => deadline.usedFraction),
          )}
          label={`${item.name}: interval used`}
          color={fillColor}
          style={styles.progress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.lg },
});
