import fc from 'fast-check';
import { listGuideDocuments } from '../../../src/content/search/documents';
import {
  createExcerpt,
  splitByMatches,
} from '../../../src/content/search/excerpts';
import { listTerms } from '../../../src/content/search/terms';

const listMatches = (text, query) =>
  splitByMatches(text, listTerms(query))
    .filter(({ isMatch }) => isMatch)
    .map(segment => segment.text);

test('a highlight covers other forms and spellings of a word', () => {
  expect(
    listMatches(
      'Rotate the Tires, then check the 12-volt battery.',
      'tyre 12V',
    ),
  ).toEqual(['Tires', '12-volt']);
});

test('the segments of any text join to that text', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      const segments = splitByMatches(text, listTerms(text));
      expect(segments.map(segment => segment.text).join('')).toBe(text);
    }),
    { seed: 6 },
  );
});

test('the excerpt is the sentence with the most query words', () => {
  const text = 'Cold matters. A cold battery gives 1.4 kW. A battery ages.';

  expect(createExcerpt(text, listTerms('cold battery'))).toBe(
    'A cold battery gives 1.4 kW.',
  );
});

test('the excerpt is the first sentence when no word matches', () => {
  expect(createExcerpt('One thing.\nAnother thing.', ['pump'])).toBe(
    'One thing.',
  );
});

test('the excerpt starts at a word shortly before a late match', () => {
  const text = `${'word '.repeat(20)}pump.`;

  expect(createExcerpt(text, ['pump'])).toBe(
    '…word word word word word word pump.',
  );
});

test('no markdown syntax reaches the text of a section', () => {
  const documentsWithSyntax = listGuideDocuments().filter(({ text }) =>
    /[*#|[\]]|^>|---/m.test(text),
  );

  expect(documentsWithSyntax).toEqual([]);
});
