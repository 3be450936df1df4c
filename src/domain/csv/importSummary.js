export function createEmptySummary() {
  return {
    kwh: 0,
    knownCost: 0,
    firstDate: null,
    lastDate: null,
    unpricedCount: 0,
    unpricedKwh: 0,
    untypedCount: 0,
    maxKwh: 0,
    maxOdometer: 0,
    duplicateCount: 0,
    mergedFeeCount: 0,
  };
}

export function addToSummary(summary, { date, kwh, cost, type, odometer }) {
  summary.kwh += kwh;
  summary.maxKwh = Math.max(summary.maxKwh, kwh);
  summary.maxOdometer = Math.max(summary.maxOdometer, odometer ?? 0);
  if (summary.firstDate === null || date < summary.firstDate) {
    summary.firstDate = date;
  }
  if (summary.lastDate === null || date > summary.lastDate) {
    summary.lastDate = date;
  }
  if (cost === null) {
    summary.unpricedCount += 1;
    summary.unpricedKwh += kwh;
  } else {
    summary.knownCost += cost;
  }
  if (type === null) {
    summary.untypedCount += 1;
  }
}
