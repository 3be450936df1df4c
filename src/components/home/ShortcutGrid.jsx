import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';

const SHORTCUTS = [
  {
    label: 'Warning lights',
    icon: 'car-brake-alert',
    tone: 'error',
    routeName: 'WarningLights',
  },
  {
    label: 'Help on the road',
    icon: 'lifebuoy',
    tone: 'warning',
    routeName: 'RoadHelp',
  },
  { label: 'Guide', icon: 'book-open-page-variant', routeName: 'GuideTab' },
  { label: 'Tools', icon: 'calculator-variant', routeName: 'ToolsTab' },
  { label: 'Garage', icon: 'garage-variant', routeName: 'GarageTab' },
  { label: 'More', icon: 'dots-horizontal', routeName: 'MoreTab' },
];

export function ShortcutGrid() {
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ label, icon, tone, routeName }) => (
        <Touchable
          key={routeName}
          aria-label={label}
          onPress={() => navigation.navigate(routeName)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} tone={tone} size={54} />
          <Typography variant="badge" style={styles.label}>
            {label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginTop: SPACING.xs,
  },
  shortcut: { width: '33.3%', alignItems: 'center', gap: 6 },
  label: { textAlign: 'center' },
});
