import { createSlice } from '@reduxjs/toolkit';
import { mergeProgress } from '../../domain/reading';

export const readingProgressSlice = createSlice({
  name: 'readingProgress',
  initialState: [],
  reducers: {
    readingPositionSaved(progressRecords, { payload: progress }) {
      const index = progressRecords.findIndex(
        record => record.chapterId === progress.chapterId,
      );
      if (index === -1) {
        progressRecords.push(progress);
      } else {
        progressRecords[index] = mergeProgress(
          progressRecords[index],
          progress,
        );
      }
    },
  },
});

export const { readingPositionSaved } = readingProgressSlice.actions;
