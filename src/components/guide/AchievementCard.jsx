import { View, useWindowDimensions } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { formatDate, toLocalDate } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';
import { ProgressRing } from './ProgressRing';

const MEDAL_SIZE = 68;

/** Above this system font scale, a word no longer fits half of a small screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function AchievementCard({ achievement }) {
  const { title, rule, icon, count, target, unlockedAt } = achievement;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const unlockDate =
    unlockedAt && formatDate(toLocalDate(new Date(unlockedAt)));
  const progressText = `${count} of ${target}`;
  const status = unlockDate
    ? `Unlocked ${unlockDate}`
    : `Locked, ${progressText}`;

  return (
    <Card
      accessible
      tabIndex={0}
      role="listitem"
      aria-label={`${title}. ${rule}. ${status}`}
      style={[
        styles.card,
        fontScale > MAX_TWO_COLUMN_FONT_SCALE && styles.fullWidth,
      ]}
    >
      {unlockDate ? (
        <ProgressRing fraction={1} size={MEDAL_SIZE} strokeWidth={4}>
          <View style={styles.medal}>
            <Icon name={icon} size={30} color="onHeaderPositive" />
          </View>
        </ProgressRing>
      ) : (
        <ProgressRing
          fraction={count / target}
          size={MEDAL_SIZE}
          strokeWidth={4}
          color="accent"
          trackColor="surfaceVariant"
        >
          <Icon name={icon} size={30} color="outline" />
        </ProgressRing>
      )}
      <View style={styles.text}>
        <Typography variant="strong" style={styles.centered}>
          {title}
        </Typography>
        <Typography
          variant="caption"
          color="onSurfaceVariant"
          style={styles.centered}
        >
          {rule}
        </Typography>
      </View>
      {unlockDate ? (
        <Badge tone="success" label={unlockDate} />
      ) : (
        <Badge icon="lock-outline" label={progressText} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  fullWidth: { flexBasis: '100%' },
  medal: {
    width: MEDAL_SIZE - SPACING.md,
    height: MEDAL_SIZE - SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.header,
  },
  text: { flexGrow: 1, alignSelf: 'stretch', gap: 2 },
  centered: { textAlign: 'center' },
}));
