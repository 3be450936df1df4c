import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADII, SPACING } from '../../../config/layout';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { Button } from '../../common/Button';
import { Typography } from '../../common/Typography';
import { AnswerOption } from './AnswerOption';
import { Explanation } from './Explanation';

const OPTION_LETTERS = 'ABCD';

/** The options start disabled, so that a double tap on the previous button chooses no answer. */
const ANSWER_DELAY_MS = 350;

/** One question. Its feedback appears when `chosenIndex` is set, above the `nextAction` button. */
export function QuestionView({
  chapterTitle,
  question,
  chosenIndex,
  onChoose,
  nextAction,
}) {
  const { prompt, options, correctIndex } = question;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const isAnswered = chosenIndex !== undefined;
  const getVerdict = index =>
    index === correctIndex ? 'Correct' : 'Not quite';

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), ANSWER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function getMark(index) {
    if (isAnswered && index === correctIndex) {
      return 'correct';
    }
    return index === chosenIndex ? 'incorrect' : undefined;
  }

  function chooseOption(index) {
    onChoose(index);
    AccessibilityInfo.announceForAccessibility(
      `${getVerdict(index)}. The answer is: ${options[correctIndex]}`,
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[
        styles.content,
        !isAnswered && { paddingBottom: insets.bottom },
      ]}
      onContentSizeChange={() =>
        isAnswered &&
        scrollViewRef.current.scrollToEnd({ animated: !isMotionReduced })
      }
    >
      <View style={styles.question}>
        <Typography variant="overline" color="onSurfaceVariant">
          {chapterTitle}
        </Typography>
        <Typography role="heading" variant="subtitle" style={styles.prompt}>
          {prompt}
        </Typography>
        {options.map((text, index) => (
          <AnswerOption
            key={text}
            letter={OPTION_LETTERS[index]}
            text={text}
            mark={getMark(index)}
            isDisabled={isAnswered || !hasDelayElapsed}
            onPress={() => chooseOption(index)}
          />
        ))}
      </View>
      {isAnswered && (
        <View
          style={[
            styles.feedback,
            { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <View style={styles.column}>
            <Typography
              role="heading"
              variant="heading"
              color={chosenIndex === correctIndex ? 'success' : 'error'}
            >
              {getVerdict(chosenIndex)}
            </Typography>
            <Explanation question={question} />
            <Button {...nextAction} />
          </View>
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'space-between' },
  question: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.screen,
  },
  prompt: { marginBottom: SPACING.sm },
  feedback: {
    paddingTop: SPACING.screen,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 12px ${colors.cardShadow}`,
  },
  column: { ...CONTENT_COLUMN, gap: SPACING.xs },
}));
