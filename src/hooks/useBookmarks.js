import { useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { selectBookmarkEntries } from '../store/selectors/bookmarkSelectors';
import { bookmarkAdded, bookmarkRemoved } from '../store/slices/bookmarksSlice';
import { useCommit } from './useCommit';
import { useUndoableDelete } from './useUndoableDelete';

/** `entries` has `{ bookmark, section, chapter }` for each bookmark, newest first. */
export function useBookmarks() {
  const entries = useSelector(selectBookmarkEntries);
  const commit = useCommit();
  const deleteWithUndo = useUndoableDelete();

  const isBookmarked = sectionId =>
    entries.some(({ section }) => section.id === sectionId);

  function toggleBookmark(sectionId) {
    return commit(
      isBookmarked(sectionId)
        ? bookmarkRemoved(sectionId)
        : bookmarkAdded({
            id: createUuid(),
            sectionId,
            createdAt: new Date().toISOString(),
          }),
    );
  }

  /** Removes `bookmark`, and offers Undo. */
  function deleteBookmark(bookmark) {
    return deleteWithUndo({
      message: 'Bookmark removed',
      deleteAction: bookmarkRemoved(bookmark.sectionId),
      undoAction: bookmarkAdded(bookmark),
    });
  }

  return { entries, isBookmarked, toggleBookmark, deleteBookmark };
}
