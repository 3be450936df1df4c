import { View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Icon } from '../common/Icon';

const STOP_SIZE = 24;

/**
 * A route on a navy surface, with a stop at each of `stopFractions` (0 to 1). It is hidden from
 * screen readers, because TripTimeline has the same information as text.
 */
export function RouteBar({ stopFractions }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <Icon name="map-marker" size={22} color="headerSeries" />
      <View style={styles.route}>
        <View style={styles.line} />
        {stopFractions.map(fraction => (
          <View
            key={fraction}
            style={[styles.stop, { left: `${fraction * 100}%` }]}
          >
            <Icon name="lightning-bolt" size={15} color="onAction" />
          </View>
        ))}
      </View>
      <Icon name="flag-checkered" size={22} color="headerSeries" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  route: { flex: 1, justifyContent: 'center', height: STOP_SIZE },
  line: {
    height: 4,
    marginHorizontal: -SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.headerSeries,
  },
  stop: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: STOP_SIZE,
    height: STOP_SIZE,
    marginLeft: -STOP_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.action,
  },
}));
