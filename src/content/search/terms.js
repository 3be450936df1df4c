/** Converts text to index terms. Documents and queries go through the same functions. */
import { SYNONYMS } from './synonyms';

const VOLTAGE_PATTERN = /^(\d+)[ -]?v/;

/**
 * A token is a voltage ("12V", "12 volts"), "electric car", a number or a word. "CCS2" and "CCS 2"
 * both give two tokens.
 */
const TOKEN_PATTERN =
  /\d+[ -]?(?:volts?|vol|vo|v)\b|electric (?:car|vehicle)s?\b|\d+|[a-zà-ÿ]+(?:['’][a-z]+)?/gi;

const STOP_WORDS = new Set(
  `a about actually after again all also am an and any anything are as at be
  because been before being but by can could did do does doing during each
  even ever for from get gets getting got had happen happens has have having
  here how i if im in into is it its ive just keeps know like looks may me
  mean means might must my need needs of on only or our percent please really
  should so someone some something still such tell than that the their them then there
  these they thing this those to too use used using versus very vs want was way
  we were what whats when where which while who why will with would you your`.split(
    /\s+/,
  ),
);

const MIN_STEM_LENGTH = 3;

/** Each rule applies to the result of the rule before it: "savings", "saving", "sav". */
const SUFFIX_RULES = [
  [/ies$/, 'y'],
  [/([^su])s$/, '$1'],
  [/([aeiouy].*)ing$|([aeiouy].*[^e]|[aeiou]\w)ed$/, '$1$2'],
  [/(\w{5}t)ion$/, '$1'],
  [/([bgmnprt])\1$/, '$1'],
  [/e$/, ''],
];

function stemWord(word) {
  return SUFFIX_RULES.reduce((stem, [pattern, replacement]) => {
    const shorterStem = stem.replace(pattern, replacement);
    return shorterStem.length < MIN_STEM_LENGTH ? stem : shorterStem;
  }, word);
}

const CANONICAL_STEMS = new Map(
  Object.entries(SYNONYMS).flatMap(([canonicalWord, synonyms]) =>
    synonyms.map(synonym => [stemWord(synonym), stemWord(canonicalWord)]),
  ),
);

const termsByToken = new Map();

export function splitTokens(text) {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** Returns the RegExp matches of the tokens of `text`, which hold their offsets. */
export function matchTokens(text) {
  return [...text.matchAll(TOKEN_PATTERN)];
}

/** Returns `token` in lowercase without its apostrophe. A voltage is written as "12v". */
export function normalizeToken(token) {
  const word = token.toLowerCase().replace(/['’]s$|['’]/, '');
  const voltage = VOLTAGE_PATTERN.exec(word);
  return voltage ? `${voltage[1]}v` : word;
}

/** Returns the stem of `token` or of its canonical synonym, or null for a stop word. */
export function getTerm(token) {
  let term = termsByToken.get(token);
  if (term === undefined) {
    const word = normalizeToken(token);
    const stem = stemWord(word);
    term = STOP_WORDS.has(word) ? null : (CANONICAL_STEMS.get(stem) ?? stem);
    termsByToken.set(token, term);
  }
  return term;
}

export function listTerms(text) {
  return splitTokens(text).map(getTerm).filter(Boolean);
}

/** Joins each two adjacent terms with no separator, so that "wall box" also matches "wallbox". */
export function listBigrams(terms) {
  return terms.slice(1).map((term, index) => terms[index] + term);
}

/** Returns a term that only the same complete sequence of `terms` produces. */
export function getPhraseTerm(terms) {
  return `=${terms.join('')}`;
}
