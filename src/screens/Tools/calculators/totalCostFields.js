import { CALCULATOR_LIMITS } from '../../../domain/calculators/limits';
import {
  createAnnualDistanceField,
  createEfficiencyField,
  createElecPriceField,
  createGasFields,
  createNumberField,
  createYearCountField,
} from './fields';

const hasGasCar = inputs => inputs.gasCarPrice.trim() !== '';

function limitToPrice(schema) {
  return schema.test(
    'is-within-price',
    'Enter no more than the price',
    (incentive, { parent }) =>
      parent.purchasePrice === null || !(incentive > parent.purchasePrice),
  );
}

export function createTotalCostRows(settings) {
  const { currency } = settings;
  const price = { limit: CALCULATOR_LIMITS.price, unit: currency };
  const amount = {
    limit: CALCULATOR_LIMITS.cost,
    unit: currency,
    isOptional: true,
  };
  const createYearlyField = (name, label, isShown) =>
    createNumberField({
      ...amount,
      name,
      label,
      isShown,
      unit: `${currency}/year`,
    });

  return [
    [createYearCountField(5), createAnnualDistanceField(settings)],
    [
      createNumberField({
        ...price,
        heading: 'The EV',
        name: 'purchasePrice',
        label: 'Price',
        source: 'vehicle',
        emptyHint: 'What you pay for the car, before any incentive.',
        dependentFields: ['incentive'],
      }),
    ],
    [
      createNumberField({
        ...amount,
        name: 'incentive',
        label: 'Incentive',
        defaultValue: 0,
        refineSchema: limitToPrice,
      }),
    ],
    [createYearlyField('maintenance', 'Maintenance')],
    [createYearlyField('insurance', 'Insurance')],
    [createEfficiencyField(settings)],
    [createElecPriceField(settings)],
    [
      createNumberField({
        ...price,
        heading: 'Compare with a gas car',
        name: 'gasCarPrice',
        label: 'Gas car price',
        isOptional: true,
        hint: 'Enter a price to see the break-even year.',
      }),
    ],
    [createYearlyField('gasMaintenance', 'Gas car maintenance', hasGasCar)],
    [createYearlyField('gasInsurance', 'Gas car insurance', hasGasCar)],
    ...createGasFields(settings, { isShown: hasGasCar }).map(field => [field]),
  ];
}
