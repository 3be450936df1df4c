/**
 * Turns the inputs of a calculator into the values of its formula.
 *
 * A field is `{ name, schema, source?, defaultValue?, isShown? }`. `source` is 'vehicle' or
 * 'settings', the record whose property `name` prefills the field. `isShown(inputs)` makes the
 * field conditional.
 */
import { ValidationError, object } from 'yup';
import { toInputValues } from '../schemas/formValues';

const VALIDATION_OPTIONS = {
  strict: true,
  abortEarly: false,
  disableStackTrace: true,
};

export function createFormSchema(fields) {
  return object(
    Object.fromEntries(fields.map(field => [field.name, field.schema])),
  );
}

export function isFieldShown(field, inputs) {
  return field.isShown?.(inputs) ?? true;
}

/**
 * @param sources `{ vehicle, settings }`; `vehicle` may be undefined.
 * @returns `{ inputs, storedValues }`: the initial input of each field, and the unrounded value of
 *   each field that its source supplied.
 */
export function createPrefill({ fields, schema }, sources) {
  const defaultValues = {};
  const storedValues = {};
  for (const { name, source, defaultValue } of fields) {
    const storedValue = sources[source]?.[name] ?? null;
    defaultValues[name] = defaultValue;
    if (storedValue !== null) {
      storedValues[name] = storedValue;
    }
  }
  return {
    inputs: toInputValues(schema, { ...defaultValues, ...storedValues }),
    storedValues,
  };
}

export function hasStoredValue(prefill, name, input) {
  return name in prefill.storedValues && input === prefill.inputs[name];
}

/**
 * @returns `{ values, problems }`. `problems` has a `{ field, message, isBlank }` for each shown
 *   field that is invalid, in form order. `values` is usable only when `problems` is empty.
 */
export function parseInputs({ fields, schema, prefill }, inputs) {
  const castValues = schema.cast(inputs, { assert: false });
  const errors = listErrors(schema, castValues);
  const values = {};
  const problems = [];

  for (const field of fields.filter(each => isFieldShown(each, inputs))) {
    const { name } = field;
    const error = errors.find(({ path }) => path === name);
    if (error) {
      const isBlank = castValues[name] === null;
      problems.push({ field, message: error.message, isBlank });
    }
    values[name] = hasStoredValue(prefill, name, inputs[name])
      ? prefill.storedValues[name]
      : castValues[name];
  }
  return { values, problems };
}

function listErrors(schema, castValues) {
  try {
    schema.validateSync(castValues, VALIDATION_OPTIONS);
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return error.inner;
  }
}
