/**
 * Converts the bundled content to the documents of createSearchIndex. `text` has one sentence or
 * more a line, and is the source of excerpts.
 */
import CALCULATORS from '../calculators.json';
import { CONNECTORS } from '../connectors';
import { GLOSSARY_TERMS } from '../glossary';
import { CHAPTERS } from '../guide';
import { WARNING_LIGHTS } from '../warningLights';

/** A chapter's last section repeats the others, which should rank above it. */
const TAKEAWAYS_BOOST = 0.5;

/** Of two lights that look alike, the more urgent one should be read first. */
const STOP_LIGHT_BOOST = 1.15;

/** A calculator has no body text, so it matches fewer words of a question than a section does. */
const CALCULATOR_BOOST = 1.2;

const MARKDOWN_REPLACEMENTS = [
  [/\[([^\]]+)\]\([^)]+\)/g, '$1'],
  [/^\|[ :|-]+\|$|\*\*|^(?:#+|>|-|\d+\.|\|) | \|$/gm, ''],
  [/ \| /g, ' · '],
];

function stripMarkdown(markdown) {
  return MARKDOWN_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    markdown,
  );
}

export function listGuideDocuments() {
  return CHAPTERS.flatMap(chapter => [
    {
      type: 'chapter',
      id: chapter.id,
      title: chapter.title,
      text: chapter.summary,
    },
    ...chapter.sections.map(section => ({
      type: 'section',
      id: section.id,
      title: section.heading,
      // A section's ID names its topic, which a heading such as "Three speeds" may not.
      aliases: [section.id],
      keywords: [...section.keywords, chapter.title],
      text: stripMarkdown(section.body),
      boost: section.id.endsWith('-takeaways') ? TAKEAWAYS_BOOST : 1,
    })),
  ]);
}

export function listGlossaryDocuments() {
  return GLOSSARY_TERMS.map(({ id, term, aliases, definition }) => ({
    type: 'glossary',
    id,
    title: term,
    aliases,
    text: definition,
  }));
}

export function listWarningLightDocuments() {
  return WARNING_LIGHTS.map(light => ({
    type: 'warningLight',
    id: light.id,
    title: light.name,
    keywords: [
      ...light.keywords,
      light.appearance,
      `${light.color} warning light`,
      'dashboard symbol',
    ],
    text: `${light.appearance}\n${light.meaning}`,
    boost: light.severity === 'stop' ? STOP_LIGHT_BOOST : 1,
  }));
}

export function listConnectorDocuments() {
  return CONNECTORS.map(connector => ({
    type: 'connector',
    id: connector.id,
    title: connector.name,
    aliases: [connector.id],
    keywords: [
      ...connector.keywords,
      ...connector.regions,
      'connector',
      'plug',
    ],
    text: [connector.summary, connector.fits, connector.pinSummary].join('\n'),
  }));
}

export function listCalculatorDocuments() {
  return CALCULATORS.map(({ id, title, keywords, summary }) => ({
    type: 'calculator',
    id,
    title,
    keywords: [...keywords, `${title} calculator`, summary],
    text: summary,
    boost: CALCULATOR_BOOST,
  }));
}
