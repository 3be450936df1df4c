import { configureStore } from '@reduxjs/toolkit';
import { createRepository } from '../services/repository';
import { rootReducer } from './rootReducer';
import { createWriteQueue } from './writeQueue';

export function createAppStore(storage) {
  const extraArgument = {
    repository: createRepository(storage),
    enqueue: createWriteQueue(),
  };

  return configureStore({
    reducer: rootReducer,
    // The two development checks traverse every record on every action, which stalls a long log.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}
