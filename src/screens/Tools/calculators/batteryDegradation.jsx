import { ResultNote } from '../../../components/calculators/ResultCard';
import { YearChart } from '../../../components/calculators/YearChart';
import { ChartCard } from '../../../components/charts/ChartCard';
import { FigureRow } from '../../../components/common/FigureRow';
import { calculateBatteryDegradation } from '../../../domain/calculators/batteryDegradation';
import {
  CALCULATOR_LIMITS,
  MAX_YEAR_COUNT,
} from '../../../domain/calculators/limits';
import { formatCount, formatNumber } from '../../../utils/formatNumber';
import {
  createBatteryField,
  createNumberField,
  createRatedRangeField,
  createYearCountField,
} from './fields';

function createRows(settings) {
  const loss = { limit: CALCULATOR_LIMITS.lossPct, unit: '%' };
  return [
    [createYearCountField(10)],
    [
      createNumberField({
        ...loss,
        name: 'firstYearLossPct',
        label: 'First-year loss',
        defaultValue: 3,
      }),
      createNumberField({
        ...loss,
        name: 'laterYearLossPct',
        label: 'Each later year',
        defaultValue: 1.5,
      }),
    ],
    [createBatteryField({ isOptional: true })],
    [createRatedRangeField(settings)],
  ];
}

function formatCapacity(pct) {
  return `${formatNumber(pct, 1)}%`;
}

function getHeadline({ values, result }) {
  return {
    label: `Capacity left after ${formatCount(values.yearCount, 'year')}`,
    value: formatCapacity(result.capacityPct),
  };
}

function Highlights({
  values,
  result: { remainingKwh, remainingRange },
  format,
}) {
  const figures = [];
  if (remainingKwh !== null) {
    figures.push({ value: format.energy(remainingKwh), label: 'usable' });
  }
  if (remainingRange !== null) {
    figures.push(
      { value: format.distance(remainingRange), label: 'range' },
      {
        value: format.distance(values.ratedRange - remainingRange),
        label: 'less than new',
      },
    );
  }
  return figures.length > 0 ? (
    <FigureRow isOnHeader figures={figures} />
  ) : (
    <ResultNote>
      Add the usable battery and rated range to see what is left of each.
    </ResultNote>
  );
}

function Overview({ values, result: { capacityPctByYear }, format }) {
  return (
    <ChartCard title="Touch a year to see its capacity">
      <YearChart
        description={`Capacity goes from 100% when new to ${formatCapacity(capacityPctByYear[1])} after 1 year and ${formatCapacity(capacityPctByYear.at(-1))} after ${MAX_YEAR_COUNT} years`}
        series={[
          {
            getValue: year => capacityPctByYear[year],
            color: 'accent',
            hasArea: true,
          },
        ]}
        extraYValues={[70]}
        yearCount={values.yearCount}
        formatValue={formatCapacity}
        formatY={format.percent}
      />
    </ChartCard>
  );
}

function listSteps({ values, result, format }) {
  const firstYearCapacity = formatCapacity(result.capacityPctByYear[1]);
  const capacity = formatCapacity(result.capacityPct);
  const laterYearCount = values.yearCount - 1;
  return [
    {
      label: 'After the first year',
      formula: `100% − ${format.percent(values.firstYearLossPct, 3)} = ${firstYearCapacity}`,
    },
    laterYearCount > 0 && {
      label: `After ${formatCount(laterYearCount, 'more year')}`,
      formula: `${firstYearCapacity} × ${format.percent(100 - values.laterYearLossPct, 3)} for each year = ${capacity}`,
    },
    result.remainingKwh !== null && {
      label: 'Usable battery',
      formula: `${format.energy(values.usableBatteryKwh)} × ${capacity} = ${format.energy(result.remainingKwh)}`,
    },
    result.remainingRange !== null && {
      label: 'Range',
      formula: `${format.distance(values.ratedRange)} × ${capacity} = ${format.distance(result.remainingRange)}`,
    },
  ].filter(Boolean);
}

export const batteryDegradation = {
  createRows,
  calculate: calculateBatteryDegradation,
  getHeadline,
  Highlights,
  Overview,
  listSteps,
  caveat: 'Your warranty is what counts.',
  omissions:
    'Climate, distance driven, cell chemistry, frequent fast charging and time spent parked at 100%. Each can move the yearly loss up or down.',
};
