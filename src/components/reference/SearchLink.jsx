import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';

/** A button for a navy header that looks like a search field. */
export function SearchLink({ onPress }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.field} onPress={onPress}>
      <Icon name="magnify" size={22} color="onHeader" />
      <Typography color="onHeader" style={styles.label}>
        Search everything
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.headerOutline,
    backgroundColor: colors.headerSurface,
  },
  label: { flex: 1 },
}));
