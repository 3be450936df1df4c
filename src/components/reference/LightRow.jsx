import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { ListRow } from '../common/ListRow';
import { LightSymbol } from './LightSymbol';
import { SeverityBadge } from './SeverityBadge';

/** Set `hasBadge` where no heading states the severity. */
export function LightRow({ light, hasBadge, onPress }) {
  return (
    <ListRow
      leading={<LightSymbol light={light} />}
      title={light.name}
      subtitle={light.action}
      onPress={onPress}
    >
      {hasBadge && (
        <View style={styles.badge}>
          <SeverityBadge severity={light.severity} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', marginTop: SPACING.xs },
});
