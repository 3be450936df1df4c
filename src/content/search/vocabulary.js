import SearchableMap from 'minisearch/SearchableMap';
import { SYNONYMS } from './synonyms';
import { getTerm, normalizeToken, splitTokens } from './terms';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MAX_COMPLETION_COUNT = 5;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/**
 * The words of an index as they are written. Prefixes and typos are resolved against words, because
 * a partial word such as "chargi" is not a prefix of its stem, "charg".
 */
export function createVocabulary() {
  const wordMapsByInitial = new Map();
  const seenTokens = new Set();
  const frequencies = new Map();

  /** Returns the word-to-term map for the initial of `word`. One map would be too slow to scan. */
  function getWordMap(word) {
    const initial = word[0];
    if (!wordMapsByInitial.has(initial)) {
      wordMapsByInitial.set(initial, new SearchableMap());
    }
    return wordMapsByInitial.get(initial);
  }

  function addWords(text) {
    for (const token of splitTokens(text)) {
      if (!seenTokens.has(token)) {
        seenTokens.add(token);
        const word = normalizeToken(token);
        getWordMap(word).set(word, getTerm(token));
      }
    }
  }

  function addOccurrences(terms) {
    terms.forEach(term => frequencies.set(term, getFrequency(term) + 1));
  }

  function getFrequency(term) {
    return frequencies.get(term) ?? 0;
  }

  /** Returns the distinct indexed members of `terms`, most frequent first. */
  function rankTerms(terms) {
    return [...new Set(terms)]
      .filter(term => frequencies.has(term))
      .sort((first, second) => getFrequency(second) - getFrequency(first));
  }

  function listCompletions(prefix) {
    return rankTerms(getWordMap(prefix).atPrefix(prefix).values()).slice(
      0,
      MAX_COMPLETION_COUNT,
    );
  }

  function listTermsWithin(word, editDistance) {
    const matches = [...getWordMap(word).fuzzyGet(word, editDistance).values()];
    return matches.map(([term]) => term);
  }

  function lookUpWords(words) {
    return words.map(word => getWordMap(word).get(word));
  }

  /** Returns the term that `word` most likely misspells, or undefined. */
  function findCorrection(word) {
    if (word.length < MIN_LENGTH_FOR_ONE_EDIT || /\d/.test(word)) {
      return undefined;
    }
    const maxEditDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
    return (
      rankTerms([
        ...lookUpWords(listTranspositions(word)),
        ...listTermsWithin(word, 1),
      ])[0] ??
      rankTerms([
        ...lookUpWords(listInitialEdits(word)),
        ...listTermsWithin(word, maxEditDistance),
      ])[0]
    );
  }

  addWords(Object.values(SYNONYMS).flat().join(' '));

  return {
    addWords,
    addOccurrences,
    getFrequency,
    listCompletions,
    findCorrection,
  };
}

/** Swaps each two adjacent letters. Levenshtein distance counts such a typo as two edits. */
function listTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word[index + 1] +
      word[index] +
      word.slice(index + 2),
  );
}

/** Deletes, replaces or inserts a first letter. */
function listInitialEdits(word) {
  const rest = word.slice(1);
  return [rest, ...ALPHABET.flatMap(letter => [letter + rest, letter + word])];
}
