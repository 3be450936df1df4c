import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../config/colors';
import { RADII } from '../../config/layout';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'neutral', size = 44 }) {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[container] },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
});
