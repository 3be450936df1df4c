/** The markdown-it plugins for a section body: callouts, glossary links and no-break spaces. */
import { createTermMatcher } from '../domain/termMatcher';
import { GLOSSARY_TERMS } from './glossary';

const CALLOUT_LABEL_PATTERN = /^\*\*(Tip|Example|Warning):\*\* /;

const SPACE_BEFORE_UNIT_PATTERN = /(\d) (?=(?:mi|km|mph|kWh?)\b)/g;

/** The token types whose text gets no glossary links. */
const UNLINKED_BLOCK_TYPES = ['heading_open', 'th_open'];

/** Moves the label that starts a blockquote, such as "**Tip:**", to its `label` attribute. */
export function extractCalloutLabels(parser) {
  parser.core.ruler.before('inline', 'callout_labels', ({ tokens }) => {
    tokens.forEach((token, index) => {
      // The tokens of a callout are blockquote_open, paragraph_open and inline.
      const inlineToken = tokens[index + 2];
      const match =
        token.type === 'blockquote_open' &&
        CALLOUT_LABEL_PATTERN.exec(inlineToken?.content);
      if (match) {
        token.attrSet('label', match[1]);
        inlineToken.content = inlineToken.content.slice(match[0].length);
      }
    });
  });
}

/** Turns the first use of each glossary term into a link to `term:<term ID>`. */
export function linkGlossaryTerms(parser) {
  const findMatches = createTermMatcher(GLOSSARY_TERMS);

  parser.core.ruler.push('glossary_links', ({ tokens, Token }) => {
    const linkedTermIds = new Set();
    const createText = content =>
      Object.assign(new Token('text', '', 0), { content });

    function linkFirstUses(text) {
      const parts = [];
      let partStart = 0;
      for (const { termId, start, end } of findMatches(text)) {
        if (!linkedTermIds.has(termId)) {
          linkedTermIds.add(termId);
          const linkOpen = new Token('link_open', 'a', 1);
          linkOpen.attrSet('href', `term:${termId}`);
          parts.push(
            createText(text.slice(partStart, start)),
            linkOpen,
            createText(text.slice(start, end)),
            new Token('link_close', 'a', -1),
          );
          partStart = end;
        }
      }
      return [...parts, createText(text.slice(partStart))];
    }

    function linkInlineTokens(inlineTokens) {
      let linkDepth = 0;
      return inlineTokens.flatMap(token => {
        linkDepth += token.tag === 'a' ? token.nesting : 0;
        return token.type === 'text' && linkDepth === 0
          ? linkFirstUses(token.content)
          : token;
      });
    }

    tokens.forEach((token, index) => {
      if (
        token.type === 'inline' &&
        !UNLINKED_BLOCK_TYPES.includes(tokens[index - 1].type)
      ) {
        token.children = linkInlineTokens(token.children);
      }
    });
  });
}

/**
 * Keeps a number on the same line as its unit symbol. It runs after linkGlossaryTerms, because a
 * term such as "kWh/100 km" matches only an ordinary space.
 */
export function joinNumbersToUnits(parser) {
  parser.core.ruler.push('no_break_units', ({ tokens }) => {
    for (const token of tokens.flatMap(({ children }) => children ?? [])) {
      token.content = token.content.replace(
        SPACE_BEFORE_UNIT_PATTERN,
        '$1\u00a0',
      );
    }
  });
}
