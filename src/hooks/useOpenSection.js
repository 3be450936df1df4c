import { useCallback } from 'react';
import { findSection } from '../content/guide';
import { usePushScreen } from './usePushScreen';

/** Returns `openSection(sectionId)`. It pushes a Reader, so Back returns to the current screen. */
export function useOpenSection() {
  const pushScreen = usePushScreen();
  return useCallback(
    sectionId =>
      pushScreen('Reader', {
        chapterId: findSection(sectionId).chapterId,
        sectionId,
      }),
    [pushScreen],
  );
}
