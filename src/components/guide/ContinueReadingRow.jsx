import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/layout';
import {
  estimateReadingMinutes,
  findChapterToContinue,
} from '../../domain/reading';
import { useChapterSummaries } from '../../hooks/useChapterSummaries';
import { formatPercent } from '../../utils/formatNumber';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';

export function ContinueReadingRow() {
  const navigation = useNavigation();
  const summaries = useChapterSummaries();
  const summary = findChapterToContinue(summaries);

  if (!summary) {
    return (
      <ListRow
        icon="school"
        tone="success"
        overline="Guide finished"
        title={`You have read all ${summaries.length} chapters`}
        onPress={() => navigation.navigate('GuideTab')}
      />
    );
  }

  const { chapter, readFraction, isInProgress } = summary;
  return (
    <ListRow
      icon={isInProgress ? chapter.icon : 'book-open-page-variant'}
      overline={
        isInProgress
          ? `Continue reading · ${formatPercent(readFraction)}`
          : `Start reading · ${estimateReadingMinutes(chapter)} min`
      }
      title={chapter.title}
      onPress={() => navigation.navigate('Reader', { chapterId: chapter.id })}
    >
      {isInProgress && (
        <ProgressBar
          fraction={readFraction}
          label="Chapter progress"
          style={styles.bar}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: SPACING.xs },
});
