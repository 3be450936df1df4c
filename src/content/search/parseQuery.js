import {
  getPhraseTerm,
  getTerm,
  listBigrams,
  normalizeToken,
  splitTokens,
} from './terms';

/** These two limits bound the cost of a long query. */
const MAX_WORD_TERM_COUNT = 7;
const MAX_CORRECTED_WORD_COUNT = 3;

const MIN_PREFIX_LENGTH_AFTER_A_WORD = 2;
const BIGRAM_WEIGHT = 0.8;
const PHRASE_WEIGHT = 1.2;
const COMPLETION_WEIGHT = 0.7;
const COMPLETION_WEIGHT_OF_A_WHOLE_WORD = 0.15;

/**
 * Returns a Map of each index term of `query` to its weight. The last word also counts as a prefix
 * while no separator follows it, and a word that is not in `vocabulary` counts as a typo.
 */
export function parseQuery(query, vocabulary) {
  const tokens = splitTokens(query);
  const isIndexed = term => vocabulary.getFrequency(term) > 0;
  const completions = listLastWordCompletions(query, tokens, vocabulary);
  let correctedWordCount = 0;

  const wordTerms = tokens
    .map((token, index) => {
      const term = getTerm(token);
      if (isIndexed(term)) {
        return term;
      }
      if (index === tokens.length - 1 && completions.length > 0) {
        return completions[0];
      }
      if (term === null || correctedWordCount === MAX_CORRECTED_WORD_COUNT) {
        return null;
      }
      correctedWordCount += 1;
      return vocabulary.findCorrection(normalizeToken(token));
    })
    .filter(Boolean);

  const rarestTerms = [...new Set(wordTerms)]
    .sort(
      (first, second) =>
        vocabulary.getFrequency(first) - vocabulary.getFrequency(second),
    )
    .slice(0, MAX_WORD_TERM_COUNT);

  return new Map([
    ...weighCompletions(completions, tokens[tokens.length - 1], vocabulary),
    ...listBigrams(wordTerms).map(term => [term, BIGRAM_WEIGHT]),
    [getPhraseTerm(wordTerms), PHRASE_WEIGHT],
    ...rarestTerms.map(term => [term, 1]),
  ]);
}

/** After other words, a stop word or a single letter is too ambiguous to complete. */
function listLastWordCompletions(query, tokens, vocabulary) {
  const lastToken = tokens[tokens.length - 1];
  if (!lastToken || !query.endsWith(lastToken)) {
    return [];
  }
  const isAmbiguous =
    getTerm(lastToken) === null ||
    lastToken.length < MIN_PREFIX_LENGTH_AFTER_A_WORD;
  return isAmbiguous && tokens.length > 1
    ? []
    : vocabulary.listCompletions(normalizeToken(lastToken));
}

/** A rare completion gets less weight, which offsets its high inverse document frequency. */
function weighCompletions(completions, lastToken, { getFrequency }) {
  return completions.map(term => {
    const isWholeWord = getFrequency(getTerm(lastToken)) > 0;
    const weight = isWholeWord
      ? COMPLETION_WEIGHT_OF_A_WHOLE_WORD
      : COMPLETION_WEIGHT;
    return [
      term,
      weight * Math.sqrt(getFrequency(term) / getFrequency(completions[0])),
    ];
  });
}
