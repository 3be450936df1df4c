import { View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { TEXT_VARIANTS } from '../../config/typography';
import { getEfficiencyDifferencePct } from '../../domain/tripTotals';
import {
  formatConsumption,
  formatDistance,
  formatEfficiency,
} from '../../domain/units';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useSettings } from '../../hooks/useSettings';
import { formatNumber } from '../../utils/formatNumber';
import { FigureRow } from '../common/FigureRow';
import { Typography } from '../common/Typography';
import { BrandSurface } from '../layout/BrandSurface';

/** The lifetime average in `totals`, compared with the efficiency saved for `vehicle`. */
export function TripSummaryCard({ vehicle, totals }) {
  const styles = useStyles();
  const { distanceUnit } = useSettings();
  const { tripCount, distance, kwhUsed, efficiency } = totals;
  const differencePct = getEfficiencyDifferencePct(efficiency, vehicle);
  const caption = [
    'Lifetime average',
    formatConsumption(efficiency, distanceUnit),
  ];

  return (
    <BrandSurface style={styles.card}>
      <View accessible>
        <Typography variant="caption" color="onHeaderVariant">
          {caption.filter(Boolean).join(' · ')}
        </Typography>
        <Typography variant="result" color="onHeader">
          {formatNumber(efficiency, 2)}
          <Typography
            variant="heading"
            color="onHeaderVariant"
            style={styles.unit}
          >
            {` ${distanceUnit}/kWh`}
          </Typography>
        </Typography>
        <Typography
          variant="label"
          color={differencePct < 0 ? 'onHeader' : 'onHeaderPositive'}
        >
          {`${describeDifference(differencePct)} the ${formatEfficiency(vehicle.efficiency, distanceUnit, 2)} in your garage`}
        </Typography>
      </View>
      <View style={styles.divider} />
      <FigureRow
        isOnHeader
        figures={[
          {
            value: formatNumber(tripCount),
            label: tripCount === 1 ? 'trip' : 'trips',
          },
          { value: formatDistance(distance, distanceUnit), label: 'driven' },
          { value: formatNumber(kwhUsed), label: 'kWh' },
          {
            value: formatDistance(
              efficiency * vehicle.usableBatteryKwh,
              distanceUnit,
            ),
            label: 'est. range',
          },
        ]}
      />
    </BrandSurface>
  );
}

function describeDifference(differencePct) {
  if (differencePct === 0) {
    return 'Matches';
  }
  return `${formatNumber(Math.abs(differencePct))}% ${differencePct > 0 ? 'above' : 'below'}`;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.screen,
    borderRadius: RADII.result,
  },
  unit: { letterSpacing: 0, lineHeight: TEXT_VARIANTS.result.lineHeight },
  divider: { height: 1, backgroundColor: colors.headerOutline },
}));
