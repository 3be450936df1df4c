import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` instead of navigating back on Android, while the calling component is mounted. */
export function useHardwareBack(onBack) {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handleBackPress(),
      );
      return () => subscription.remove();
    }
  }, []);
}
