import { createSearchIndex } from '../../../src/content/search/createSearchIndex';

const LONG_DOCUMENTS = ['apple', 'banana', 'cherry'].map(id => ({
  id,
  title: id,
  text: 'filler '.repeat(1000),
}));

test('no document is read before the first use', () => {
  const listDocuments = jest.fn();

  createSearchIndex(listDocuments).isBuilt();

  expect(listDocuments).not.toHaveBeenCalled();
});

test('one batch does not build a large index', () => {
  const index = createSearchIndex(() => LONG_DOCUMENTS);

  index.buildNextBatch();

  expect(index.isBuilt()).toBe(false);
});

test('a search completes a partial build', () => {
  const index = createSearchIndex(() => LONG_DOCUMENTS);
  index.buildNextBatch();

  expect(index.search('cherry')).toMatchObject([{ id: 'cherry' }]);
});

test('a title outranks a keyword, and a keyword outranks the text', () => {
  const index = createSearchIndex(() => [
    { id: 'text', title: 'First', text: 'A pump.' },
    { id: 'keyword', title: 'Second', keywords: ['pump'], text: 'Water.' },
    { id: 'title', title: 'Pump', text: 'Water.' },
  ]);

  expect(index.search('pump').map(({ id }) => id)).toEqual([
    'title',
    'keyword',
    'text',
  ]);
});
