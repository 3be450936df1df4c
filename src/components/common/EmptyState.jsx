import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Typography } from './Typography';

/** `image` is one of APP_IMAGES. `action` is `{ label, icon?, onPress }`. */
export function EmptyState({ image, title, message, action, children }) {
  return (
    <View style={styles.container}>
      <Illustration source={image} width={240} height={160} />
      <Typography role="heading" variant="subtitle" style={styles.centered}>
        {title}
      </Typography>
      <Typography color="onSurfaceVariant" style={styles.centered}>
        {message}
      </Typography>
      {action && <Button variant="action" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  centered: { textAlign: 'center' },
  action: { marginTop: SPACING.md },
});
