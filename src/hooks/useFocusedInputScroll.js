import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** Leaves space under the input for its hint or error. */
const INPUT_BOTTOM_MARGIN = 56;

/** Returns ScrollView props that keep the focused input visible when the keyboard shrinks the view. */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    const scrollView = scrollViewRef.current;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (x, y, width, height) => {
        // In a very short viewport the margin gives way, so that the input's top stays visible.
        const requiredOffset = Math.min(
          y + height + INPUT_BOTTOM_MARGIN - viewportRef.current.height,
          y,
        );
        if (requiredOffset > viewportRef.current.offset) {
          scrollView.scrollTo({ y: requiredOffset });
        }
      },
    );
  }, []);

  // iOS resizes the view before keyboardDidShow and Android after it, so both events reveal.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  function revealIfKeyboardVisible() {
    if (Keyboard.isVisible()) {
      revealFocusedInput();
    }
  }

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      revealIfKeyboardVisible();
    },
    onContentSizeChange: revealIfKeyboardVisible,
  };
}
