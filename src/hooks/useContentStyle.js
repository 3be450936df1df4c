import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ADD_BUTTON_CLEARANCE,
  CONTENT_COLUMN,
  SPACING,
} from '../config/layout';

/** Returns the contentContainerStyle of a scrolling screen, clear of the home bar and the "+" button. */
export function useContentStyle(hasAddButton = false) {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      ...CONTENT_COLUMN,
      paddingTop: SPACING.xs,
      paddingBottom:
        bottom + (hasAddButton ? ADD_BUTTON_CLEARANCE : SPACING.xl),
    }),
    [bottom, hasAddButton],
  );
}
