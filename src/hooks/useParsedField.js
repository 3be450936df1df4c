import { useWatch } from 'react-hook-form';
import { parseInputValue } from '../domain/schemas/formValues';

/** Returns the parsed value of the field `name` of the enclosing form, or null while it is invalid. */
export function useParsedField(schema, name) {
  return parseInputValue(schema, name, useWatch({ name }));
}
