import { useSelector } from 'react-redux';
import { selectChapterSummaries } from '../store/selectors/guideSelectors';

/** Returns `{ chapter, readFraction, isInProgress, isCompleted, updatedAt, bestAttempt }` for each chapter. */
export function useChapterSummaries() {
  return useSelector(selectChapterSummaries);
}

export function useChapterSummary(chapterId) {
  return useChapterSummaries().find(({ chapter }) => chapter.id === chapterId);
}
