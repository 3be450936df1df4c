import { formatInputNumber } from '../../utils/formatNumber';

/** Returns the input value of each field of `schema`: text for numbers, and '' for a missing value. */
export function toInputValues(schema, values) {
  return Object.fromEntries(
    Object.entries(schema.fields).map(([name, fieldSchema]) => {
      const value = values[name] ?? null;
      return fieldSchema.type === 'number'
        ? [name, formatInputNumber(value, fieldSchema.meta().maxFractionDigits)]
        : [name, value ?? ''];
    }),
  );
}

/**
 * Returns the entries of `parsedValues` whose input differs from its initial input. Inputs show
 * rounded numbers, so saving an untouched one would lose the precision of the stored value.
 */
export function pickChangedValues(
  parsedValues,
  inputValues,
  initialInputValues,
) {
  return Object.fromEntries(
    Object.entries(parsedValues).filter(
      ([name]) => inputValues[name] !== initialInputValues[name],
    ),
  );
}

/** Returns the value of `text` for the field `name` of `schema`, or null when it is blank or invalid. */
export function parseInputValue(schema, name, text) {
  const fieldSchema = schema.fields[name];
  return fieldSchema.isValidSync(text) ? fieldSchema.cast(text) : null;
}
