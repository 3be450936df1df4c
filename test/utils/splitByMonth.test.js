import { splitByMonth } from '../../src/utils/splitByMonth';

function buildRecords() {
  return [
    '2027-01-31',
    '2027-01-15',
    '2027-01-01',
    '2026-12-31',
    '2026-12-01',
  ].map(date => ({ date }));
}

test('an unchanged month keeps its identity after a change in another', () => {
  const records = buildRecords();
  const [, december] = splitByMonth(records);

  const months = splitByMonth([{ date: '2027-02-01' }, ...records]);

  expect(months[2]).toBe(december);
});

test.each([
  ['replaced', records => records.with(1, { date: '2027-01-14' })],
  [
    'added at its end',
    records => records.toSpliced(3, 0, { date: '2027-01-01' }),
  ],
  ['removed from its end', records => records.toSpliced(2, 1)],
])('a month is rebuilt when a record is %s', (_, change) => {
  const records = buildRecords();
  splitByMonth(records);
  const changedRecords = change(records);

  const [january] = splitByMonth(changedRecords);

  expect(january).toEqual(
    changedRecords.filter(({ date }) => date.startsWith('2027-01')),
  );
});
