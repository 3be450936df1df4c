import { formatMoney, roundTo } from '../utils/formatNumber';

/** Returns `{ text, isNegative }`, such as "$18.98 saved" or "$5.81 more than gas". */
export function describeSavings(savings, currency, savedWords = 'saved') {
  const isNegative = roundTo(savings, 2) < 0;
  const amount = formatMoney(Math.abs(savings), currency);
  return {
    isNegative,
    text: `${amount} ${isNegative ? 'more than gas' : savedWords}`,
  };
}
