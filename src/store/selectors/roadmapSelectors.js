import { createSelector } from '@reduxjs/toolkit';
import ROADMAP_PHASES from '../../content/roadmap.json';
import { selectRoadmapChecks } from './dataSelectors';

/** Every phase, with `isChecked` on each step and `completedFraction` from 0 to 1. */
export const selectRoadmapPhases = createSelector(
  [selectRoadmapChecks],
  checks => {
    const checkedStepIds = new Set(checks.map(check => check.stepId));
    return ROADMAP_PHASES.map(phase => {
      const steps = phase.steps.map(step => ({
        ...step,
        isChecked: checkedStepIds.has(step.id),
      }));
      const checkedCount = steps.filter(step => step.isChecked).length;
      return {
        ...phase,
        steps,
        completedFraction: checkedCount / steps.length,
      };
    });
  },
);
