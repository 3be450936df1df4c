import { View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A choice among a few `options`, each `{ value, label, accessibilityLabel? }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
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
            style={[
              styles.segment,
              isLargeText && styles.contentSizedSegment,
              isSelected && styles.selectedSegment,
            ]}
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
    flexWrap: 'wrap',
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.input,
  },
  contentSizedSegment: { flexBasis: 'auto', maxWidth: '100%' },
  selectedSegment: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
