const TARGET_INTERVAL_COUNT = 3;
const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];

/** Returns at least two evenly spaced round values that enclose `values`, in ascending order. */
export function getAxisTicks(values) {
  let min = Math.min(...values);
  let max = Math.max(...values);
  if (max - min <= Math.abs(max) * 1e-9) {
    const padding = Math.abs(max) * 0.1 || 1;
    min = min === 0 ? 0 : min - padding;
    max += padding;
  }

  const roughStep = (max - min) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude *
    STEP_MULTIPLIERS.find(
      multiplier => multiplier * magnitude >= roughStep * (1 - 1e-9),
    );
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

/** Returns a linear mapping from a domain to a range. A domain of one value maps to the middle. */
export function createLinearScale(
  [domainStart, domainEnd],
  [rangeStart, rangeEnd],
) {
  return value => {
    const fraction =
      domainStart === domainEnd
        ? 0.5
        : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}
