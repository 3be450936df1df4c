import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../config/layout';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Typography } from '../../common/Typography';
import { Explanation } from './Explanation';

export function MissedQuestionCard({ question }) {
  const { prompt, options, chosenIndex, correctIndex } = question;
  return (
    <Card style={styles.card}>
      <Typography variant="strong">{prompt}</Typography>
      <AnswerLine
        icon="close-circle"
        color="error"
        text={`You chose: ${options[chosenIndex]}`}
      />
      <AnswerLine
        icon="check-circle"
        color="success"
        text={`Answer: ${options[correctIndex]}`}
      />
      <Explanation question={question} />
    </Card>
  );
}

function AnswerLine({ icon, color, text }) {
  return (
    <View style={styles.answer}>
      <Icon name={icon} size={20} color={color} />
      <Typography variant="label" color={color} style={styles.answerText}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  answer: { flexDirection: 'row', gap: SPACING.sm },
  answerText: { flex: 1 },
});
