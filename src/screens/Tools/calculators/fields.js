/**
 * The fields that several calculators share. Besides the properties in domain/calculators/inputs.js,
 * a field has:
 * - `label`, `hint`, and a `heading` that starts a section
 * - `emptyHint`, which replaces `hint` when nothing prefills the field
 * - `describeInput(input)`, which returns text to show before the hint
 * - `dependentFields`, the names of the fields whose rules read this one
 * - `Input` and `inputProps`, the form component and its other props
 */
import { NumberField } from '../../../components/forms/NumberField';
import {
  CALCULATOR_LIMITS,
  MAX_YEAR_COUNT,
} from '../../../domain/calculators/limits';
import {
  createNumberSchema,
  requireAbove,
} from '../../../domain/schemas/fields';
import { formatConsumption, getUnitLabels } from '../../../domain/units';
import { parseDecimal } from '../../../utils/parseDecimal';

const DEFAULT_PUBLIC_PRICE = 0.5;

/**
 * @param limit An entry of CALCULATOR_LIMITS.
 * @param presets Numbers that are offered as chips.
 * @param refineSchema Adds rules to the schema that `limit` gives.
 */
export function createNumberField({
  limit,
  unit,
  isOptional = false,
  presets = [],
  refineSchema = schema => schema,
  ...field
}) {
  return {
    ...field,
    schema: refineSchema(createNumberSchema(limit, { isOptional })),
    Input: NumberField,
    inputProps: {
      unit,
      isOptional,
      dependentFields: field.dependentFields,
      isInteger: limit.maxFractionDigits === 0,
      isSigned: limit.min < 0,
      suggestions: presets.map(preset => ({
        value: String(preset),
        label: `${preset} ${unit}`,
      })),
    },
  };
}

export function createBatteryField(overrides) {
  return createNumberField({
    name: 'usableBatteryKwh',
    label: 'Usable battery',
    limit: CALCULATOR_LIMITS.batteryKwh,
    unit: 'kWh',
    source: 'vehicle',
    emptyHint: 'Most EVs hold 50 to 100 kWh.',
    ...overrides,
  });
}

export function createEfficiencyField(settings, overrides) {
  const { distanceUnit } = settings;
  const unit = getUnitLabels(settings).efficiency;
  return createNumberField({
    name: 'efficiency',
    label: 'Efficiency',
    limit: CALCULATOR_LIMITS.efficiency,
    unit,
    source: 'vehicle',
    emptyHint: `Most EVs do ${distanceUnit === 'mi' ? '3 to 4' : '5 to 7'} ${unit}.`,
    describeInput(text) {
      const efficiency = parseDecimal(text);
      return efficiency >= CALCULATOR_LIMITS.efficiency.min
        ? formatConsumption(efficiency, distanceUnit)
        : null;
    },
    ...overrides,
  });
}

export function createChargeLevelFields() {
  const level = { limit: CALCULATOR_LIMITS.percent, unit: '%' };
  return [
    createNumberField({
      ...level,
      name: 'startPct',
      label: 'Start',
      defaultValue: 20,
      dependentFields: ['endPct'],
    }),
    createNumberField({
      ...level,
      name: 'endPct',
      label: 'Target',
      defaultValue: 80,
      refineSchema: schema =>
        requireAbove(schema, 'startPct', 'Enter more than the start'),
    }),
  ];
}

export function createElecPriceField(settings, overrides) {
  return createNumberField({
    name: 'elecPrice',
    label: 'Electricity price',
    limit: CALCULATOR_LIMITS.elecPrice,
    unit: getUnitLabels(settings).elecPrice,
    source: 'settings',
    ...overrides,
  });
}

export function createRatedRangeField({ distanceUnit }) {
  return createNumberField({
    name: 'ratedRange',
    label: 'Rated range',
    limit: CALCULATOR_LIMITS.range,
    unit: distanceUnit,
    isOptional: true,
    source: 'vehicle',
    emptyHint: 'The official figure for a full battery.',
  });
}

export function createDcPowerFields(overrides) {
  const power = { limit: CALCULATOR_LIMITS.powerKw, unit: 'kW', ...overrides };
  return {
    chargerField: createNumberField({
      ...power,
      name: 'dcChargerKw',
      label: 'Charger power',
      defaultValue: 150,
      presets: [50, 150, 250, 350],
    }),
    carField: createNumberField({
      ...power,
      name: 'maxDcKw',
      label: 'Car’s DC limit',
      source: 'vehicle',
      emptyHint: 'Its peak fast-charging power, often 50 to 250 kW.',
    }),
  };
}

export function createPublicPriceField(settings, overrides) {
  return createElecPriceField(settings, {
    name: 'publicPrice',
    label: 'Public price',
    source: undefined,
    defaultValue: DEFAULT_PUBLIC_PRICE,
    hint: 'The network’s app shows its price.',
    ...overrides,
  });
}

export function createGasFields(settings, overrides) {
  const units = getUnitLabels(settings);
  return [
    ['gasPrice', 'Gas price'],
    ['gasEfficiency', 'Gas car efficiency'],
  ].map(([name, label]) =>
    createNumberField({
      name,
      label,
      limit: CALCULATOR_LIMITS[name],
      unit: units[name],
      source: 'settings',
      ...overrides,
    }),
  );
}

/** `defaultByUnit` has a round default value for 'mi' and for 'km'. */
export function createDistanceField(
  { distanceUnit },
  { defaultByUnit, ...field },
) {
  return createNumberField({
    limit: CALCULATOR_LIMITS.distance,
    unit: distanceUnit,
    defaultValue: defaultByUnit[distanceUnit],
    ...field,
  });
}

export function createAnnualDistanceField(settings) {
  return createDistanceField(settings, {
    name: 'annualDistance',
    label: 'Distance a year',
    defaultByUnit: { mi: 12_000, km: 15_000 },
  });
}

export function createYearCountField(defaultValue) {
  return createNumberField({
    name: 'yearCount',
    label: 'Years',
    limit: CALCULATOR_LIMITS.yearCount,
    unit: `1 to ${MAX_YEAR_COUNT}`,
    defaultValue,
  });
}
