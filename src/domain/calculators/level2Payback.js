/** `monthCount` is null when the monthly saving is 0 or less. */
export function calculateLevel2Payback({
  installCost,
  monthlyKwh,
  publicPrice,
  elecPrice,
}) {
  const monthlySaving = monthlyKwh * (publicPrice - elecPrice);
  return {
    publicMonthlyCost: monthlyKwh * publicPrice,
    homeMonthlyCost: monthlyKwh * elecPrice,
    monthlySaving,
    monthCount: monthlySaving > 0 ? installCost / monthlySaving : null,
  };
}
