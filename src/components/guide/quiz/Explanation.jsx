import { View } from 'react-native';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { Typography } from '../../common/Typography';
import { TextLink } from '../TextLink';

/** The reason for a question's answer, and a link to the section that teaches it. */
export function Explanation({ question }) {
  const openSection = useOpenSection();
  return (
    <View>
      <Typography>{question.explanation}</Typography>
      <TextLink
        icon="book-open-page-variant-outline"
        label="Read this section again"
        onPress={() => openSection(question.sectionId)}
      />
    </View>
  );
}
