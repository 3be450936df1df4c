import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * Returns `{ showToast, clearToasts }`. A toast is `{ message, title?, icon?, action? }`, where
 * `action` is `{ label, onPress }`. Call clearToasts before a change that invalidates a pending Undo.
 */
export function useToast() {
  return useContext(ToastContext);
}
