import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import {
  extractCalloutLabels,
  joinNumbersToUnits,
  linkGlossaryTerms,
} from '../../content/markdownPlugins';
import { LinkHandlersContext } from './markdown/MarkdownLink';
import { MARKDOWN_RULES } from './markdown/markdownRules';

/** Parses only the syntax that the guide uses. Without the image rule, no image is requested. */
const PARSER = MarkdownIt('zero')
  .enable(['heading', 'list', 'blockquote', 'table', 'emphasis', 'link'])
  .use(extractCalloutLabels)
  .use(linkGlossaryTerms)
  .use(joinNumbersToUnits);

/** A section body at the reading text size. The text is parsed again only when `body` changes. */
export function GuideMarkdown({ body, onOpenTerm, onOpenSection }) {
  return (
    <LinkHandlersContext value={{ onOpenTerm, onOpenSection }}>
      <Markdown markdownit={PARSER} rules={MARKDOWN_RULES}>
        {body}
      </Markdown>
    </LinkHandlersContext>
  );
}
