import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Typography } from '../common/Typography';
import { RadioList } from './RadioList';

/** One of the questions of a CSV analysis. */
export function QuestionCard({ question, onAnswer }) {
  const { id, title, message, choices, answer } = question;
  const isAnswered = answer !== undefined;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile
          icon={isAnswered ? 'check' : 'help'}
          tone={isAnswered ? 'success' : 'warning'}
        />
        <View style={styles.text}>
          <Typography role="heading" variant="strong">
            {title}
          </Typography>
          <Typography variant="caption" color="onSurfaceVariant">
            {message}
          </Typography>
        </View>
      </View>
      <RadioList
        label={title}
        choices={choices}
        value={answer}
        onChange={value => onAnswer(id, value)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
