import { createSearchIndex } from './createSearchIndex';
import {
  listCalculatorDocuments,
  listConnectorDocuments,
  listGlossaryDocuments,
  listGuideDocuments,
  listWarningLightDocuments,
} from './documents';

export const CONTENT_INDEX = createSearchIndex(() => [
  ...listGuideDocuments(),
  ...listGlossaryDocuments(),
  ...listWarningLightDocuments(),
  ...listConnectorDocuments(),
  ...listCalculatorDocuments(),
]);

export const WARNING_LIGHT_INDEX = createSearchIndex(listWarningLightDocuments);

/**
 * Returns ranked `{ type, id, title }` records. `type` is 'chapter', 'section', 'glossary',
 * 'warningLight', 'connector' or 'calculator'. The first call builds the index.
 */
export function searchContent(query) {
  return CONTENT_INDEX.search(query).map(({ type, id, title }) => ({
    type,
    id,
    title,
  }));
}
