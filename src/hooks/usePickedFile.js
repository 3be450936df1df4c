import { useRef, useState } from 'react';
import { useTransferTask } from './useTransferTask';

/**
 * Lets the user choose a file, and reads it with the steps that `readText(text)` returns.
 *
 * @returns {{ file, refusal, progress, chooseFile }} `file` is `{ id, name, content }` or null.
 *   `refusal` says why the last chosen file cannot be used. Cancelling the dialog changes neither.
 */
export function usePickedFile(readText, progressLabel) {
  const { progress, runTask } = useTransferTask();
  const [state, setState] = useState({ file: null, refusal: null });
  const nextIdRef = useRef(1);

  function chooseFile() {
    return runTask(
      async ({ pickText, runSteps }) => {
        const picked = await pickText();
        if (picked) {
          const content = await runSteps(progressLabel, readText(picked.text));
          const id = nextIdRef.current++;
          setState({ file: { id, name: picked.name, content }, refusal: null });
        }
      },
      refusal => setState({ file: null, refusal }),
    );
  }

  return { ...state, progress, chooseFile };
}
