import { createSlice } from '@reduxjs/toolkit';

export const quizAttemptsSlice = createSlice({
  name: 'quizAttempts',
  initialState: [],
  reducers: {
    quizFinished(attempts, { payload: attempt }) {
      attempts.push(attempt);
    },
  },
});

export const { quizFinished } = quizAttemptsSlice.actions;
