import { View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A choice among a few `options`, each `{ value, label, accessibilityLabel? }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Typography
              variant="label"
              color={isSelected ? 'onPrimary' : 'onSurface'}
              style={styles.label}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.input,
  },
  selectedSegment: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
