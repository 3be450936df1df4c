import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { corruptionAcknowledged } from '../store/rootReducer';
import {
  selectIsLoaded,
  selectStorageProblems,
} from '../store/selectors/dataSelectors';
import { loadUserData } from '../store/storageThunks';

/** Loads the user data on mount, and returns whether that has finished. */
export function useInitialLoad() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(loadUserData());
  }, [dispatch]);
  return useSelector(selectIsLoaded);
}

export function useStorageProblems() {
  const dispatch = useDispatch();
  return {
    problems: useSelector(selectStorageProblems),
    retryLoad: () => dispatch(loadUserData()),
    acknowledgeCorruption: () => dispatch(corruptionAcknowledged()),
  };
}
