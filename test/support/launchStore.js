import { createAppStore } from '../../src/store/createAppStore';
import { commitChange, loadUserData } from '../../src/store/storageThunks';

/** Creates a store on `storage` and loads it, as a launch of the app does. */
export async function launchStore(storage) {
  const store = createAppStore(storage);
  await store.dispatch(loadUserData());
  return {
    ...store,
    getData: () => store.getState().data,
    commit: (...actions) => store.dispatch(commitChange(...actions)),
  };
}
