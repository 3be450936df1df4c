import { analyzeTable } from '../../src/domain/csv/analyzeTable';
import { readCsvTable } from '../../src/domain/csv/readCsvTable';
import { runToCompletion } from '../../src/domain/transfer/steps';
import { runInSlices } from '../../src/hooks/runInSlices';

beforeEach(() => jest.useFakeTimers());

/** Each step takes 20 ms on the fake clock. */
function* createSlowSteps(visitedSteps) {
  for (const fraction of [0.25, 0.5, 0.75]) {
    jest.setSystemTime(Date.now() + 20);
    visitedSteps.push(fraction);
    yield fraction;
  }
  return 'done';
}

test('a slice ends with a progress report, and the rest runs later', async () => {
  const visitedSteps = [];
  const onProgress = jest.fn();

  const result = runInSlices(createSlowSteps(visitedSteps), {
    signal: new AbortController().signal,
    onProgress,
  });

  expect(visitedSteps).toEqual([0.25, 0.5]);
  expect(onProgress.mock.calls).toEqual([[0.5]]);
  await jest.runAllTimersAsync();
  expect(await result).toBe('done');
});

test('no step runs after the signal is aborted', async () => {
  const visitedSteps = [];
  const controller = new AbortController();
  const result = runInSlices(createSlowSteps(visitedSteps), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await Promise.all([
    expect(result).rejects.toThrow('aborted'),
    jest.runAllTimersAsync(),
  ]);

  expect(visitedSteps).toEqual([0.25, 0.5]);
});

test('the analysis of a long file reports progress that never decreases', () => {
  const table = runToCompletion(
    readCsvTable(`Date,kWh\n${'2026-03-14,10\n'.repeat(2000)}`),
  );

  const fractions = [...analyzeTable(table, {})];

  expect(fractions.length).toBeGreaterThan(20);
  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
});
