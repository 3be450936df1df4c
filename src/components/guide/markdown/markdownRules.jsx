import { Fragment } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SPACING } from '../../../config/layout';
import { FONTS } from '../../../config/typography';
import { ReaderText } from '../ReaderText';
import { Callout } from './Callout';
import { MarkdownLink } from './MarkdownLink';
import { MarkdownListItem } from './MarkdownListItem';
import { MarkdownTable } from './MarkdownTable';

const getPlainText = node =>
  node.type === 'text'
    ? node.content
    : node.children.map(getPlainText).join('');

const passChildren = (node, children) => children;

const createCell = (node, children) => ({
  text: getPlainText(node),
  content: children,
});

const renderList = (node, children) => (
  <View key={node.key} role="list" style={styles.list}>
    {children}
  </View>
);

/**
 * The render rules of react-native-markdown-display. The components read the theme and the text
 * size themselves, so a change of either does not parse the text again.
 */
export const MARKDOWN_RULES = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  paragraph: (node, children) => (
    <ReaderText key={node.key}>{children}</ReaderText>
  ),
  heading3: (node, children) => (
    <ReaderText
      key={node.key}
      role="heading"
      variant="subheading"
      style={styles.subheading}
    >
      {children}
    </ReaderText>
  ),
  blockquote: (node, children) => (
    <Callout key={node.key} label={node.attributes.label}>
      {children}
    </Callout>
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, [list]) => (
    <MarkdownListItem
      key={node.key}
      marker={list.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
    >
      {children}
    </MarkdownListItem>
  ),

  // The parts of a table return data instead of elements, because MarkdownTable chooses the layout.
  table: (node, [[header], rows]) => (
    <MarkdownTable key={node.key} header={header} rows={rows} />
  ),
  thead: passChildren,
  tbody: passChildren,
  tr: passChildren,
  th: createCell,
  td: createCell,

  textgroup: (node, children) => <Fragment key={node.key}>{children}</Fragment>,
  text: node => node.content,
  strong: (node, children) => (
    <Text key={node.key} style={styles.strong}>
      {children}
    </Text>
  ),
  link: (node, children) => (
    <MarkdownLink key={node.key} href={node.attributes.href}>
      {children}
    </MarkdownLink>
  ),
};

const styles = StyleSheet.create({
  body: { gap: SPACING.lg },
  list: { gap: SPACING.sm },
  subheading: { marginTop: SPACING.sm, marginBottom: -SPACING.sm },
  strong: { fontFamily: FONTS.bold },
});
