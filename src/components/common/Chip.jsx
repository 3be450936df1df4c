import { View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A small pill inside a full-size touch target. */
export function Chip({ label, isSelected = false, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Typography
          variant="label"
          color={isSelected ? 'onPrimary' : 'onSurface'}
          numberOfLines={1}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

/** Lays out chips in rows that wrap. */
export function ChipRow({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.row, style]} {...viewProps} />;
}

/** Chips of which one is selected. `options` is `{ value, label }[]`. */
export function FilterChips({ label, options, value, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 6 },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedPill: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
