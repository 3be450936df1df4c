import { batteryDegradation } from './batteryDegradation';
import { chargeLimit } from './chargeLimit';
import { chargingCost } from './chargingCost';
import { chargingTime } from './chargingTime';
import { evVsGas } from './evVsGas';
import { level2Payback } from './level2Payback';
import { realRange } from './realRange';
import { roadTrip } from './roadTrip';
import { totalCost } from './totalCost';

/**
 * The module of each calculator in content/calculators.json. An `estimate` is
 * `{ values, result, format }`, and is the props of each component. A module has:
 * - `createRows(settings)`: the form, as rows of fields
 * - `calculate(values)`: the formula, which returns the `result`
 * - `getHeadline(estimate)`: the main figure, as `{ label, value }`
 * - `Highlights`: the rest of the result card
 * - `Overview`, optional: content of constant height above the form
 * - `Details`, optional: content below the form
 * - `listSteps(estimate)` and `omissions`: the "How this is worked out" panel
 * - `caveat`: the second sentence of the disclaimer
 */
export const CALCULATOR_BY_ID = {
  'charging-cost': chargingCost,
  'charging-time': chargingTime,
  'charge-limit': chargeLimit,
  'real-range': realRange,
  'road-trip': roadTrip,
  'ev-vs-gas': evVsGas,
  'total-cost': totalCost,
  'level-2-payback': level2Payback,
  'battery-degradation': batteryDegradation,
};
