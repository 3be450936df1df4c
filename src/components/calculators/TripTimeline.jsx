import { View } from 'react-native';
import { SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { formatNumber } from '../../utils/formatNumber';
import { ChartCard } from '../charts/ChartCard';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Typography } from '../common/Typography';

const TILE_SIZE = 36;

/** The legs and stops of a `result` from calculateRoadTrip. */
export function TripTimeline({ values, result, format }) {
  return (
    <ChartCard title="Your trip">
      <View>
        <Waypoint
          icon="map-marker"
          title={`Leave with ${format.percent(values.startPct)}`}
          leg={
            result.firstLegDistance > 0
              ? `Drive ${format.distance(result.firstLegDistance)}`
              : 'Charge before you drive on'
          }
        />
        {result.stops.map(stop => (
          <Waypoint
            key={stop.number}
            icon="ev-station"
            tone="success"
            {...describeStop(stop, format)}
          />
        ))}
        <Waypoint
          icon="flag-checkered"
          title={`Arrive with ${format.percent(result.arrivalPct)}`}
          detail={`${format.distance(values.tripDistance)} in all`}
        />
      </View>
    </ChartCard>
  );
}

function describeStop(stop, format) {
  const { number, count } = stop;
  const charge = `${format.percent(stop.arrivalPct)} to ${format.percent(stop.departurePct)} · ${format.duration(stop.hours)} · ${format.money(stop.cost)}`;
  const leg = `Drive ${format.distance(stop.nextLegDistance)}`;
  return count === 1
    ? {
        title: `Stop ${formatNumber(number)} at ${format.distance(stop.position)}`,
        detail: charge,
        leg,
      }
    : {
        title: `Stops ${number} to ${formatNumber(number + count - 1)}`,
        detail: `Each ${charge}`,
        leg: `${leg} after each`,
      };
}

function Waypoint({ icon, tone, title, detail, leg }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.waypoint}>
      <View style={styles.rail}>
        <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
        {leg && <View style={styles.connector} />}
      </View>
      <View style={styles.text}>
        <View style={styles.summary}>
          <Typography variant="strong">{title}</Typography>
          {detail && <Typography variant="caption">{detail}</Typography>}
        </View>
        {leg && (
          <View style={styles.leg}>
            <Icon name="car-side" size={18} />
            <Typography
              variant="caption"
              color="onSurfaceVariant"
              style={styles.text}
            >
              {leg}
            </Typography>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  waypoint: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 3,
    marginVertical: SPACING.xs,
    borderRadius: 2,
    backgroundColor: colors.chartSeries2,
  },
  text: { flex: 1 },
  summary: { justifyContent: 'center', minHeight: TILE_SIZE },
  leg: { flexDirection: 'row', gap: 6, paddingVertical: SPACING.md },
}));
