import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Only iOS sends the Will events. They come before its keyboard animation, and the Did events after. */
const IS_VISIBLE_BY_EVENT = {
  keyboardWillShow: true,
  keyboardDidShow: true,
  keyboardWillHide: false,
  keyboardDidHide: false,
};

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = Object.keys(IS_VISIBLE_BY_EVENT).map(eventName =>
      Keyboard.addListener(eventName, () =>
        setIsVisible(IS_VISIBLE_BY_EVENT[eventName]),
      ),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}
