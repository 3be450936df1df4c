/** Short enough for a tap or a scroll to feel immediate. */
const SLICE_DURATION_MS = 30;

/**
 * Runs `steps` from domain/transfer/steps.js, and returns to the event loop after each time slice.
 * Rejects when `signal` is aborted, which the caller detects by checking the signal.
 */
export async function runInSlices(steps, { signal, onProgress }) {
  let sliceEndTime = Date.now() + SLICE_DURATION_MS;
  while (!signal.aborted) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    if (Date.now() >= sliceEndTime) {
      onProgress(step.value);
      await waitForEventLoop();
      sliceEndTime = Date.now() + SLICE_DURATION_MS;
    }
  }
  throw new Error('The signal of runInSlices was aborted');
}

export function waitForEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
