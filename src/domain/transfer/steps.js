/**
 * Long computations are generators that yield their progress, from 0 to 1, between batches of work.
 * A screen runs them in time slices, and runToCompletion runs them synchronously.
 */

const BATCH_SIZE = 250;

export function runToCompletion(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Calls `visitBatch(batch, startIndex)` for consecutive parts of `items`. */
export function* visitBatches(items, visitBatch) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield start / items.length;
    visitBatch(items.slice(start, start + BATCH_SIZE), start);
  }
}

export function visitItems(items, visitItem) {
  return visitBatches(items, batch => batch.forEach(visitItem));
}

export function* mapItems(items, transform) {
  const results = [];
  yield* visitItems(items, item => results.push(transform(item)));
  return results;
}

/** Runs `steps` as the part of a longer computation from progress `start` to `end`. */
export function* scaleProgress(start, end, steps) {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}
