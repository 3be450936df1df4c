import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../config/colors';
import { RADII, SPACING } from '../../config/layout';
import { Button } from './Button';
import { Icon } from './Icon';
import { Typography } from './Typography';

/** A tinted message. `action` is `{ label, onPress }`. */
export function Notice({
  message,
  title,
  icon = 'information-outline',
  tone = 'neutral',
  action,
}) {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.text}>
        {title && (
          <Typography variant="label" color={foreground}>
            {title}
          </Typography>
        )}
        <Typography variant="caption">{message}</Typography>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
});
