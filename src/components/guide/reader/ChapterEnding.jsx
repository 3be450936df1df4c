import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../../config/layout';
import { getQuizQuestions } from '../../../content/quizzes';
import { useChapterSummary } from '../../../hooks/useChapterSummaries';
import { useMarkAsRead } from '../../../hooks/useReadingProgress';
import { Badge } from '../../common/Badge';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Typography } from '../../common/Typography';
import { NextChapterRow } from '../NextChapterRow';

export function ChapterEnding({ chapter, onHeightChange }) {
  const navigation = useNavigation();
  const { isCompleted, bestAttempt } = useChapterSummary(chapter.id);
  const markAsRead = useMarkAsRead(chapter);

  return (
    <View
      style={styles.ending}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <View style={styles.status}>
        {isCompleted ? (
          <Badge tone="success" icon="check-circle" label="Chapter read" />
        ) : (
          <Button
            variant="text"
            icon="check"
            label="Mark as read"
            onPress={markAsRead}
          />
        )}
      </View>
      <Card>
        <View>
          <Typography role="heading" variant="heading">
            See what stuck
          </Typography>
          <Typography color="onSurfaceVariant">
            {bestAttempt
              ? `Your best score is ${bestAttempt.score} of ${bestAttempt.total}.`
              : `${getQuizQuestions(chapter.quizId).length} questions, each with an explanation.`}
          </Typography>
        </View>
        <Button
          variant="action"
          label="Take quiz"
          onPress={() => navigation.navigate('Quiz', { chapterId: chapter.id })}
        />
      </Card>
      <NextChapterRow chapter={chapter} />
    </View>
  );
}

const styles = StyleSheet.create({
  ending: { gap: SPACING.md },
  // Both states have one height, because a layout change would interrupt a scroll.
  status: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
