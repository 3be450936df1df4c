import { FigureRow } from '../../../components/common/FigureRow';
import { DEFAULT_CHARGING_EFFICIENCY } from '../../../config/defaults';
import { calculateChargingCost } from '../../../domain/calculators/chargingCost';
import { CALCULATOR_LIMITS } from '../../../domain/calculators/limits';
import { ChargeLevelBar, createBatteryEnergyStep } from './chargeLevels';
import {
  createBatteryField,
  createChargeLevelFields,
  createEfficiencyField,
  createElecPriceField,
  createNumberField,
} from './fields';

function createRows(settings) {
  return [
    [createBatteryField()],
    createChargeLevelFields(),
    [createElecPriceField(settings)],
    [
      createNumberField({
        name: 'chargingEfficiencyPct',
        label: 'Charging efficiency',
        limit: CALCULATOR_LIMITS.chargingEfficiencyPct,
        unit: '%',
        defaultValue: DEFAULT_CHARGING_EFFICIENCY * 100,
      }),
    ],
    [
      createEfficiencyField(settings, {
        label: 'Driving efficiency',
        isOptional: true,
      }),
    ],
  ];
}

function getHeadline({ result, format }) {
  return { label: 'This charge costs about', value: format.money(result.cost) };
}

function Highlights(estimate) {
  const { values, result, format } = estimate;
  const figures = [
    { value: format.energy(result.batteryEnergyKwh), label: 'into battery' },
    { value: format.energy(result.wallEnergyKwh), label: 'from the wall' },
  ];
  if (result.rangeAdded !== null) {
    figures.push(
      { value: format.distance(result.rangeAdded), label: 'range added' },
      {
        value: format.unitPrice(result.costPerDistance),
        label: `per ${values.distanceUnit}`,
      },
    );
  }
  return (
    <>
      <ChargeLevelBar {...estimate} />
      <FigureRow isOnHeader figures={figures} />
    </>
  );
}

function listSteps(estimate) {
  const { values, result, format } = estimate;
  const batteryEnergy = format.energy(result.batteryEnergyKwh);
  const wallEnergy = format.energy(result.wallEnergyKwh);
  const steps = [
    createBatteryEnergyStep(estimate),
    {
      label: 'Energy from the wall',
      formula: `${batteryEnergy} ÷ ${format.percent(values.chargingEfficiencyPct, 1)} = ${wallEnergy}`,
    },
    {
      label: 'Cost',
      formula: `${wallEnergy} × ${format.elecPrice(values.elecPrice)} = ${format.money(result.cost)}`,
    },
  ];
  if (result.rangeAdded !== null) {
    steps.push({
      label: 'Range added',
      formula: `${batteryEnergy} × ${format.efficiency(values.efficiency)} = ${format.distance(result.rangeAdded)}`,
    });
  }
  return steps;
}

export const chargingCost = {
  createRows,
  calculate: calculateChargingCost,
  getHeadline,
  Highlights,
  listSteps,
  caveat: 'Check your rate and manual.',
  omissions:
    'Session, parking and idle fees, the fixed charges on your bill, and the energy that warms or cools the battery in extreme weather.',
};
