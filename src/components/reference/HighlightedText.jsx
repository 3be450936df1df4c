import { Text } from 'react-native';
import { FONTS } from '../../config/typography';
import { splitByMatches } from '../../content/search/excerpts';
import { createThemedStyles } from '../../hooks/createThemedStyles';

/** Marks the words of `text` that match a search. It inherits the style of its parent Typography. */
export function HighlightedText({ text, matchedTerms }) {
  const styles = useStyles();
  return splitByMatches(text, matchedTerms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { fontFamily: FONTS.bold, color: colors.accent },
}));
