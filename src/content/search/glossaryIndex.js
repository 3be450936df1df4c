import { createSearchIndex } from './createSearchIndex';
import { listGlossaryDocuments } from './documents';
import { listTerms, splitTokens } from './terms';

const index = createSearchIndex(listGlossaryDocuments);

/** As in a dictionary, the entries that start with the query come first, in alphabetical order. */
export const GLOSSARY_INDEX = {
  ...index,
  search(query) {
    const prefixResults = listPrefixResults(query.trim().toLowerCase());
    const prefixIds = new Set(prefixResults.map(({ id }) => id));
    return [
      ...prefixResults,
      ...index.search(query).filter(({ id }) => !prefixIds.has(id)),
    ];
  },
};

function listPrefixResults(prefix) {
  const wordCount = splitTokens(prefix).length;
  return listGlossaryDocuments()
    .filter(
      ({ title }) => wordCount > 0 && title.toLowerCase().startsWith(prefix),
    )
    .map(entry => ({
      ...entry,
      matchedTerms: listTerms(entry.title).slice(0, wordCount),
    }));
}
