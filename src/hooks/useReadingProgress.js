import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import {
  createProgress,
  isReadingInOrder,
  mergeProgress,
} from '../domain/reading';
import { selectChapterProgress } from '../store/selectors/guideSelectors';
import { readingPositionSaved } from '../store/slices/readingProgressSlice';
import { useCommit } from './useCommit';

const SAVE_INTERVAL_MS = 2000;

/**
 * Saves the progress of `chapter`: at most once per SAVE_INTERVAL_MS while scrolling, and at once
 * on completion, on leaving and on entering the background. A save does not re-render the caller.
 */
export function useReadingProgress(chapter) {
  const store = useStore();
  const commit = useCommit({ isAutosave: true });
  const [initialProgress] = useState(() =>
    selectChapterProgress(store.getState(), chapter.id),
  );
  // The furthest point of this visit, so that the next save includes what a failed one lost.
  const visitProgressRef = useRef(undefined);
  const timerRef = useRef(null);

  const saveProgress = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = null;
    commit(
      readingPositionSaved({
        ...visitProgressRef.current,
        updatedAt: new Date().toISOString(),
      }),
    );
  }, [commit]);

  useFocusEffect(
    useCallback(() => {
      const savePendingProgress = () =>
        timerRef.current !== null && saveProgress();
      const subscription = AppState.addEventListener(
        'change',
        savePendingProgress,
      );
      return () => {
        subscription.remove();
        savePendingProgress();
      };
    }, [saveProgress]),
  );

  /** Takes the argument of the `onUserScroll` callback of useChapterScroll. */
  function recordScroll(scroll) {
    const visitProgress = visitProgressRef.current;
    const storedProgress = selectChapterProgress(store.getState(), chapter.id);
    const isReading = [visitProgress, storedProgress].some(progress =>
      isReadingInOrder(progress, scroll.startSectionIndex),
    );
    if (!isReading) {
      return;
    }
    visitProgressRef.current = mergeProgress(
      visitProgress,
      createProgress(chapter, scroll),
    );
    if (scroll.isAtEnd && !visitProgress?.completed) {
      saveProgress();
    } else {
      timerRef.current ??= setTimeout(saveProgress, SAVE_INTERVAL_MS);
    }
  }

  return { initialProgress, recordScroll };
}

/** Returns a function that completes `chapter` without scrolling through it. */
export function useMarkAsRead(chapter) {
  const commit = useCommit();
  return () =>
    commit(
      readingPositionSaved({
        ...createProgress(chapter, { isAtEnd: true }),
        updatedAt: new Date().toISOString(),
      }),
    );
}
