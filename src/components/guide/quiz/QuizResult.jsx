import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../../config/layout';
import { useChapterSummary } from '../../../hooks/useChapterSummaries';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { SectionHeading } from '../../common/SectionHeading';
import { Typography } from '../../common/Typography';
import { BrandSurface } from '../../layout/BrandSurface';
import { ScrollBody } from '../../layout/ScrollBody';
import { NextChapterRow } from '../NextChapterRow';
import { ProgressRing, RingLabel } from '../ProgressRing';
import { MissedQuestionCard } from './MissedQuestionCard';

const HEADLINES = [
  { minFraction: 1, text: 'Perfect score' },
  { minFraction: 0.75, text: 'Nicely done' },
  { minFraction: 0.5, text: 'Getting there' },
  { minFraction: 0, text: 'Worth another read' },
];

/** `quiz` is the result of useQuiz. */
export function QuizResult({ chapter, quiz }) {
  const { score, questions, missedQuestions } = quiz;
  const { bestAttempt } = useChapterSummary(chapter.id);
  const fraction = score / questions.length;

  return (
    <ScrollBody>
      <BrandSurface style={styles.card}>
        <ProgressRing fraction={fraction} size={132} strokeWidth={11}>
          <RingLabel variant="result">{`${score}/${questions.length}`}</RingLabel>
        </ProgressRing>
        <View style={styles.text}>
          <Typography
            role="heading"
            variant="title"
            color="onHeader"
            style={styles.centered}
          >
            {HEADLINES.find(({ minFraction }) => fraction >= minFraction).text}
          </Typography>
          <Typography color="onHeaderVariant" style={styles.centered}>
            {`You got ${score} of ${questions.length} right.`}
            {bestAttempt?.score > score &&
              ` Your best is ${bestAttempt.score}.`}
          </Typography>
        </View>
      </BrandSurface>
      {quiz.status === 'unsaved' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message="This score is not saved yet."
          action={{ label: 'Save score', onPress: quiz.finishQuiz }}
        />
      )}
      <Button
        variant={missedQuestions.length > 0 ? 'action' : 'tonal'}
        icon="refresh"
        label="Try again"
        disabled={quiz.status === 'saving'}
        onPress={quiz.restartQuiz}
      />
      <NextChapterRow chapter={chapter} />
      {missedQuestions.length > 0 && (
        <SectionHeading>Questions you missed</SectionHeading>
      )}
      {missedQuestions.map(question => (
        <MissedQuestionCard key={question.id} question={question} />
      ))}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADII.result,
  },
  text: { alignSelf: 'stretch', gap: SPACING.xs },
  centered: { textAlign: 'center' },
});
