import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { IconButton } from './IconButton';

/** The floating "+" button. The list under it needs `hasAddButton`. */
export function AddButton({ icon = 'plus', label, onPress }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      icon={icon}
      label={label}
      color="onAction"
      onPress={onPress}
      style={[styles.button, { bottom: insets.bottom + SPACING.screen }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.screen,
    width: 58,
    height: 58,
    borderRadius: RADII.button,
    backgroundColor: colors.action,
    boxShadow: `0 4px 12px ${colors.raisedShadow}`,
  },
}));
