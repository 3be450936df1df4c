import MiniSearch from 'minisearch';
import { parseQuery } from './parseQuery';
import { getPhraseTerm, listBigrams, listTerms } from './terms';
import { createVocabulary } from './vocabulary';

/**
 * All of a document is one MiniSearch field, in which a term is repeated by the weight of the part
 * that it came from. Separate fields would each have their own inverse document frequency, so a
 * common word would score as rare in the titles.
 */
const TITLE_WEIGHTS = { word: 4, phrase: 2 };
const KEYWORD_WEIGHTS = { word: 2, phrase: 1 };
const BM25_PARAMETERS = { k: 2.4, b: 0.3, d: 0.3 };

const BATCH_CHARACTER_COUNT = 2000;
const MAX_RESULT_COUNT = 30;
const MIN_RELATIVE_SCORE = 0.12;

/**
 * Returns an index that is empty until its first use.
 *
 * @param listDocuments Returns `{ type, id, title, text, aliases?, keywords?, boost? }` records.
 *   An alias ranks like the title, and `boost` multiplies the score.
 */
export function createSearchIndex(listDocuments) {
  let state;

  function isBuilt() {
    return (
      Boolean(state) && state.engine.documentCount === state.documents.length
    );
  }

  /** Indexes a few documents, so that a caller can spread the build over several frames. */
  function buildNextBatch() {
    state ??= {
      documents: listDocuments(),
      engine: createEngine(),
      vocabulary: createVocabulary(),
    };
    const { documents, engine, vocabulary } = state;
    let characterCount = 0;
    while (!isBuilt() && characterCount < BATCH_CHARACTER_COUNT) {
      const id = engine.documentCount;
      const terms = collectTerms(documents[id], vocabulary).join(' ');
      engine.add({ id, terms });
      characterCount += terms.length;
    }
  }

  /**
   * Completes the build if necessary, and returns the matching documents, best first. Each has
   * `matchedTerms` for highlighting.
   */
  function search(query) {
    while (!isBuilt()) {
      buildNextBatch();
    }
    const { documents, engine, vocabulary } = state;
    const weights = parseQuery(query, vocabulary);
    const matches = engine.search([...weights.keys()].join(' '), {
      bm25: BM25_PARAMETERS,
      boostTerm: term => weights.get(term),
      boostDocument: id => documents[id].boost ?? 1,
    });
    return matches
      .slice(0, MAX_RESULT_COUNT)
      .filter(
        match =>
          getBm25Score(match) >= getBm25Score(matches[0]) * MIN_RELATIVE_SCORE,
      )
      .map(({ id, terms }) => ({ ...documents[id], matchedTerms: terms }));
  }

  return { isBuilt, buildNextBatch, search };
}

function createEngine() {
  return new MiniSearch({
    fields: ['terms'],
    tokenize: text => text.split(' '),
    processTerm: term => term,
  });
}

/** MiniSearch multiplies a score by the number of matched terms, which is too steep for a cutoff. */
function getBm25Score({ score, queryTerms }) {
  return score / queryTerms.length;
}

/** Returns the weighted terms of a document, and adds them to `vocabulary`. */
function collectTerms(
  { title, text, aliases = [], keywords = [] },
  vocabulary,
) {
  const terms = [
    ...listTerms(text),
    ...listWeightedTerms([title, ...aliases], TITLE_WEIGHTS),
    ...listWeightedTerms(keywords, KEYWORD_WEIGHTS),
  ];
  vocabulary.addWords([title, ...aliases, ...keywords, text].join('\n'));
  vocabulary.addOccurrences(terms);
  return terms;
}

function listWeightedTerms(phrases, weights) {
  const termLists = phrases.map(listTerms).filter(terms => terms.length > 0);
  const phraseTerms = termLists.flatMap(terms => [
    ...listBigrams(terms),
    getPhraseTerm(terms),
  ]);
  return [
    ...repeatDistinctTerms(termLists.flat(), weights.word),
    ...repeatDistinctTerms(phraseTerms, weights.phrase),
  ];
}

function repeatDistinctTerms(terms, repeatCount) {
  return Array(repeatCount)
    .fill([...new Set(terms)])
    .flat();
}
