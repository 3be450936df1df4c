/** Reads what a header says about its column. The other functions take a normalized header. */
import { findCurrency, isMinorUnit } from './currencies';

const TRANSLITERATIONS = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** Returns lower-case words with single spaces: "ChargeEnergy_kWh" becomes "charge energy kwh". */
export function normalizeHeader(header) {
  return header
    .normalize('NFC')
    .replace(
      /kw[ /]?h|(?<![a-z])k[ _-]wh|kilowatt.?(?:hours?|stunden?)/gi,
      ' kwh ',
    )
    .replace(/watt.?(?:hours?|stunden?)/gi, ' wh ')
    .replace(/M ?Wh/g, ' mwh ')
    .replace(/SoC/g, ' soc ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[äöüß]/g, letter => TRANSLITERATIONS[letter])
    .replace(/[\s_()[\]:,*-]+/g, ' ')
    .replace(/ ?\/ ?/g, '/')
    .trim();
}

/** Returns 'kwh', 'wh', 'mwh', 'l' for any unit of volume, or undefined. */
export function findQuantityUnit(header) {
  return (
    /\b[km]?wh\b/.exec(header)?.[0] ??
    (/lit(re|er)|gallon|\b(l|ltr|gal)\b/.test(header) ? 'l' : undefined)
  );
}

export function findDistanceUnit(header) {
  if (/\bkm|kilomet/.test(header)) {
    return 'km';
  }
  return /\b(mi|miles?|meilen)\b/.test(header) ? 'mi' : undefined;
}

/** Returns `{ currency, isMinor }`, where `isMinor` means that amounts are in cents or pence. */
export function findMoneyUnit(header) {
  const words = header.split(/[ /]/);
  return {
    currency:
      words.map(findCurrency).find(Boolean) ??
      findCurrency(/[€£$¥]/.exec(header)?.[0] ?? ''),
    isMinor: words.some(isMinorUnit),
  };
}

/** Returns the order that a header such as "Date (DD/MM/YYYY)" states, or undefined. */
export function findDateOrder(header) {
  if (/\b(yy|jj)[ ./]mm/.test(header)) {
    return 'ymd';
  }
  if (/\b(dd|tt)[ ./]mm/.test(header)) {
    return 'dmy';
  }
  return /\bmm[ ./](dd|tt)[ ./]yy/.test(header) ? 'mdy' : undefined;
}
