import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../../config/colors';
import { RADII, SPACING } from '../../../config/layout';
import { Icon } from '../../common/Icon';
import { ReaderText } from '../ReaderText';

const APPEARANCE_BY_LABEL = {
  Tip: { icon: 'lightbulb-on-outline', tone: 'success' },
  Example: { icon: 'calculator-variant-outline', tone: 'neutral' },
  Warning: { icon: 'alert-outline', tone: 'warning' },
};

export function Callout({ label = 'Tip', children }) {
  const { colors } = useTheme();
  const { icon, tone } = APPEARANCE_BY_LABEL[label];
  const { foreground, container } = TONES[tone];
  return (
    <View style={[styles.callout, { backgroundColor: colors[container] }]}>
      <View style={styles.header}>
        <Icon name={icon} size={20} color={foreground} />
        <ReaderText variant="smallStrong" color={foreground}>
          {label}
        </ReaderText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
