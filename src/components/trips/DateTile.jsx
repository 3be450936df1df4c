import { View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { formatDate } from '../../utils/dates';
import { Typography } from '../common/Typography';

/** The month and day of a local date, in place of a ListRow's icon tile. */
export function DateTile({ date }) {
  const styles = useStyles();
  const [month, day] = formatDate(date, 'MMM d').split(' ');
  return (
    <View style={styles.tile}>
      <Typography variant="badge" color="onSurfaceVariant">
        {month}
      </Typography>
      <Typography variant="strong" color="primary" style={styles.day}>
        {day}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    minWidth: 44,
    padding: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
  day: { marginTop: -2 },
}));
