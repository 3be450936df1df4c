/** Rounds half away from zero. toPrecision removes binary error, so that 1.005 rounds to 1.01. */
export function roundTo(value, fractionDigits) {
  const scale = 10 ** fractionDigits;
  const magnitude =
    Math.round(Number((Math.abs(value) * scale).toPrecision(15))) / scale;
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}

/** Formats with thousands separators and exactly `fractionDigits` fraction digits: "1,234.50". */
export function formatNumber(value, fractionDigits = 0) {
  const [integerPart, fractionPart] = roundTo(value, fractionDigits)
    .toFixed(fractionDigits)
    .split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

/** Formats like formatNumber, without trailing fraction zeros: "50", "42.5". */
export function formatTrimmedNumber(value, maxFractionDigits = 1) {
  const text = formatNumber(value, maxFractionDigits);
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

/** Formats a number as the text of an input, without grouping. null gives an empty string. */
export function formatInputNumber(value, maxFractionDigits) {
  return value === null ? '' : String(roundTo(value, maxFractionDigits));
}

/** Formats an amount: "$7.50", "-$3.00", "CHF 7.50". */
export function formatMoney(amount, currency, fractionDigits = 2) {
  const sign = roundTo(amount, fractionDigits) < 0 ? '-' : '';
  const separator =
    currency.length > 1 && !currency.endsWith('$') ? '\u00A0' : '';
  return `${sign}${currency}${separator}${formatNumber(Math.abs(amount), fractionDigits)}`;
}

/** Formats a count with its noun: "1 session", "3 sessions". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatKwh(kwh) {
  return `${formatTrimmedNumber(kwh)} kWh`;
}

/** Formats a price per unit with a third fraction digit when that is not zero: "$0.18", "$0.224". */
export function formatUnitPrice(price, currency) {
  return formatMoney(price, currency, 3).replace(/0$/, '');
}

/** Formats a fraction as a whole percentage: 0.48 gives "48%". */
export function formatPercent(fraction) {
  return `${formatNumber(fraction * 100)}%`;
}
