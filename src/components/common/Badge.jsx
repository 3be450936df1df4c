import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../config/colors';
import { RADII, SPACING } from '../../config/layout';
import { Icon } from './Icon';
import { Typography } from './Typography';

export function Badge({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Typography variant="badge" color={foreground} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
