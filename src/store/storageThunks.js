import { COLLECTION_NAMES } from '../domain/recordShapes';
import { userDataCleared, userDataLoaded, userDataSaved } from './rootReducer';
import { selectNewlyEarnedAchievements } from './selectors/achievementSelectors';
import { achievementsUnlocked } from './slices/achievementsSlice';
import { reduceUserData } from './userDataReducer';

export function loadUserData() {
  return (dispatch, getState, { repository, enqueue }) =>
    enqueue(async () => {
      dispatch(userDataLoaded(await repository.load()));
    });
}

export function clearUserData() {
  return (dispatch, getState, { repository, enqueue }) =>
    enqueue(async () => {
      await repository.clear();
      dispatch(userDataCleared());
    });
}

/**
 * The write path of every change: reduces `actions`, writes the changed collections in one
 * transaction, then updates the state. Rejects, with the state unchanged, when the write fails.
 *
 * @returns The achievements that the change unlocked.
 */
export function commitChange(...actions) {
  return (dispatch, getState, { repository, enqueue }) => {
    async function saveActions(actionsToSave) {
      const { data } = getState();
      const nextData = actionsToSave.reduce(reduceUserData, data);
      const changedNames = COLLECTION_NAMES.filter(
        name => nextData[name] !== data[name],
      );
      if (changedNames.length > 0) {
        const changedData = Object.fromEntries(
          changedNames.map(name => [name, nextData[name]]),
        );
        await repository.save(changedData, nextData.settings.distanceUnit);
        dispatch(userDataSaved(changedData));
      }
    }

    async function unlockAchievements() {
      const earned = selectNewlyEarnedAchievements(getState());
      if (earned.length === 0) {
        return earned;
      }
      try {
        await saveActions([
          achievementsUnlocked(earned.map(achievement => achievement.id)),
        ]);
        return earned;
      } catch {
        // The change itself is saved. The next commit finds these achievements again.
        return [];
      }
    }

    return enqueue(async () => {
      await saveActions(actions);
      return unlockAchievements();
    });
  };
}
