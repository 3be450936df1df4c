/** The spellings of each currency, in lower case, by the label that the app shows for it. */
const SPELLINGS = {
  '€': ['eur', 'euro', 'euros'],
  '£': ['gbp'],
  CHF: ['fr', 'sfr'],
  USD: ['us$', '$usd'],
  CAD: ['ca$', 'c$', '$cad'],
  AUD: ['au$', 'a$', '$aud'],
  NZD: ['nz$'],
  zł: ['pln'],
  Kč: ['czk'],
  Ft: ['huf'],
  '₹': ['inr'],
  '₩': ['krw'],
  '₪': ['ils'],
  '₺': ['try'],
  R$: ['brl'],
};

/** The currencies that share a symbol. */
const CODES_BY_SYMBOL = {
  $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD', 'TWD'],
  kr: ['SEK', 'NOK', 'DKK', 'ISK'],
  '¥': ['JPY', 'CNY'],
};

const OTHER_CODES = ['RON', 'BGN', 'ZAR', 'AED', 'THB', 'MYR', 'UAH'];

const LABEL_BY_SPELLING = new Map([
  ...[...Object.entries(CODES_BY_SYMBOL).flat(2), ...OTHER_CODES]
    .concat(Object.keys(SPELLINGS))
    .map(label => [label.toLowerCase(), label]),
  ...Object.entries(SPELLINGS).flatMap(([label, spellings]) =>
    spellings.map(spelling => [spelling, label]),
  ),
]);

const MINOR_UNIT = /^(?:p|pence|c|ct|cents?|¢|rp\.?|rappen|øre|öre|oere)$/;

/** Returns the label of a known currency sign, code or name, or undefined. */
export function findCurrency(text) {
  return LABEL_BY_SPELLING.get(text.toLowerCase().replace('.', ''));
}

/** Whether lower-case `text` names a hundredth of a currency, such as "ct" or "p". */
export function isMinorUnit(text) {
  return MINOR_UNIT.test(text);
}

export function isSharedSymbol(label) {
  return Object.keys(CODES_BY_SYMBOL).includes(label);
}

/** "$" matches both "USD" and "CAD", which do not match each other. */
export function isSameCurrency(first, second) {
  const hasSymbol = (code, symbol) =>
    isSharedSymbol(symbol) && CODES_BY_SYMBOL[symbol].includes(code);
  return (
    first === second || hasSymbol(first, second) || hasSymbol(second, first)
  );
}
