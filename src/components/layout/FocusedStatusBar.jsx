import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Sets the status bar style only while its screen is focused; covered screens stay mounted. */
export function FocusedStatusBar({ isOnDarkBackground }) {
  const isFocused = useIsFocused();
  return isFocused ? (
    <StatusBar
      barStyle={isOnDarkBackground ? 'light-content' : 'dark-content'}
    />
  ) : null;
}
