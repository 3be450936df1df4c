import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../config/colors';
import { RADII, SPACING } from '../../config/layout';
import { SEVERITIES } from '../../content/warningLights';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';
import { LightSymbol } from './LightSymbol';

/** The symbol and appearance of `light`, above its severity and main action. */
export function LightSummary({ light }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, icon, tone } = SEVERITIES[light.severity];
  const { foreground, container } = TONES[tone];

  return (
    <View style={styles.card}>
      <View style={[styles.row, styles.dashboard]}>
        <LightSymbol light={light} size={96} />
        <Typography color="onHeaderVariant" style={styles.text}>
          {light.appearance}
        </Typography>
      </View>
      <View
        accessible
        style={[styles.row, { backgroundColor: colors[container] }]}
      >
        <Icon name={icon} size={28} color={foreground} />
        <View style={styles.text}>
          <Typography variant="overline" color={foreground}>
            {label}
          </Typography>
          <Typography variant="heading">{light.action}</Typography>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.result,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  dashboard: { paddingLeft: SPACING.sm, backgroundColor: colors.dashboard },
  text: { flex: 1 },
}));
