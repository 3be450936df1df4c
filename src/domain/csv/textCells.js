import { limitText } from '../transfer/limitText';
import { unescapeFormula } from './formulaEscape';

/** In order of precedence: "Level 1 AC" is L1, "CCS Type 2" is DCFC, and "Fast (7 kW)" is L2. */
const TYPE_PATTERNS = [
  ['L1', /\b(l|level) ?1\b|schuko|steckdose|granny|trickle|3.pin|\b120 ?v/i],
  ['L2', /\b(l|level) ?2\b|\bac\b/i],
  [
    'DCFC',
    /\b(dc|dcfc|hpc|ccs\d?|(l|level) ?3)\b|supercharg|chademo|combo|gleichstrom/i,
  ],
  ['L2', /(^|[^\d.,])([3-9]|1\d|2[0-2])([.,]\d+)? ?kw\b/i],
  ['DCFC', /fast|rapid|schnell/i],
  ['L2', /\btype? ?[12]\b|j1772|wallbox|wechselstrom|destination/i],
];

const COMBUSTION_FUEL =
  /petrol|gas|diesel|benzin|unleaded|regular|premium|\bsuper\b|\be(5|10|85)\b|lpg|cng/i;

/** Spritmonitor writes the fuel as a number, and these two are electricity. */
const ELECTRIC_FUEL_CODES = ['19', '24'];

/** Returns a key of CHARGE_TYPES, or null. */
export function parseChargeType(cell) {
  // "Fast" alone is AC in the UK and DC elsewhere.
  if (cell.toLowerCase() === 'fast') {
    return null;
  }
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(cell))?.[0] ?? null;
}

/** Returns the text to store, or null for a blank cell. */
export function parseTextCell(cell, maxLength) {
  return cell === '' ? null : limitText(unescapeFormula(cell), maxLength);
}

export function isCombustionFuel(cell, normalizedHeader) {
  return normalizedHeader === 'kraftstoff' && /^\d+$/.test(cell)
    ? !ELECTRIC_FUEL_CODES.includes(cell)
    : COMBUSTION_FUEL.test(cell);
}
