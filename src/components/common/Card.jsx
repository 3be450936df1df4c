import { View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Touchable } from './Touchable';

/** A padded surface. With `onPress` the whole card is one control. */
export function Card({ style, onPress, ...viewProps }) {
  const styles = useStyles();
  return onPress ? (
    <Touchable style={[styles.card, style]} onPress={onPress} {...viewProps} />
  ) : (
    <View style={[styles.card, style]} {...viewProps} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.cardShadow}`,
  },
}));
