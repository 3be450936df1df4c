/**
 * How a column is recognized for each role. A rule has:
 *
 * - `headers`: patterns of a normalized header, from the most to the least preferred.
 * - `exclude`: a pattern of headers that never have the role.
 * - `isValidCell`: a test that at least one cell must pass, unless the column is blank.
 * - `isTellingCell`: a test that identifies the role, when no header does, if half of the cells pass.
 */
import { findCurrency } from './currencies';
import { parseDateCell, parseSerialDateCell } from './dateCells';
import { parseNumberCell } from './numberCells';
import { parseChargeType } from './textCells';

const anyOf = (...patterns) =>
  new RegExp(patterns.map(pattern => `(?:${pattern.source})`).join('|'));
const allOf = (...patterns) =>
  new RegExp(
    `^${patterns.map(({ source }) => `(?=.*(?:${source}))`).join('')}`,
  );
const without = ({ source }) => new RegExp(`^(?!.*(?:${source}))`);

const START =
  /start|begin|anfang|\b(from|von|before|vor|vorher|alt|initial|plug(ged)? in)\b/;
const END =
  /\bend|end(e|ed)?\b|stop|finish|\b(to|bis|after|nach|nachher|neu|final)\b|unplug|disconnect/;
const DATE = /date|datum|time|zeit|\b(day|tag|when|wann)\b|created/;
const ENERGY_UNIT = /\b[km]?wh\b/;
const ENERGY = /energ|lademenge|strommenge|stromverbrauch|ladestrom\b.*menge/;
const RATE =
  /(\/|\bper |\bpro |\bje )(100|[km]?wh|unit|km|mi|min|h\b)|unit ?(cost|price)|\brate\b|tari?ff?\b/;
const COST = /cost|kosten|paid|bezahlt|betrag|spen[dt]/;
const PRICE = /price|preis/;
const MONEY = anyOf(COST, PRICE, /\bfees?\b|gebuehr/);
const TOTAL = /total|gesamt|summe/;
const ANY_TOTAL = anyOf(TOTAL, /[ck]umul|running|to date|\bytd\b/);
const GROSS = /\bin[ck]l?\b|includ|gross|brutto/;
const NET = /\bex[ck]?l?\b|exclud|\bnet(to)?\b|subtotal/;
const METER = /\bmeter|z(ae|.)hler|reading|cumul|kumul|lifetime/;
const METER_READING = allOf(METER, without(/diff|delta/));
const TARIFF_PERIOD = /peak|\b(ht|nt)\b|(hoch|nieder)tarif/;
const ENERGY_PART = allOf(
  anyOf(ENERGY, ENERGY_UNIT),
  anyOf(TARIFF_PERIOD, /solar|\bpv\b|sonne|grid|netz/),
  without(anyOf(MONEY, RATE, TOTAL, /%/)),
);
const STATE_OF_CHARGE =
  /\bsoc\b|state of charge|batter|akku|ladestand|ladezustand|%/;
const NOT_STATE_OF_CHARGE = anyOf(
  ENERGY_UNIT,
  /range|reichweite|temp|solar|sonne/,
);

const isNumber = cell => parseNumberCell(cell) !== null;
const getUnit = cell => parseNumberCell(cell)?.unit ?? '';
const hasEnergyUnit = cell => /^[km]?wh$/.test(getUnit(cell));

export const isMeterReadingHeader = header => METER_READING.test(header);
export const isEnergyPartHeader = header => ENERGY_PART.test(header);
export const isEnergyUnitHeader = header => ENERGY_UNIT.test(header);
export const isTotalHeader = header => ANY_TOTAL.test(header);
export const isBarePriceHeader = header =>
  PRICE.test(header) && !TOTAL.test(header);

/** Used when no column has the energy of a session. */
export const METER_RULES = {
  energy: {
    headers: [allOf(anyOf(METER, ENERGY), ENERGY_UNIT, END)],
    isValidCell: isNumber,
  },
  meterStart: {
    headers: [allOf(anyOf(METER, ENERGY), ENERGY_UNIT, START)],
    isValidCell: isNumber,
  },
};

/** A column has one role, and the roles choose in this order. */
export const COLUMN_RULES = {
  gasCostPerKwh: { headers: [/^gas cost per kwh/], isValidCell: isNumber },
  date: {
    headers: [
      allOf(START, without(anyOf(METER, ENERGY_UNIT, /odo|km|mileage/))),
      allOf(DATE, without(anyOf(END, /invoice|rechnung|payment|updated/))),
      DATE,
    ],
    isValidCell: cell =>
      Boolean(parseDateCell(cell) ?? parseSerialDateCell(cell)),
    isTellingCell: cell => parseDateCell(cell) !== null,
  },
  energy: {
    headers: [
      allOf(anyOf(ENERGY, ENERGY_UNIT), TOTAL),
      allOf(
        anyOf(ENERGY, ENERGY_UNIT),
        without(
          anyOf(METER, /solar|\bpv\b|sonne|grid|netz|akku|batter|peak|green/),
        ),
      ),
      anyOf(ENERGY, ENERGY_UNIT),
    ],
    exclude: anyOf(
      MONEY,
      RATE,
      METER_READING,
      START,
      /\bend|stop|capacity|kapazit|\bsize|remaining|loss|verlust|co[2₂]|%|[€£$]|\b(eur|usd|gbp|chf|kw|kj|mj)\b/,
      /lit(re|er)|gallon|\b(l|gal)\b/,
    ),
    isValidCell: isNumber,
    isTellingCell: hasEnergyUnit,
  },
  unitPrice: {
    headers: [
      allOf(RATE, anyOf(MONEY, /[€£$¢]|\b(eur|usd|gbp|chf|kr|ct|cents?|p)\b/)),
      /strompreis|arbeitspreis|einzelpreis|kwh (price|preis)|^(unit |electricity )?(rate|tari?ff?)\b/,
    ],
    exclude: /referen|\bgas\b|\b(km|mi|miles?|min|minute|hour|h)\b|100/,
    isValidCell: isNumber,
  },
  cost: {
    headers: [
      allOf(anyOf(MONEY, TOTAL, /amount/), GROSS),
      allOf(anyOf(MONEY, /amount/), TOTAL, without(NET)),
      /^(total|gesamt|summe)( \S{1,3})?$/,
      allOf(COST, without(NET)),
      allOf(anyOf(MONEY, /amount|brutto/), without(NET)),
      anyOf(MONEY, allOf(TOTAL, NET)),
      /[€£$]|\b(eur|euro|usd|gbp|chf)\b/,
    ],
    exclude: anyOf(
      RATE,
      ENERGY_UNIT,
      TARIFF_PERIOD,
      /^(vat|tax|mwst|ust|steuer)|parking|\bpark|idle|blockier|standing|sav(ing|ed)|erspar|discount|rabatt|cent(er|re)|stelle|\bgas\b|petrol|benzin|referen/,
    ),
    isValidCell: cell => isNumber(cell) && !hasEnergyUnit(cell),
    isTellingCell: cell => findCurrency(getUnit(cell)) !== undefined,
  },
  type: {
    headers: [
      /type|typ\b|ladeart|stromart|^art$|level|ac\/dc|connector|stecker|\bplug\b|current|\bmode\b/,
    ],
    isValidCell: cell => parseChargeType(cell) !== null,
  },
  location: {
    headers: [
      /location|standort|ladeort|\b(ort|site|place|where|wo|geofence)\b/,
      /station|charg(e|ing) ?point|ladepunkt|ladesaeule|tankstelle|^charger( name)?$|wallbox/,
      /address|adresse|\bcity|stadt/,
      /network|provider|operator|anbieter|betreiber/,
    ],
    exclude: /\b(id|nr|no|number|type|typ)\b|nummer|serial|latitude|longitude/,
  },
  startPct: {
    headers: [allOf(STATE_OF_CHARGE, START)],
    exclude: NOT_STATE_OF_CHARGE,
    isValidCell: isNumber,
  },
  endPct: {
    headers: [allOf(STATE_OF_CHARGE, END)],
    exclude: NOT_STATE_OF_CHARGE,
    isValidCell: isNumber,
  },
  odometer: {
    headers: [/odometer|\bodo\b|mileage|kilometerstand|km ?stand|tacho/],
    exclude: /added|trip|since|diff/,
    isValidCell: isNumber,
  },
  note: {
    headers: [/\bnotes?\b|notiz|comment|kommentar|bemerkung|remark|memo/],
  },
  currency: { headers: [/currency|w(ae|.)hrung/] },
  country: { headers: [/^(country|land)( code)?$/] },
  unit: {
    headers: [
      /^((energy|quantity|fuel) ?)?(units?|uom)( of measure)?$|einheit$/,
    ],
    isValidCell: cell => /^([km]?wh|l|lit(er|re)s?|gal(lons?)?)$/i.test(cell),
  },
  fuel: {
    headers: [/^(fuel ?(type)?|kraftstoff(art)?|energy (type|source))$/],
  },
  vehicle: { headers: [/^(vehicle|car|fahrzeug|auto)( ?name)?$/, /^vin$/] },
};
