/** yup schemas that turn the text of one input into its stored value. */
import { number, string } from 'yup';
import { EARLIEST_LOG_DATE } from '../../config/limits';
import { formatTrimmedNumber } from '../../utils/formatNumber';
import { parseDecimal } from '../../utils/parseDecimal';

/**
 * @param limit An entry of NUMBER_LIMITS. Without `min` the value must be above 0, and with
 *   `maxFractionDigits` 0 it must be an integer.
 * @param isOptional Whether blank text is accepted, as null.
 */
export function createNumberSchema(
  { min, max, maxFractionDigits },
  { isOptional = false } = {},
) {
  const formatBound = bound =>
    bound < 10_000 ? String(bound) : formatTrimmedNumber(bound);
  const rangeMessage = `Enter ${formatBound(min ?? 0)} to ${formatBound(max)}`;

  let schema = number()
    .transform((value, input) =>
      typeof input === 'string' ? parseText(input, maxFractionDigits) : value,
    )
    .typeError('Use digits only, such as 18 or 18.4')
    .meta({ maxFractionDigits });
  schema =
    min === undefined
      ? schema
          .moreThan(0, 'Enter a number above 0')
          .max(max, `Enter ${formatBound(max)} or less`)
      : schema.min(min, rangeMessage).max(max, rangeMessage);
  if (maxFractionDigits === 0) {
    schema = schema.integer('Enter a whole number');
  }
  return isOptional ? schema.nullable() : schema.required('Enter a number');
}

function parseText(text, maxFractionDigits) {
  return text.trim() === ''
    ? null
    : (parseDecimal(text, { maxFractionDigits }) ?? NaN);
}

/** Without `requiredMessage`, blank text is accepted, as null. */
export function createTextSchema(maxLength, requiredMessage) {
  const schema = string()
    .transform(text => text?.trim() || null)
    .max(maxLength, `Use ${maxLength} characters or fewer`);
  return requiredMessage ? schema.required(requiredMessage) : schema.nullable();
}

/** Accepts a local date up to the `today` of the validation context. */
export function createDateSchema() {
  return string()
    .required('Choose a date')
    .test(
      'is-not-future',
      'The date cannot be in the future',
      (date, { options }) => date <= options.context.today,
    )
    .test(
      'is-recent',
      `Choose a date from ${EARLIEST_LOG_DATE.slice(0, 4)} on`,
      date => date >= EARLIEST_LOG_DATE,
    );
}

/** Adds the rule that the value exceeds the sibling field `startFieldName` when both are numbers. */
export function requireAbove(schema, startFieldName, message) {
  return schema.test('is-above-start', message, (value, { parent }) => {
    const startValue = parent?.[startFieldName];
    return (
      !Number.isFinite(value) ||
      !Number.isFinite(startValue) ||
      value > startValue
    );
  });
}
