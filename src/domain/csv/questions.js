/**
 * Returns a question about something that the file leaves open. `id` is the option of
 * parseChargeSessionCsv that answers it, and `choices` is `{ value, label }[]`. `answer` is
 * undefined until that option is the value of one of the choices.
 */
export function createQuestion({ id, title, message, choices }, options) {
  const answer = choices.find(({ value }) => value === options[id])?.value;
  return { id, title, message, choices, answer };
}
