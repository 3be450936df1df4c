import { View } from 'react-native';
import { RADII, SPACING } from '../../../config/layout';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useBookmarks } from '../../../hooks/useBookmarks';
import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { Sheet } from '../../common/Sheet';
import { Touchable } from '../../common/Touchable';
import { Typography } from '../../common/Typography';

export function ContentsSheet({
  chapter,
  currentIndex,
  onSelectSection,
  onTakeQuiz,
  onClose,
}) {
  const styles = useStyles();
  const { isBookmarked } = useBookmarks();

  return (
    <Sheet
      overline={`Chapter ${chapter.order}`}
      title="Contents"
      onClose={onClose}
    >
      <View style={styles.list}>
        {chapter.sections.map(({ id, heading }, index) => {
          const isCurrent = index === currentIndex;
          const label = [
            heading,
            isCurrent && 'current section',
            isBookmarked(id) && 'bookmarked',
          ]
            .filter(Boolean)
            .join(', ');
          return (
            <Touchable
              key={id}
              aria-label={label}
              onPress={() => onSelectSection(index)}
              style={[styles.row, isCurrent && styles.currentRow]}
            >
              <Typography
                variant="label"
                color="onSurfaceVariant"
                style={styles.number}
              >
                {index + 1}
              </Typography>
              <Typography
                variant={isCurrent ? 'strong' : 'body'}
                style={styles.heading}
              >
                {heading}
              </Typography>
              {isBookmarked(id) && (
                <Icon name="bookmark" size={20} color="accent" />
              )}
            </Touchable>
          );
        })}
      </View>
      <Button variant="tonal" label="Take quiz" onPress={onTakeQuiz} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { marginHorizontal: -SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
  },
  currentRow: { backgroundColor: colors.surfaceVariant },
  number: { minWidth: SPACING.lg, textAlign: 'center' },
  heading: { flex: 1 },
}));
