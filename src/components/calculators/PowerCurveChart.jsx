import { TAPER_START_PCT } from '../../domain/calculators/chargingTime';
import { createPowerCurve } from '../../domain/calculators/dcTaper';
import { ChartCard } from '../charts/ChartCard';
import { LineChart } from '../charts/LineChart';

const SAMPLE_PCTS = Array.from({ length: 21 }, (_, index) => index * 5);
const X_TICKS = [0, 20, 40, 60, TAPER_START_PCT, 100].map(value => ({
  value,
  label: `${value}%`,
}));
const LEGEND = [
  { label: 'This charge', color: 'accent' },
  { label: 'Typical curve', color: 'outline' },
];

/** DC power against state of charge, with the range from `startPct` to `endPct` filled. */
export function PowerCurveChart({ values, format }) {
  const { startPct, endPct } = values;
  const getPowerKw = createPowerCurve({
    batteryKwh: values.usableBatteryKwh,
    maxDcKw: values.maxDcKw,
    chargerKw: values.dcChargerKw,
  });
  const toPoint = pct => ({ x: pct, y: getPowerKw(pct) });
  const describePoint = pct =>
    `${format.power(Math.round(getPowerKw(pct)))} at ${format.percent(pct)}`;
  const chargedPcts = [
    startPct,
    ...SAMPLE_PCTS.filter(pct => pct > startPct && pct < endPct),
    endPct,
  ];

  return (
    <ChartCard title="Power as it fills" legend={LEGEND}>
      <LineChart
        description={`Typical charging power goes from ${describePoint(startPct)} to ${describePoint(endPct)}`}
        series={[
          {
            points: SAMPLE_PCTS.map(toPoint),
            color: 'outline',
            isDashed: true,
          },
          { points: chargedPcts.map(toPoint), color: 'accent', hasArea: true },
        ]}
        marker={{ ...toPoint(endPct), label: describePoint(endPct) }}
        extraYValues={[0]}
        xTicks={X_TICKS}
        formatY={format.power}
      />
    </ChartCard>
  );
}
