import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { RADII, SPACING } from '../../config/layout';
import { ConfirmContext } from '../../hooks/useConfirm';
import { Button } from '../common/Button';
import { Typography } from '../common/Typography';

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );

  function answer(isConfirmed) {
    request.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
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
  return (
    <Portal>
      <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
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
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: 0 },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
