import { replaceUserData } from '../../dev/replaceUserData';
import { createRepository } from '../../src/services/repository';
import { createMemoryStorage } from './memoryStorage';

/** Returns a memory storage that holds `data`, a map of collection name to value. Logs are newest first. */
export async function createStorageWith(data, storageOptions) {
  const storage = createMemoryStorage(storageOptions);
  await replaceUserData(storage, data);
  return storage;
}

/** Returns the user data that a launch would load from `storage`. */
export async function readStoredData(storage) {
  return (await createRepository(storage).load()).data;
}
