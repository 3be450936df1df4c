import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * Returns `{ showToast, clearToasts }`. A toast is `{ message, title?, icon?, action?, isDeferrable? }`,
 * where `action` is `{ label, onPress }`. A deferrable toast waits for all others. Call clearToasts
 * before a change that invalidates a pending Undo.
 */
export function useToast() {
  return useContext(ToastContext);
}
