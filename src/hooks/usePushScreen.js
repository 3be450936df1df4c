import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns `pushScreen(routeName, params)`. It does nothing once the calling screen has lost focus,
 * because `push`, unlike `navigate`, adds a screen for each press of a double tap.
 */
export function usePushScreen() {
  const navigation = useNavigation();
  return useCallback(
    (routeName, params) => {
      if (navigation.isFocused()) {
        navigation.push(routeName, params);
      }
    },
    [navigation],
  );
}
