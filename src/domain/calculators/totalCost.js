import { roundTo } from '../../utils/formatNumber';
import { getGasCostPerDistance } from '../units';
import { MAX_YEAR_COUNT } from './limits';
import { roundCountUp } from './tolerance';

/**
 * Leaves out charging loss. A blank optional amount counts as 0. `gas` and `comparison` are null
 * without a `gasCarPrice`.
 */
export function calculateTotalCost(values) {
  const { annualDistance, yearCount, gasCarPrice = null } = values;
  const ev = calculateCarCost(yearCount, {
    netPrice: values.purchasePrice - (values.incentive ?? 0),
    energy: (annualDistance * values.elecPrice) / values.efficiency,
    maintenance: values.maintenance ?? 0,
    insurance: values.insurance ?? 0,
  });
  if (gasCarPrice === null) {
    return { ev, gas: null, comparison: null };
  }
  const gas = calculateCarCost(yearCount, {
    netPrice: gasCarPrice,
    energy: annualDistance * getGasCostPerDistance(values),
    maintenance: values.gasMaintenance ?? 0,
    insurance: values.gasInsurance ?? 0,
  });
  return { ev, gas, comparison: compareCars(ev, gas) };
}

export function getCumulativeCost({ netPrice, yearlyCost }, yearCount) {
  return netPrice + yearlyCost * yearCount;
}

/** The `energy`, `maintenance` and `insurance` parameters are yearly; those returned are totals. */
function calculateCarCost(
  yearCount,
  { netPrice, energy, maintenance, insurance },
) {
  const yearlyCost = energy + maintenance + insurance;
  return {
    netPrice,
    yearlyCost,
    energy: energy * yearCount,
    maintenance: maintenance * yearCount,
    insurance: insurance * yearCount,
    total: getCumulativeCost({ netPrice, yearlyCost }, yearCount),
  };
}

/**
 * `initiallyCheaper` is 'ev', 'gas', or null when the costs are equal in every year. `breakEvenYear`
 * is the year in which the other car's cumulative cost reaches it, or null after MAX_YEAR_COUNT.
 */
function compareCars(ev, gas) {
  const extraPrice = roundTo(ev.netPrice - gas.netPrice, 2);
  const yearlySaving = roundTo(gas.yearlyCost - ev.yearlyCost, 6);
  if (extraPrice === 0 && yearlySaving === 0) {
    return { initiallyCheaper: null, breakEvenYear: null };
  }
  const isEvCheaper = extraPrice === 0 ? yearlySaving > 0 : extraPrice < 0;
  const crossingYear =
    extraPrice * yearlySaving > 0
      ? Math.max(roundCountUp(extraPrice / yearlySaving), 1)
      : Infinity;
  return {
    initiallyCheaper: isEvCheaper ? 'ev' : 'gas',
    breakEvenYear: crossingYear <= MAX_YEAR_COUNT ? crossingYear : null,
  };
}
