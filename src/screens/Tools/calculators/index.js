import { chargingCost } from './chargingCost';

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
};
