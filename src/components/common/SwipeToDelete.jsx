import { useLayoutEffect, useRef } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { IconButton } from './IconButton';

/**
 * Reveals a delete button on a left swipe. The screen must also offer a visible way to delete.
 * A new `recordId` resets the swipe state, because FlashList recycles rows.
 */
export function SwipeToDelete({ recordId, onDelete, children }) {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const hasOpenedRef = useRef(false);
  const renderDeleteButton = (progress, translation) => (
    <DeleteAction translation={translation} onDelete={onDelete} />
  );

  // A key would also reset the row, but would rebuild its views and gestures on every recycle.
  useLayoutEffect(() => {
    if (hasOpenedRef.current) {
      hasOpenedRef.current = false;
      // reset skips the animation, but only close disables the tap gesture of an open row, which
      // would cancel every press on the next record.
      swipeableRef.current.reset();
      swipeableRef.current.close();
    }
  }, [recordId]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={() => {
        hasOpenedRef.current = true;
      }}
      renderRightActions={renderDeleteButton}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

function DeleteAction({ translation, onDelete }) {
  const styles = useStyles();
  // Behind a closed row, the fill would show along the antialiased corners of its card.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: translation.value < 0 ? 1 : 0,
  }));
  return (
    <Animated.View aria-hidden style={[styles.action, visibilityStyle]}>
      <IconButton
        icon="delete"
        label="Delete"
        color="onError"
        tabIndex={-1}
        onPress={onDelete}
        style={styles.button}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  action: { width: 80, backgroundColor: colors.error },
  button: { flex: 1 },
}));
