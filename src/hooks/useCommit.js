import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { describeStorageProblem } from '../domain/storageMessages';
import { CollectionLockedError } from '../services/repository';
import { commitChange, loadUserData } from '../store/storageThunks';
import { useToast } from './useToast';

/**
 * Returns `commit(...actions)`, which saves the actions in one transaction and resolves to whether
 * that succeeded. It shows a toast for a failure and for each unlocked achievement.
 */
export function useCommit() {
  const dispatch = useDispatch();
  const { showToast } = useToast();

  return useCallback(
    async (...actions) => {
      try {
        const unlockedAchievements = await dispatch(commitChange(...actions));
        unlockedAchievements.forEach(({ title, icon }) =>
          showToast({ title: 'Achievement unlocked', message: title, icon }),
        );
        return true;
      } catch (error) {
        showToast(createFailureToast(error, () => dispatch(loadUserData())));
        return false;
      }
    },
    [dispatch, showToast],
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
