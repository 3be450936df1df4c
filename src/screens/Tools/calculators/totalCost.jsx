import { CostBreakdown } from '../../../components/calculators/CostBreakdown';
import { ResultNote } from '../../../components/calculators/ResultCard';
import { YearChart } from '../../../components/calculators/YearChart';
import { ChartCard } from '../../../components/charts/ChartCard';
import { FigureRow } from '../../../components/common/FigureRow';
import { MAX_YEAR_COUNT } from '../../../domain/calculators/limits';
import {
  calculateTotalCost,
  getCumulativeCost,
} from '../../../domain/calculators/totalCost';
import { formatCount } from '../../../utils/formatNumber';
import { createTotalCostRows } from './totalCostFields';

function listCars({ ev, gas }) {
  const evCar = { label: 'EV', cost: ev, color: 'accent' };
  return gas ? [evCar, { label: 'Gas', cost: gas, color: 'outline' }] : [evCar];
}

function getHeadline({ values, result, format }) {
  return {
    label: `Over ${formatCount(values.yearCount, 'year')} the EV costs`,
    value: format.wholeMoney(result.ev.total),
  };
}

function describeComparison({ initiallyCheaper, breakEvenYear }) {
  if (initiallyCheaper === null) {
    return { tone: 'neutral', text: 'Both cars cost the same.' };
  }
  if (initiallyCheaper === 'ev') {
    return breakEvenYear === null
      ? { tone: 'positive', text: 'The EV costs less from the first year.' }
      : {
          tone: 'warning',
          text: `The EV starts cheaper. The gas car breaks even in year ${breakEvenYear}.`,
        };
  }
  return breakEvenYear === null
    ? {
        tone: 'warning',
        text: `The EV does not break even within ${MAX_YEAR_COUNT} years.`,
      }
    : {
        tone: 'positive',
        text: `The EV breaks even in year ${breakEvenYear}.`,
      };
}

function Highlights({ values, result, format }) {
  const { ev, gas, comparison } = result;
  const yearlyAverage = ev.total / values.yearCount;
  const note = comparison && describeComparison(comparison);
  const hasRunningCosts =
    values.maintenance !== null && values.insurance !== null;
  return (
    <>
      <FigureRow
        isOnHeader
        figures={[
          { value: format.wholeMoney(yearlyAverage / 12), label: 'per month' },
          {
            value: format.unitPrice(yearlyAverage / values.annualDistance),
            label: `per ${values.distanceUnit}`,
          },
          gas
            ? { value: format.wholeMoney(gas.total), label: 'for the gas car' }
            : {
                value: format.wholeMoney(ev.yearlyCost),
                label: 'a year to run',
              },
        ]}
      />
      {note && <ResultNote tone={note.tone}>{note.text}</ResultNote>}
      {!note && !hasRunningCosts && (
        <ResultNote>Add maintenance and insurance for a full total.</ResultNote>
      )}
    </>
  );
}

function Overview({ values, result, format }) {
  const cars = listCars(result);
  const describeCar = ({ label, cost }) =>
    `${label} from ${format.wholeMoney(cost.netPrice)} to ${format.wholeMoney(getCumulativeCost(cost, MAX_YEAR_COUNT))}`;
  return (
    <ChartCard title="Cost so far" legend={cars}>
      <YearChart
        description={`Cumulative cost over ${MAX_YEAR_COUNT} years: ${cars.map(describeCar).join(', ')}`}
        series={cars.map(({ cost, color }) => ({
          getValue: year => getCumulativeCost(cost, year),
          color,
          hasArea: cars.length === 1,
          isDashed: cost === result.gas,
        }))}
        extraYValues={result.gas ? [] : [0]}
        yearCount={values.yearCount}
        formatValue={format.wholeMoney}
        formatY={format.axisMoney}
      />
    </ChartCard>
  );
}

function Details({ values, result, format }) {
  return (
    <CostBreakdown
      title={`Breakdown over ${formatCount(values.yearCount, 'year')}`}
      cars={listCars(result)}
      format={format}
    />
  );
}

function listSteps({ values, result: { ev, gas }, format }) {
  const { yearCount } = values;
  const formatYearly = total => format.wholeMoney(total / yearCount);
  const describeYear = cost =>
    `${[cost.energy, cost.maintenance, cost.insurance].map(formatYearly).join(' + ')} = ${format.wholeMoney(cost.yearlyCost)}`;
  const describeTotal = cost =>
    `${format.wholeMoney(cost.netPrice)} + ${yearCount} × ${format.wholeMoney(cost.yearlyCost)} = ${format.wholeMoney(cost.total)}`;
  const steps = [
    {
      label: 'Net price, after the incentive',
      formula: `${format.wholeMoney(values.purchasePrice)} − ${format.wholeMoney(values.incentive ?? 0)} = ${format.wholeMoney(ev.netPrice)}`,
    },
    {
      label: 'Electricity for a year',
      formula: `${format.distance(values.annualDistance)} ÷ ${format.efficiency(values.efficiency)} × ${format.elecPrice(values.elecPrice)} = ${formatYearly(ev.energy)}`,
    },
    {
      label: 'A year of electricity, maintenance and insurance',
      formula: describeYear(ev),
    },
    { label: 'Total for the EV', formula: describeTotal(ev) },
  ];
  if (gas) {
    steps.push(
      {
        label: 'A year of gas, maintenance and insurance',
        formula: describeYear(gas),
      },
      { label: 'Total for the gas car', formula: describeTotal(gas) },
    );
  }
  return steps;
}

export const totalCost = {
  createRows: createTotalCostRows,
  calculate: calculateTotalCost,
  getHeadline,
  Highlights,
  Overview,
  Details,
  listSteps,
  caveat: 'Resale value is left out. Check current incentive terms.',
  omissions:
    'Resale value, loan interest, taxes and fees, a home charger, charging loss, and prices that change over the years.',
};
