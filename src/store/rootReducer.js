import { createAction } from '@reduxjs/toolkit';
import { EMPTY_USER_DATA } from './userDataReducer';

export const userDataLoaded = createAction('storage/loaded');
export const userDataSaved = createAction('storage/saved');
export const userDataCleared = createAction('storage/cleared');
export const corruptionAcknowledged = createAction(
  'storage/corruptionAcknowledged',
);

const INITIAL_STATE = { isLoaded: false, problems: {}, data: EMPTY_USER_DATA };

/** `data` mirrors storage: it changes only after the repository has read or written it. */
export function rootReducer(state = INITIAL_STATE, { type, payload }) {
  switch (type) {
    case userDataLoaded.type:
      return { isLoaded: true, problems: payload.problems, data: payload.data };
    case userDataSaved.type:
      return { ...state, data: { ...state.data, ...payload } };
    case userDataCleared.type:
      return { ...INITIAL_STATE, isLoaded: true };
    case corruptionAcknowledged.type:
      return {
        ...state,
        problems: Object.fromEntries(
          Object.entries(state.problems).filter(
            ([, problem]) => problem !== 'corrupt',
          ),
        ),
      };
    default:
      return state;
  }
}
