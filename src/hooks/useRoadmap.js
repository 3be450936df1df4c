import { useSelector } from 'react-redux';
import { selectRoadmapPhases } from '../store/selectors/roadmapSelectors';
import {
  roadmapStepChecked,
  roadmapStepUnchecked,
} from '../store/slices/roadmapSlice';
import { useCommit } from './useCommit';

/** `currentPhase` is the first phase with an unchecked step, or undefined when there is none. */
export function useRoadmap() {
  const phases = useSelector(selectRoadmapPhases);
  const commit = useCommit();

  return {
    phases,
    currentPhase: phases.find(phase => phase.completedFraction < 1),
    checkStep: stepId =>
      commit(
        roadmapStepChecked({ stepId, checkedAt: new Date().toISOString() }),
      ),
    uncheckStep: stepId => commit(roadmapStepUnchecked(stepId)),
  };
}
