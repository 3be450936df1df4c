import { createTermMatcher } from '../../src/domain/termMatcher';

const findMatches = createTermMatcher([
  { id: 'dc', term: 'DC', aliases: ['direct current'] },
  { id: 'dc-fast', term: 'DC fast charger', aliases: [] },
  { id: 'kwh', term: 'kWh', aliases: [] },
  { id: 'efficiency', term: 'mi/kWh', aliases: [] },
  { id: 'abs', term: 'ABS', aliases: [] },
  { id: 'stall', term: 'Stall', aliases: [] },
]);

test.each([
  ['matches an alias', 'It is direct current.', ['dc: direct current']],
  [
    'ignores the case of a word',
    'Stall or stall',
    ['stall: Stall', 'stall: stall'],
  ],
  ['keeps the case of an acronym or a unit', 'abs, KWH', []],
  ['includes a plural s', 'Two stalls.', ['stall: stalls']],
  ['matches whole words only', 'install stalled', []],
  [
    'prefers the longest spelling',
    'A DC fast charger',
    ['dc-fast: DC fast charger'],
  ],
  ['falls back to a shorter spelling', 'DC fast lane', ['dc: DC']],
  ['does not match inside another match', '4 mi/kWh', ['efficiency: mi/kWh']],
])('%s', (_, text, expectedMatches) => {
  const matches = findMatches(text).map(
    ({ termId, start, end }) => `${termId}: ${text.slice(start, end)}`,
  );

  expect(matches).toEqual(expectedMatches);
});
