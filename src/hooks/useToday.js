import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toLocalDate } from '../utils/dates';

const getToday = () => toLocalDate(new Date());

/** Returns today's local date. It updates at midnight and on return to the foreground. */
export function useToday() {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const updateToday = () => setToday(getToday());
    const midnightTimer = setTimeout(
      updateToday,
      startOfTomorrow() - Date.now() + 1000,
    );
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [today]);

  return today;
}
