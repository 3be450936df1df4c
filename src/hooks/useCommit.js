import { useCallback, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { describeStorageProblem } from '../domain/storageMessages';
import { CollectionLockedError } from '../services/repository';
import { commitChange, loadUserData } from '../store/storageThunks';
import { useToast } from './useToast';

/**
 * Returns `commit(...actions)`, which saves the actions in one transaction and resolves to whether
 * that succeeded. It shows a toast for a failure and for each unlocked achievement.
 *
 * @param isAutosave Shows only the first failure while the calling component is mounted.
 */
export function useCommit({ isAutosave = false } = {}) {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const hasFailedRef = useRef(false);

  return useCallback(
    async (...actions) => {
      try {
        const unlockedAchievements = await dispatch(commitChange(...actions));
        unlockedAchievements.forEach(({ title, icon }) =>
          showToast({
            title: 'Achievement unlocked',
            message: title,
            icon,
            isDeferrable: true,
          }),
        );
        return true;
      } catch (error) {
        if (!(isAutosave && hasFailedRef.current)) {
          showToast(createFailureToast(error, () => dispatch(loadUserData())));
        }
        hasFailedRef.current = true;
        return false;
      }
    },
    [dispatch, isAutosave, showToast],
  );
}

function createFailureToast(error, retryLoad) {
  const toast = { title: 'Could not save', icon: 'alert-circle' };
  if (error instanceof CollectionLockedError) {
    return {
      ...toast,
      message: describeStorageProblem(error.problem, [error.collectionName]),
      action: { label: 'Retry', onPress: retryLoad },
    };
  }
  return {
    ...toast,
    message: 'Check that your phone has free space, then try again.',
  };
}
