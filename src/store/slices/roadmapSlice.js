import { createSlice } from '@reduxjs/toolkit';

export const roadmapSlice = createSlice({
  name: 'roadmap',
  initialState: [],
  reducers: {
    roadmapStepChecked(checks, { payload: check }) {
      if (!checks.some(({ stepId }) => stepId === check.stepId)) {
        checks.push(check);
      }
    },
    roadmapStepUnchecked: (checks, { payload: stepId }) =>
      checks.filter(check => check.stepId !== stepId),
  },
});

export const { roadmapStepChecked, roadmapStepUnchecked } =
  roadmapSlice.actions;
