import { BatteryBar } from '../../../components/calculators/BatteryBar';

/** The battery before and after a charge. */
export function ChargeLevelBar({ values, result, format }) {
  const start = format.percent(values.startPct);
  const end = format.percent(values.endPct);
  const energy = format.energy(result.batteryEnergyKwh);
  return (
    <BatteryBar
      description={`Charging from ${start} to ${end} adds ${energy}`}
      segments={[
        { pct: values.startPct, color: 'headerSeries', labels: [start] },
        {
          pct: values.endPct - values.startPct,
          color: 'action',
          labels: [`+${energy} to ${end}`, `to ${end}`, end],
        },
      ]}
    />
  );
}

export function createBatteryEnergyStep({ values, result, format }) {
  return {
    label: 'Energy into the battery',
    formula: `${format.energy(values.usableBatteryKwh)} × (${format.percent(values.endPct)} − ${format.percent(values.startPct)}) = ${format.energy(result.batteryEnergyKwh)}`,
  };
}
