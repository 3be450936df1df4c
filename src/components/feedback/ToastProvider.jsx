import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '../../config/layout';
import { ToastContext } from '../../hooks/useToast';
import { Toast } from './Toast';

const MAX_VISIBLE_TOAST_COUNT = 2;

/** Keeps toasts above the tab bar, the "+" button and a form's Save button. */
const BOTTOM_OFFSET = 92;

export function ToastProvider({ children }) {
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState([]);
  const nextIdRef = useRef(1);

  const contextValue = useMemo(
    () => ({
      showToast(toast) {
        const id = nextIdRef.current++;
        setToasts(queue => insertToast(queue, { ...toast, id }));
      },
      clearToasts: () => setToasts([]),
    }),
    [],
  );

  const removeToast = id =>
    setToasts(queue => queue.filter(toast => toast.id !== id));

  return (
    <ToastContext value={contextValue}>
      {children}
      <View
        // Android would flatten this view, and its live region with it.
        collapsable={false}
        aria-live="polite"
        style={[styles.stack, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      >
        {toasts.slice(0, MAX_VISIBLE_TOAST_COUNT).map(toast => (
          <Toast
            key={toast.id}
            toast={toast}
            onDismiss={() => removeToast(toast.id)}
          />
        ))}
      </View>
    </ToastContext>
  );
}

/** Appends `toast`, ahead of the deferrable toasts unless it is one. */
function insertToast(queue, toast) {
  const toasts = [...queue, toast];
  return [
    ...toasts.filter(({ isDeferrable }) => !isDeferrable),
    ...toasts.filter(({ isDeferrable }) => isDeferrable),
  ];
}

const styles = StyleSheet.create({
  stack: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
