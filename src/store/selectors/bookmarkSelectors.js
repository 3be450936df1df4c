import { createSelector } from '@reduxjs/toolkit';
import { findChapter, findSection } from '../../content/guide';
import { selectBookmarks } from './dataSelectors';

/** `{ bookmark, section, chapter }` for each bookmark of a known section, newest first. */
export const selectBookmarkEntries = createSelector(
  [selectBookmarks],
  bookmarks =>
    bookmarks
      .flatMap(bookmark => {
        const section = findSection(bookmark.sectionId);
        return section
          ? { bookmark, section, chapter: findChapter(section.chapterId) }
          : [];
      })
      .reverse()
      .sort(
        (first, second) =>
          Date.parse(second.bookmark.createdAt) -
          Date.parse(first.bookmark.createdAt),
      ),
);
