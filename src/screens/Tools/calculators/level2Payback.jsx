import { ResultNote } from '../../../components/calculators/ResultCard';
import { ChartCard } from '../../../components/charts/ChartCard';
import { LineChart } from '../../../components/charts/LineChart';
import { FigureRow } from '../../../components/common/FigureRow';
import { calculateLevel2Payback } from '../../../domain/calculators/level2Payback';
import { CALCULATOR_LIMITS } from '../../../domain/calculators/limits';
import { formatTrimmedNumber, roundTo } from '../../../utils/formatNumber';
import {
  createElecPriceField,
  createNumberField,
  createPublicPriceField,
} from './fields';

const MAX_DISPLAYED_YEAR_COUNT = 100;

/** The chart spans the first of these that includes the payback month. Each divides into 3 ticks. */
const CHART_YEAR_SPANS = [3, 6, 15, 30];

const LEGEND = [
  { label: 'Saved', color: 'accent' },
  { label: 'Install', color: 'outline' },
];

function createRows(settings) {
  return [
    [
      createNumberField({
        name: 'installCost',
        label: 'Install cost',
        limit: CALCULATOR_LIMITS.price,
        unit: settings.currency,
        defaultValue: 1500,
        hint: 'The unit and the electrician, less any rebate.',
      }),
    ],
    [
      createNumberField({
        name: 'monthlyKwh',
        label: 'Charging moved home each month',
        limit: CALCULATOR_LIMITS.energyKwh,
        unit: 'kWh',
        defaultValue: 300,
        hint: `300 kWh covers about ${settings.distanceUnit === 'mi' ? '1,000 mi' : '1,600 km'}.`,
      }),
    ],
    [createPublicPriceField(settings)],
    [createElecPriceField(settings, { label: 'Home price' })],
  ];
}

function formatPayback(monthCount) {
  if (monthCount === null) {
    return 'No payback';
  }
  if (monthCount > MAX_DISPLAYED_YEAR_COUNT * 12) {
    return `Over ${MAX_DISPLAYED_YEAR_COUNT} years`;
  }
  if (monthCount < 1) {
    return 'Under 1 month';
  }
  return roundTo(monthCount, 1) === 1
    ? '1 month'
    : `${formatTrimmedNumber(monthCount)} months`;
}

function getHeadline({ result: { monthCount } }) {
  return {
    label: monthCount === null ? 'At these prices' : 'It pays for itself in',
    value: formatPayback(monthCount),
  };
}

function Highlights({ result, format }) {
  return result.monthCount === null ? (
    <ResultNote tone="warning">
      Home is no cheaper than public charging, so there is no payback.
    </ResultNote>
  ) : (
    <FigureRow
      isOnHeader
      figures={[
        {
          value: format.money(result.monthlySaving),
          label: 'saved a month',
          color: 'onHeaderPositive',
        },
        { value: format.money(result.homeMonthlyCost), label: 'at home' },
        { value: format.money(result.publicMonthlyCost), label: 'in public' },
      ]}
    />
  );
}

function Overview({ values: { installCost }, result, format }) {
  const paybackYears =
    result.monthCount === null ? null : result.monthCount / 12;
  const yearSpan =
    CHART_YEAR_SPANS.find(span => span >= (paybackYears ?? 0)) ??
    CHART_YEAR_SPANS.at(-1);
  const finalSaving = result.monthlySaving * 12 * yearSpan;
  const isPaybackPlotted = paybackYears !== null && paybackYears <= yearSpan;
  const createPoints = (startY, endY) => [
    { x: 0, y: startY },
    { x: yearSpan, y: endY },
  ];

  return (
    <ChartCard title="Saving so far" legend={LEGEND}>
      <LineChart
        description={`The saving reaches ${format.wholeMoney(finalSaving)} in ${yearSpan} years, against an install cost of ${format.wholeMoney(installCost)}`}
        series={[
          {
            points: createPoints(installCost, installCost),
            color: 'outline',
            isDashed: true,
          },
          {
            points: createPoints(0, finalSaving),
            color: 'accent',
            hasArea: finalSaving > 0,
          },
        ]}
        marker={
          isPaybackPlotted && {
            x: paybackYears,
            y: installCost,
            label: 'Paid back',
          }
        }
        xTicks={[0, 1, 2, 3].map(index => {
          const value = (yearSpan * index) / 3;
          return { value, label: value === 0 ? 'Now' : `${value} yr` };
        })}
        formatY={format.axisMoney}
      />
    </ChartCard>
  );
}

function listSteps({ values, result, format }) {
  const saving = format.money(result.monthlySaving);
  return [
    {
      label: 'Saving each month',
      formula: `${format.energy(values.monthlyKwh)} × (${format.elecPrice(values.publicPrice)} − ${format.elecPrice(values.elecPrice)}) = ${saving}`,
    },
    {
      label: 'Payback',
      formula:
        result.monthCount === null
          ? 'With nothing saved, there is no payback'
          : `${format.money(values.installCost)} ÷ ${saving} = ${formatPayback(result.monthCount).toLowerCase()}`,
    },
  ];
}

export const level2Payback = {
  createRows,
  calculate: calculateLevel2Payback,
  getHeadline,
  Highlights,
  Overview,
  listSteps,
  caveat: 'Get written quotes.',
  omissions:
    'Price changes, session and parking fees, the time you save, and charging that an ordinary outlet could already cover.',
};
