import { createSlice } from '@reduxjs/toolkit';

export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState: [],
  reducers: {
    bookmarkAdded(bookmarks, { payload: bookmark }) {
      if (
        !bookmarks.some(({ sectionId }) => sectionId === bookmark.sectionId)
      ) {
        bookmarks.push(bookmark);
      }
    },
    bookmarkRemoved: (bookmarks, { payload: sectionId }) =>
      bookmarks.filter(bookmark => bookmark.sectionId !== sectionId),
  },
});

export const { bookmarkAdded, bookmarkRemoved } = bookmarksSlice.actions;
