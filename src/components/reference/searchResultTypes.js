import { findCalculator } from '../../content/calculators';
import { findChapter, findSection } from '../../content/guide';
import { SEVERITIES, findWarningLight } from '../../content/warningLights';

/** How a search result of each type is grouped, labeled and opened. Each function takes its ID. */
export const RESULT_TYPES = {
  chapter: {
    group: 'Guide',
    getOverline: id => `Chapter ${findChapter(id).order}`,
    getIcon: id => findChapter(id).icon,
    getRoute: id => ['Reader', { chapterId: id }],
  },
  section: {
    group: 'Guide',
    getOverline: id => findChapter(findSection(id).chapterId).title,
    getIcon: id => findChapter(findSection(id).chapterId).icon,
    getRoute: id => [
      'Reader',
      { chapterId: findSection(id).chapterId, sectionId: id },
    ],
  },
  glossary: {
    group: 'Glossary',
    getOverline: () => 'Definition',
    getIcon: () => 'book-alphabet',
    getRoute: id => ['Glossary', { termId: id }],
  },
  warningLight: {
    group: 'Warning lights',
    getOverline: id =>
      `Light · ${SEVERITIES[findWarningLight(id).severity].label}`,
    getRoute: id => ['WarningLight', { lightId: id }],
  },
  connector: {
    group: 'Connectors',
    getOverline: () => 'Connector',
    getRoute: id => ['Connectors', { connectorId: id }],
  },
  calculator: {
    group: 'Calculators',
    getOverline: () => 'Calculator',
    getIcon: id => findCalculator(id).icon,
    getRoute: id => ['Calculator', { calculatorId: id }],
  },
};

const BEST_MATCH_COUNT = 3;

/** Returns the best results as one group, then the rest by type, in the order of each best rank. */
export function groupResults(results) {
  const otherResults = results.slice(BEST_MATCH_COUNT);
  const getGroupKey = ({ type }) => RESULT_TYPES[type].group;
  return [
    { key: 'Best matches', records: results.slice(0, BEST_MATCH_COUNT) },
    ...[...new Set(otherResults.map(getGroupKey))].map(key => ({
      key,
      records: otherResults.filter(result => getGroupKey(result) === key),
    })),
  ];
}
