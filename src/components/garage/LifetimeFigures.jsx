import { formatConsumption } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { formatKwh, formatMoney, formatNumber } from '../../utils/formatNumber';
import { FigureCard } from '../common/FigureCard';
import { Typography } from '../common/Typography';
import { FieldRow } from '../forms/FieldRow';

/** A vehicle's measured efficiency, or its garage figure without trips, and its savings against gas. */
export function LifetimeFigures({ vehicle, chargeTotals, tripSummary }) {
  const { currency, distanceUnit } = useSettings();
  const efficiency = tripSummary.efficiency ?? vehicle.efficiency;
  const isNegative = Math.round(chargeTotals.savings) < 0;
  const efficiencySource =
    tripSummary.tripCount > 0 ? 'From your trips' : 'From your specs';

  return (
    <FieldRow>
      <FigureCard
        label="Your efficiency"
        value={formatNumber(efficiency, 1)}
        unit={`${distanceUnit}/kWh`}
      >
        <Typography variant="caption" color="onSurfaceVariant">
          {formatConsumption(efficiency, distanceUnit) ?? efficiencySource}
        </Typography>
      </FigureCard>
      <FigureCard
        label={isNegative ? 'More than gas' : 'Saved vs gas'}
        value={formatMoney(Math.abs(chargeTotals.savings), currency, 0)}
        color={isNegative ? 'warning' : 'success'}
      >
        <Typography variant="caption" color="onSurfaceVariant">
          {`${formatKwh(Math.round(chargeTotals.kwh))} for ${formatMoney(chargeTotals.cost, currency, 0)}`}
        </Typography>
      </FigureCard>
    </FieldRow>
  );
}
