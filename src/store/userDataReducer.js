import { combineReducers, createAction } from '@reduxjs/toolkit';
import { convertRecords } from '../domain/convertRecords';
import { COLLECTION_NAMES } from '../domain/recordShapes';
import { achievementsSlice } from './slices/achievementsSlice';
import { bookmarksSlice } from './slices/bookmarksSlice';
import { chargeSessionsSlice } from './slices/chargeSessionsSlice';
import { garageSlice } from './slices/garageSlice';
import { maintenanceSlice } from './slices/maintenanceSlice';
import { quizAttemptsSlice } from './slices/quizAttemptsSlice';
import { readingProgressSlice } from './slices/readingProgressSlice';
import { roadmapSlice } from './slices/roadmapSlice';
import { settingsSlice } from './slices/settingsSlice';
import { tripsSlice } from './slices/tripsSlice';

/** Replaces every collection. The payload is a complete, validated user data object. */
export const backupRestored = createAction('userData/backupRestored');

const reduceSlices = combineReducers({
  settings: settingsSlice.reducer,
  vehicles: garageSlice.reducer,
  chargeSessions: chargeSessionsSlice.reducer,
  trips: tripsSlice.reducer,
  maintenanceItems: maintenanceSlice.reducer,
  readingProgress: readingProgressSlice.reducer,
  bookmarks: bookmarksSlice.reducer,
  quizAttempts: quizAttemptsSlice.reducer,
  roadmapChecks: roadmapSlice.reducer,
  achievements: achievementsSlice.reducer,
});

export const EMPTY_USER_DATA = reduceSlices(undefined, {
  type: 'userData/initialized',
});

/** Computes the user data after `action`. Only commitChange calls it: the store never runs it. */
export function reduceUserData(data, action) {
  if (backupRestored.match(action)) {
    return action.payload;
  }
  const nextData = reduceSlices(data, action);
  return convertUserData(
    nextData,
    data.settings.distanceUnit,
    nextData.settings.distanceUnit,
  );
}

function convertUserData(data, fromUnit, toUnit) {
  return Object.fromEntries(
    COLLECTION_NAMES.map(name => [
      name,
      convertRecords(name, data[name], fromUnit, toUnit),
    ]),
  );
}
