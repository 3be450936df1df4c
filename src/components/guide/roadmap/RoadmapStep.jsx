import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SPACING } from '../../../config/layout';
import { findCalculator } from '../../../content/calculators';
import { findSection } from '../../../content/guide';
import { ROADMAP_SCREENS } from '../../../content/roadmapScreens';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { useVehicleList } from '../../../hooks/useVehicle';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import { Typography } from '../../common/Typography';
import { TextLink } from '../TextLink';

const CHECKBOX_SIZE = 24;

export function RoadmapStep({ step, onToggle }) {
  const styles = useStyles();
  const { text, detail, isChecked } = step;
  return (
    <View style={styles.step}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`${text}. ${detail}`}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'check-circle' : 'checkbox-blank-circle-outline'}
          size={CHECKBOX_SIZE}
          color={isChecked ? 'success' : 'outline'}
        />
        <View style={styles.text}>
          <Typography
            variant="strong"
            color={isChecked ? 'onSurfaceVariant' : 'onSurface'}
          >
            {text}
          </Typography>
          <Typography variant="caption" color="onSurfaceVariant">
            {detail}
          </Typography>
        </View>
      </Touchable>
      <TextLink {...useStepLink(step)} style={styles.link} />
    </View>
  );
}

/** Returns the icon, label and handler of the link to the step's section, calculator or screen. */
function useStepLink({ sectionId, calculatorId, screen }) {
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const hasVehicle = useVehicleList().length > 0;

  if (sectionId) {
    return {
      icon: 'book-open-page-variant-outline',
      label: findSection(sectionId).heading,
      onPress: () => openSection(sectionId),
    };
  }
  if (calculatorId) {
    return {
      icon: 'calculator-variant-outline',
      label: `${findCalculator(calculatorId).title} calculator`,
      onPress: () => navigation.navigate('Calculator', { calculatorId }),
    };
  }
  const routeName =
    screen === 'VehicleEdit' && hasVehicle ? 'GarageTab' : screen;
  const { icon, label, isTab } = ROADMAP_SCREENS[routeName];
  return {
    icon,
    label,
    onPress: () =>
      isTab
        ? navigation.popTo('Tabs', { screen: routeName })
        : navigation.navigate(routeName),
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: {
    marginHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  checkbox: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.md },
  text: { flex: 1, gap: 2 },
  link: { marginLeft: CHECKBOX_SIZE + SPACING.md },
}));
