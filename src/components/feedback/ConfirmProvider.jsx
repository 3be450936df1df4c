import { useCallback, useState } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { RADII, SPACING } from '../../config/layout';
import { ConfirmContext } from '../../hooks/useConfirm';
import { Button } from '../common/Button';
import { Typography } from '../common/Typography';

const MAX_DIALOG_WIDTH = 420;

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(options => {
    // The keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ ...options, resolve }));
  }, []);

  function answer(isConfirmed) {
    request.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {/* Paper's Dialog does not hide the screen under it from screen readers. */}
      <View
        collapsable={false}
        aria-hidden={request !== null}
        style={styles.app}
      >
        {children}
      </View>
      {request && <ConfirmDialog request={request} onAnswer={answer} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({ request, onAnswer }) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  } = request;
  // On iOS, Paper puts a Dialog's maxWidth and maxHeight on an inner view, so they do not limit it.
  const { width, height } = useWindowDimensions();
  const dialogSize = { width: Math.min(width * 0.88, MAX_DIALOG_WIDTH) };
  const bodySize = { maxHeight: height * 0.8 };
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => onAnswer(false)}
        style={[styles.dialog, dialogSize]}
      >
        <ScrollView
          style={[styles.body, bodySize]}
          contentContainerStyle={styles.content}
        >
          <Typography role="heading" variant="subtitle">
            {title}
          </Typography>
          <Typography color="onSurfaceVariant">{message}</Typography>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel}
              variant="tonal"
              onPress={() => onAnswer(false)}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  dialog: { alignSelf: 'center', borderRadius: RADII.sheet },
  // Yoga would stretch the dialog to bodySize for the default flexGrow of 1.
  body: { flexGrow: 0 },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: 0 },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
