import { createContext, useContext } from 'react';
import { Text } from 'react-native';
import { FONTS } from '../../../config/typography';
import { findSection } from '../../../content/guide';
import { createThemedStyles } from '../../../hooks/createThemedStyles';

/** Provides `{ onOpenTerm, onOpenSection }`. */
export const LinkHandlersContext = createContext(null);

/** A link to a glossary term or a section. Any other `href` is plain text, so no URL opens. */
export function MarkdownLink({ href, children }) {
  const styles = useStyles();
  const { onOpenTerm, onOpenSection } = useContext(LinkHandlersContext);
  const [scheme, targetId] = href.split(':');

  if (scheme === 'term') {
    return (
      <Text
        role="link"
        style={styles.term}
        onPress={() => onOpenTerm(targetId)}
      >
        {children}
      </Text>
    );
  }
  if (scheme === 'section' && findSection(targetId)) {
    return (
      <Text
        role="link"
        style={styles.section}
        onPress={() => onOpenSection(targetId)}
      >
        {children}
      </Text>
    );
  }
  return children;
}

const useStyles = createThemedStyles(({ colors }) => ({
  term: {
    color: colors.accent,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
  section: {
    color: colors.accent,
    fontFamily: FONTS.semiBold,
    textDecorationLine: 'underline',
  },
}));
