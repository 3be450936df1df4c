import { getGasCostPerDistance } from '../units';

/** Leaves out charging loss. `publicPrice` is read only when `publicSharePct` is above 0. */
export function calculateEvVsGas(values) {
  const { annualDistance, efficiency, elecPrice, publicSharePct } = values;
  const averagePrice =
    publicSharePct > 0
      ? elecPrice + ((values.publicPrice - elecPrice) * publicSharePct) / 100
      : elecPrice;
  const evCostPerDistance = averagePrice / efficiency;
  const gasCostPerDistance = getGasCostPerDistance(values);
  return {
    averagePrice,
    evCostPerDistance,
    gasCostPerDistance,
    evYearlyCost: annualDistance * evCostPerDistance,
    gasYearlyCost: annualDistance * gasCostPerDistance,
    yearlySaving: annualDistance * (gasCostPerDistance - evCostPerDistance),
    breakEvenPrice: gasCostPerDistance * efficiency,
  };
}
