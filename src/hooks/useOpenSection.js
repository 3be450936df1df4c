import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { findSection } from '../content/guide';

/** Returns `openSection(sectionId)`. It pushes a Reader, so Back returns to the current screen. */
export function useOpenSection() {
  const navigation = useNavigation();
  return useCallback(
    sectionId =>
      navigation.push('Reader', {
        chapterId: findSection(sectionId).chapterId,
        sectionId,
      }),
    [navigation],
  );
}
