import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { estimateReadingMinutes } from '../../domain/reading';
import { formatPercent } from '../../utils/formatNumber';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ProgressBar } from '../common/ProgressBar';
import { Typography } from '../common/Typography';

export function ChapterCard({ summary, onPress }) {
  const { chapter, readFraction, isInProgress, isCompleted, bestAttempt } =
    summary;
  const minutes = estimateReadingMinutes(chapter);
  const label = [
    `Chapter ${chapter.order}: ${chapter.title}`,
    `${minutes} minutes`,
    isCompleted ? 'read' : `${formatPercent(readFraction)} read`,
    bestAttempt &&
      `best quiz score ${bestAttempt.score} of ${bestAttempt.total}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <IconTile icon={chapter.icon} size={56} />
      <View style={styles.text}>
        <View style={styles.details}>
          <Typography variant="caption" color="onSurfaceVariant">
            {`Chapter ${chapter.order} · ${minutes} min`}
          </Typography>
          {bestAttempt && (
            <Badge label={`Quiz ${bestAttempt.score}/${bestAttempt.total}`} />
          )}
        </View>
        <Typography variant="strong">{chapter.title}</Typography>
        <View style={styles.progress}>
          <ProgressBar
            fraction={readFraction}
            label={`${chapter.title} progress`}
            color={isCompleted ? 'successFill' : 'accent'}
            style={styles.bar}
          />
          {isInProgress && (
            <Typography variant="badge" color="accent">
              {formatPercent(readFraction)}
            </Typography>
          )}
        </View>
      </View>
      <Icon
        name={isCompleted ? 'check-circle' : 'chevron-right'}
        color={isCompleted ? 'success' : 'onSurfaceVariant'}
        size={22}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  text: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 22,
  },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 16,
  },
  bar: { flex: 1 },
});
