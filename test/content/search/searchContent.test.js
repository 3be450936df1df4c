import fc from 'fast-check';
import { GLOSSARY_TERMS } from '../../../src/content/glossary';
import { GLOSSARY_INDEX } from '../../../src/content/search/glossaryIndex';
import {
  WARNING_LIGHT_INDEX,
  searchContent,
} from '../../../src/content/search/searchContent';
import { WARNING_LIGHTS } from '../../../src/content/warningLights';
import { EVERYDAY_QUERIES } from './everydayQueries';

const listTopKeys = (query, count = 3) =>
  searchContent(query)
    .slice(0, count)
    .map(({ type, id }) => `${type}:${id}`);

const listIds = (index, query) => index.search(query).map(({ id }) => id);

test.each(EVERYDAY_QUERIES)(
  '"%s" has %s in its top three',
  (query, expectedKey) => {
    expect(listTopKeys(query)).toContain(expectedKey);
  },
);

test('a result has its type, ID and title', () => {
  expect(searchContent('stuck cable')[0]).toEqual({
    type: 'section',
    id: 'stuck-cable',
    title: 'The cable is stuck',
  });
});

test.each([
  ['tyre ', 'tire '],
  ['petrol ', 'gas '],
  ['12 volt battery ', '12V battery '],
  ['12-volts ', '12 v '],
  ['level2 ', 'Level 2 '],
  ['won’t charge ', "won't charge "],
  ['(slow) *charging*?', 'slow charging '],
])('"%s" has the same results as "%s"', (query, equivalentQuery) => {
  expect(searchContent(query)).not.toEqual([]);
  expect(searchContent(query)).toEqual(searchContent(equivalentQuery));
});

test.each([
  ['a missing letter', 'invrter'],
  ['an extra letter', 'inverrter'],
  ['a wrong letter', 'invorter'],
  ['two swapped letters', 'invetrer'],
  ['a wrong first letter', 'unverter'],
  ['two wrong letters', 'invurtor'],
])('a word with %s is corrected', (_, query) => {
  expect(listTopKeys(query, 10)).toContain('glossary:inverter');
});

test('a word stays found at every keystroke from its fourth letter', () => {
  const word = 'preconditioning';
  const prefixes = [...word]
    .map((_, index) => word.slice(0, index + 1))
    .slice(3);

  expect(
    prefixes.filter(
      prefix => !listTopKeys(prefix).includes('glossary:preconditioning'),
    ),
  ).toEqual([]);
});

test.each(['', '   ', '?!*', 'xylophone', 'why is my', '__proto__ '])(
  '"%s" has no results',
  query => {
    expect(searchContent(query)).toEqual([]);
  },
);

test('any text gives distinct results without throwing', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.lorem()),
      query => {
        const keys = listTopKeys(query, Infinity);
        expect(new Set(keys).size).toBe(keys.length);
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});

test('every glossary term and warning light is in the top three for its own name', () => {
  const entries = [
    ...GLOSSARY_TERMS.map(({ id, term }) => [term, `glossary:${id}`]),
    ...WARNING_LIGHTS.map(({ id, name }) => [name, `warningLight:${id}`]),
  ];

  expect(
    entries.filter(([name, key]) => !listTopKeys(name).includes(key)),
  ).toEqual([]);
});

test('the warning light index finds every light that has an exclamation mark', () => {
  const expectedIds = WARNING_LIGHTS.filter(({ appearance }) =>
    /an? (\w+ )?exclamation mark/i.test(appearance),
  ).map(({ id }) => id);

  expect(listIds(WARNING_LIGHT_INDEX, 'exclamation mark')).toEqual(
    expect.arrayContaining(expectedIds),
  );
});

test('the glossary index puts terms that start with the query first', () => {
  expect(listIds(GLOSSARY_INDEX, 'cha').slice(0, 3)).toEqual([
    'chademo',
    'charge-cycle',
    'charge-limit',
  ]);
});

test('the glossary index finds a term by its alias', () => {
  expect(listIds(GLOSSARY_INDEX, 'alternating current')[0]).toBe('ac');
});
