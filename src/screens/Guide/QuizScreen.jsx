import { usePreventRemove } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Typography } from '../../components/common/Typography';
import { QuestionView } from '../../components/guide/quiz/QuestionView';
import { QuizResult } from '../../components/guide/quiz/QuizResult';
import { Screen } from '../../components/layout/Screen';
import { SPACING } from '../../config/layout';
import { findChapter } from '../../content/guide';
import { useConfirm } from '../../hooks/useConfirm';
import { useQuiz } from '../../hooks/useQuiz';

const LEAVE_DIALOG = {
  title: 'Leave the quiz?',
  message: 'Your answers so far will not be saved.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep going',
};

export function QuizScreen({ navigation, route }) {
  const chapter = findChapter(route.params.chapterId);
  const confirm = useConfirm();
  const quiz = useQuiz(chapter.quizId);
  const { questions, questionIndex, chosenIndexes } = quiz;
  const isAnswering = quiz.status === 'answering';

  usePreventRemove(
    isAnswering && chosenIndexes.length > 0,
    async ({ data }) => {
      if (await confirm(LEAVE_DIALOG)) {
        navigation.dispatch(data.action);
      }
    },
  );

  if (!isAnswering) {
    return (
      <Screen hasCloseIcon title={chapter.title}>
        <QuizResult chapter={chapter} quiz={quiz} />
      </Screen>
    );
  }

  return (
    <Screen
      hasCloseIcon
      headerContent={
        <View style={styles.progress}>
          <ProgressBar
            fraction={(questionIndex + 1) / questions.length}
            label="Quiz progress"
            style={styles.bar}
          />
          <Typography variant="caption" color="onSurfaceVariant">
            {`${questionIndex + 1} of ${questions.length}`}
          </Typography>
        </View>
      }
    >
      <QuestionView
        key={questionIndex}
        chapterTitle={chapter.title}
        question={questions[questionIndex]}
        chosenIndex={chosenIndexes[questionIndex]}
        onChoose={quiz.chooseOption}
        nextAction={
          questionIndex < questions.length - 1
            ? { label: 'Next question', onPress: quiz.showNextQuestion }
            : { label: 'See your score', onPress: quiz.finishQuiz }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SPACING.md,
  },
  bar: { flex: 1 },
});
