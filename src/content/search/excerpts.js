import { getTerm, listTerms, matchTokens } from './terms';

const SENTENCE_PATTERN = /\S.*?(?:[.?]"?(?= [A-Z"])|$)/gm;

/** A later first match could fall outside the lines that a result row shows. */
const MAX_FIRST_MATCH_OFFSET = 60;
const LEADING_CONTEXT_LENGTH = 30;

/** Splits `text` into `{ text, isMatch }` segments, where a match is a word of `matchedTerms`. */
export function splitByMatches(text, matchedTerms) {
  const segments = [];
  let offset = 0;
  for (const { 0: token, index } of findMatches(text, matchedTerms)) {
    segments.push(
      { text: text.slice(offset, index), isMatch: false },
      { text: token, isMatch: true },
    );
    offset = index + token.length;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter(segment => segment.text !== '');
}

/** Returns the first sentence of `text` that has the most of `matchedTerms`. */
export function createExcerpt(text, matchedTerms) {
  const sentences = text.match(SENTENCE_PATTERN);
  const matchCounts = sentences.map(sentence => {
    const terms = listTerms(sentence);
    return matchedTerms.filter(term => terms.includes(term)).length;
  });
  const sentence = sentences[matchCounts.indexOf(Math.max(...matchCounts))];

  const [firstMatch] = findMatches(sentence, matchedTerms);
  if (!firstMatch || firstMatch.index <= MAX_FIRST_MATCH_OFFSET) {
    return sentence;
  }
  const spaceIndex = sentence.lastIndexOf(
    ' ',
    firstMatch.index - LEADING_CONTEXT_LENGTH,
  );
  return `…${sentence.slice(spaceIndex + 1)}`;
}

function findMatches(text, matchedTerms) {
  return matchTokens(text).filter(([token]) =>
    matchedTerms.includes(getTerm(token)),
  );
}
