import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 15_000;

/** Returns the time in epoch milliseconds. It updates periodically and on return to the foreground. */
export function useCurrentTime() {
  const [time, setTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setTime(Date.now());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return time;
}
