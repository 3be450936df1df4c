import { createRepository } from '../src/services/repository';
import { EMPTY_USER_DATA } from '../src/store/userDataReducer';

/** Clears `storage` and writes `data`, a map of collection name to value, through the repository. */
export async function replaceUserData(storage, data) {
  const repository = createRepository(storage);
  const settings = { ...EMPTY_USER_DATA.settings, ...data.settings };
  await repository.clear();
  await repository.save({ ...data, settings }, settings.distanceUnit);
}
