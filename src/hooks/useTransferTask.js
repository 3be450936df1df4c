import { useEffect, useRef, useState } from 'react';
import { checkFileSize } from '../domain/transfer/fileLimits';
import { TransferError } from '../domain/transfer/TransferError';
import { runInSlices, waitForEventLoop } from './runInSlices';
import { useDeviceServices } from './useDeviceServices';

const READ_FAILURE_MESSAGE =
  'The file could not be opened. Check that it is downloaded to this phone and saved as UTF-8 text.';
const SAVE_FAILURE_MESSAGE =
  'The file could not be written. Check that there is free space, or choose another folder.';

/**
 * Runs one file task at a time, and stops it when the screen closes.
 *
 * @returns {{ progress, runTask }} `progress` is `{ label, fraction }`, or null when idle.
 *   `runTask(task, onRefusal)` resolves to the result of `task(tools)`. It resolves to undefined
 *   while another task runs, and after passing a TransferError's message to `onRefusal`.
 */
export function useTransferTask() {
  const { files } = useDeviceServices();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves once the label can be drawn, so call it before work that cannot be sliced. */
  function showProgress(label, fraction) {
    setProgress({ label, fraction });
    return waitForEventLoop();
  }

  const tools = {
    showProgress,

    async runSteps(label, steps) {
      await showProgress(label, 0);
      return runInSlices(steps, {
        signal: controllerRef.current.signal,
        onProgress: fraction => setProgress({ label, fraction }),
      });
    },

    /** Resolves to `{ name, text }`, or to null when the user cancels. */
    pickText: () =>
      files
        .pickFile(async ({ name, size, readText }) => {
          checkFileSize(size);
          await showProgress('Opening the file', 0);
          return { name, text: await readText() };
        })
        .catch(error => {
          throw error instanceof TransferError
            ? error
            : new TransferError(READ_FAILURE_MESSAGE);
        }),

    /** Resolves to whether the user saved the file. */
    async saveText(file) {
      await showProgress('Saving the file', 1);
      return files.saveFile(file).catch(() => {
        throw new TransferError(SAVE_FAILURE_MESSAGE);
      });
    },
  };

  async function runTask(task, onRefusal) {
    if (controllerRef.current) {
      return undefined;
    }
    controllerRef.current = new AbortController();
    try {
      return await task(tools);
    } catch (error) {
      if (error instanceof TransferError) {
        onRefusal(error.message);
      } else if (!controllerRef.current.signal.aborted) {
        throw error;
      }
      return undefined;
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, runTask };
}
