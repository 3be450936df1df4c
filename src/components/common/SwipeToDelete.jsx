import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { IconButton } from './IconButton';

/**
 * Reveals a delete button on a left swipe. The screen must also offer a visible way to delete.
 * A new `recordId` resets the swipe state, because FlashList recycles rows.
 */
export function SwipeToDelete({ recordId, onDelete, children }) {
  const styles = useStyles();
  const renderDeleteButton = () => (
    <View aria-hidden style={styles.action}>
      <IconButton
        icon="delete"
        label="Delete"
        color="onError"
        tabIndex={-1}
        onPress={onDelete}
        style={styles.button}
      />
    </View>
  );

  return (
    <Swipeable
      key={recordId}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  action: { width: 80, backgroundColor: colors.error },
  button: { flex: 1 },
}));
