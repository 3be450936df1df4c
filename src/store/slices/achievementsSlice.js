import { createSlice } from '@reduxjs/toolkit';

export const achievementsSlice = createSlice({
  name: 'achievements',
  initialState: [],
  reducers: {
    achievementsUnlocked: {
      prepare: ids => ({
        payload: ids.map(id => ({ id, unlockedAt: new Date().toISOString() })),
      }),
      reducer: (achievements, { payload }) => achievements.concat(payload),
    },
  },
});

export const { achievementsUnlocked } = achievementsSlice.actions;
