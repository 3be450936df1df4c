/**
 * The fields that several calculators share. Besides the properties in domain/calculators/inputs.js,
 * a field has:
 * - `label`, `hint`, and a `heading` that starts a section
 * - `emptyHint`, which replaces `hint` when nothing prefills the field
 * - `describeInput(input)`, which returns text to show before the hint
 * - `Input` and `inputProps`, the form component and its other props
 */
import { NumberField } from '../../../components/forms/NumberField';
import { CALCULATOR_LIMITS } from '../../../domain/calculators/limits';
import {
  createNumberSchema,
  requireAbove,
} from '../../../domain/schemas/fields';
import { formatConsumption, getUnitLabels } from '../../../domain/units';
import { parseDecimal } from '../../../utils/parseDecimal';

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
  dependentFields,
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
      dependentFields,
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
