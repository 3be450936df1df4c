import { useCallback, useRef } from 'react';
import { useCommit } from './useCommit';
import { useToast } from './useToast';

/** Returns a function that commits `deleteAction`, then offers `undoAction` in a toast. */
export function useUndoableDelete() {
  const commit = useCommit();
  const { showToast } = useToast();
  const pendingDeletesRef = useRef(new Set());

  return useCallback(
    async ({ message, deleteAction, undoAction }) => {
      const offerUndo = () =>
        showToast({ message, action: { label: 'Undo', onPress: undo } });
      // The toast holds the only copy of the record, so it returns when the undo is not saved.
      const undo = async () => (await commit(undoAction)) || offerUndo();

      // A double tap would offer two undos, and restore the record twice.
      const actionKey = JSON.stringify(deleteAction);
      if (pendingDeletesRef.current.has(actionKey)) {
        return false;
      }
      pendingDeletesRef.current.add(actionKey);
      const isDeleted = await commit(deleteAction);
      pendingDeletesRef.current.delete(actionKey);
      if (isDeleted) {
        offerUndo();
      }
      return isDeleted;
    },
    [commit, showToast],
  );
}
