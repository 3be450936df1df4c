import { useState } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../../config/layout';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { formatPercent } from '../../../utils/formatNumber';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { ProgressBar } from '../../common/ProgressBar';
import { Touchable } from '../../common/Touchable';
import { Typography } from '../../common/Typography';
import { RoadmapStep } from './RoadmapStep';

const MARKER_SIZE = 28;

/** A phase on the timeline. It starts expanded when it is the current phase. */
export function RoadmapPhase({ phase, isCurrent, isLast, onToggleStep }) {
  const { order, title, steps, completedFraction } = phase;
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isCurrent);
  const isCompleted = completedFraction === 1;
  const checkedCount = steps.filter(step => step.isChecked).length;
  const progressText = `${checkedCount} of ${steps.length} steps · ${formatPercent(completedFraction)}`;

  return (
    <View style={styles.phase}>
      <View aria-hidden style={styles.rail}>
        {!isLast && (
          <View style={[styles.line, isCompleted && styles.completed]} />
        )}
        <View
          style={[
            styles.marker,
            isCurrent && styles.current,
            isCompleted && styles.completed,
          ]}
        >
          {isCompleted ? (
            <Icon name="check-bold" size={16} color="onAction" />
          ) : (
            <Typography
              variant="badge"
              color={isCurrent ? 'onPrimary' : 'primary'}
              allowFontScaling={false}
            >
              {order}
            </Typography>
          )}
        </View>
      </View>
      <Card style={styles.card}>
        <Touchable
          aria-label={`${title}, ${progressText}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <Typography variant="heading">{title}</Typography>
              <Typography variant="caption" color="onSurfaceVariant">
                {progressText}
              </Typography>
            </View>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          </View>
          <ProgressBar
            fraction={completedFraction}
            label={`${title} progress`}
            color={isCompleted ? 'successFill' : 'accent'}
          />
        </Touchable>
        {isExpanded &&
          steps.map(step => (
            <RoadmapStep
              key={step.id}
              step={step}
              onToggle={() => onToggleStep(step)}
            />
          ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  phase: { flexDirection: 'row', gap: SPACING.sm },
  rail: { width: MARKER_SIZE, alignItems: 'center', paddingTop: SPACING.lg },
  line: {
    position: 'absolute',
    top: SPACING.lg,
    // Reaches across the gap between the phases to the next marker.
    bottom: -(SPACING.md + SPACING.lg),
    width: 2,
    backgroundColor: colors.outlineVariant,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.outlineVariant,
  },
  current: { backgroundColor: colors.primary },
  completed: { backgroundColor: colors.successFill },
  card: { flex: 1, gap: 0, padding: 0 },
  header: { gap: SPACING.sm, padding: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
}));
