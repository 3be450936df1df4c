/** File access through the system's dialogs, which needs no permission. */
import {
  errorCodes,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

const TEMPORARY_DIRECTORY = `${Dirs.CacheDir}/transfer`;

/**
 * Opens the file dialog, and calls `readFile({ name, size, readText })` for the chosen file. Any
 * type can be chosen, because file providers label CSV and JSON files inconsistently. FileSystem
 * decodes the percent-encoded file:// URI of iOS and opens the content:// URI of Android itself.
 *
 * @returns The result of `readFile`, or null when the user cancels.
 */
async function pickFile(readFile) {
  const [file] = (await allowCancellation(pick())) ?? [];
  if (!file) {
    return null;
  }
  try {
    const { path, size } = await measureFile(file);
    return await readFile({
      name: file.name ?? 'Chosen file',
      size,
      readText: () => FileSystem.readFile(path),
    });
  } finally {
    // iOS returns a copy inside the app's sandbox. On Android, the URI is the user's original.
    if (Platform.OS === 'ios') {
      await removeTemporaryPath(file.uri);
    }
    await removeTemporaryPath(TEMPORARY_DIRECTORY);
  }
}

/** Some Android providers report a size of null, 0 or -1. A copy has the real one, without being read into memory. */
async function measureFile({ uri, size }) {
  if (size > 0) {
    return { path: uri, size };
  }
  const path = await createTemporaryPath('picked');
  await FileSystem.cp(uri, path);
  return { path, size: (await FileSystem.stat(path)).size };
}

/** Opens the save dialog. Resolves to true when the file is saved, and false when the user cancels. */
async function saveFile({ name, mimeType, text }) {
  try {
    const path = await createTemporaryPath(name);
    await FileSystem.writeFile(path, text);
    const results = await allowCancellation(
      saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName: name,
        mimeType,
        copy: true,
      }),
    );
    if (results?.[0].error) {
      throw new Error(`saveDocuments failed for ${name}: ${results[0].error}`);
    }
    return results !== null;
  } finally {
    await removeTemporaryPath(TEMPORARY_DIRECTORY);
  }
}

async function allowCancellation(dialogResult) {
  try {
    return await dialogResult;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** The directory is left over when the app was terminated with a dialog open. */
async function createTemporaryPath(name) {
  await removeTemporaryPath(TEMPORARY_DIRECTORY);
  await FileSystem.mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${name}`;
}

/** unlink rejects for a missing path, and a failed clean-up must not fail a finished transfer. */
function removeTemporaryPath(path) {
  return FileSystem.unlink(path).catch(() => {});
}

export const nativeFiles = { pickFile, saveFile };
