import { createSlice } from '@reduxjs/toolkit';

export const readingProgressSlice = createSlice({
  name: 'readingProgress',
  initialState: [],
  reducers: {
    /** The resume position is replaced. The furthest point and the completed flag never decrease. */
    readingPositionSaved(progressRecords, { payload: position }) {
      const progress = progressRecords.find(
        record => record.chapterId === position.chapterId,
      );
      if (!progress) {
        progressRecords.push(position);
        return;
      }
      Object.assign(progress, position, {
        maxSectionIndex: Math.max(
          progress.maxSectionIndex,
          position.maxSectionIndex,
        ),
        scrollPct: Math.max(progress.scrollPct, position.scrollPct),
        completed: progress.completed || position.completed,
      });
    },
  },
});

export const { readingPositionSaved } = readingProgressSlice.actions;
