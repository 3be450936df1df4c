import glossaryTerms from './glossary.json';

export const GLOSSARY_TERMS = glossaryTerms;

export function findTerm(termId) {
  return GLOSSARY_TERMS.find(term => term.id === termId);
}
