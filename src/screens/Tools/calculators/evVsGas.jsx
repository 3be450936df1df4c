import { ComparisonBars } from '../../../components/calculators/ComparisonBars';
import { CostTable } from '../../../components/calculators/CostTable';
import { ResultNote } from '../../../components/calculators/ResultCard';
import { Card } from '../../../components/common/Card';
import { calculateEvVsGas } from '../../../domain/calculators/evVsGas';
import { CALCULATOR_LIMITS } from '../../../domain/calculators/limits';
import { roundTo } from '../../../utils/formatNumber';
import {
  createAnnualDistanceField,
  createEfficiencyField,
  createElecPriceField,
  createGasFields,
  createNumberField,
  createPublicPriceField,
} from './fields';

function createRows(settings) {
  const [gasPriceField, gasEfficiencyField] = createGasFields(settings);
  return [
    [createAnnualDistanceField(settings)],
    [createEfficiencyField(settings, { heading: 'The EV' })],
    [createElecPriceField(settings)],
    [
      createNumberField({
        name: 'publicSharePct',
        label: 'Share of public charging',
        limit: CALCULATOR_LIMITS.percent,
        unit: '%',
        isOptional: true,
        hint: 'The part of your energy bought away from home.',
      }),
    ],
    [
      createPublicPriceField(settings, {
        isShown: inputs => inputs.publicSharePct.trim() !== '',
      }),
    ],
    [{ ...gasPriceField, heading: 'The gas car' }],
    [gasEfficiencyField],
  ];
}

function isGasCheaper(result) {
  return roundTo(result.yearlySaving, 2) < 0;
}

function getHeadline({ result, format }) {
  return {
    label: isGasCheaper(result)
      ? 'Extra cost each year'
      : 'Each year the EV saves',
    value: format.money(Math.abs(result.yearlySaving)),
  };
}

function Highlights({ result, format }) {
  const createBar = (label, amount, color) => ({
    label,
    amount,
    color,
    text: format.wholeMoney(amount),
  });
  return (
    <>
      <ComparisonBars
        bars={[
          createBar('Electricity', result.evYearlyCost, 'action'),
          createBar('Gas', result.gasYearlyCost, 'headerSeries'),
        ]}
      />
      {isGasCheaper(result) && (
        <ResultNote tone="warning">
          The EV costs {format.money(-result.yearlySaving)} a year more than
          gas.
        </ResultNote>
      )}
    </>
  );
}

function Overview({ values, result, format }) {
  const yearlyCosts = [result.evYearlyCost, result.gasYearlyCost];
  return (
    <Card>
      <CostTable
        columns={['EV', 'Gas']}
        rows={[
          { label: 'Per year', cells: yearlyCosts.map(format.money) },
          {
            label: 'Per month',
            cells: yearlyCosts.map(cost => format.money(cost / 12)),
          },
          {
            label: `Per ${values.distanceUnit}`,
            cells: [result.evCostPerDistance, result.gasCostPerDistance].map(
              format.unitPrice,
            ),
          },
        ]}
      />
    </Card>
  );
}

function listSteps({ values, result, format }) {
  const { publicSharePct } = values;
  const distance = format.distance(values.annualDistance);
  const averagePrice = format.elecPrice(result.averagePrice);
  const gasOperator = values.volumeUnit === 'gal' ? '÷' : '×';
  return [
    publicSharePct > 0 && {
      label: 'Average electricity price',
      formula: `${100 - publicSharePct}% × ${format.elecPrice(values.elecPrice)} + ${publicSharePct}% × ${format.elecPrice(values.publicPrice)} = ${averagePrice}`,
    },
    {
      label: 'Gas for a year',
      formula: `${distance} ${gasOperator} ${format.gasEfficiency(values.gasEfficiency)} × ${format.gasPrice(values.gasPrice)} = ${format.money(result.gasYearlyCost)}`,
    },
    {
      label: 'Electricity for a year',
      formula: `${distance} ÷ ${format.efficiency(values.efficiency)} × ${averagePrice} = ${format.money(result.evYearlyCost)}`,
    },
    {
      label: 'Saving',
      formula: `${format.money(result.gasYearlyCost)} − ${format.money(result.evYearlyCost)} = ${format.money(result.yearlySaving)}`,
    },
    {
      label: 'The electricity price at which both cost the same',
      formula: format.elecPrice(result.breakEvenPrice),
    },
  ].filter(Boolean);
}

export const evVsGas = {
  createRows,
  calculate: calculateEvVsGas,
  getHeadline,
  Highlights,
  Overview,
  listSteps,
  caveat: 'Charging loss is not included.',
  omissions:
    'Charging loss, which adds about a tenth to the electricity cost, and everything that is not energy: the car’s price, maintenance, insurance and fees.',
};
