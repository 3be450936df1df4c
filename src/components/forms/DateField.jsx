import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useToday } from '../../hooks/useToday';
import { formatDate, parseLocalDate, toLocalDate } from '../../utils/dates';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';
import { FieldFrame } from './FieldFrame';

/** A local date up to today, bound to the field `name` of the enclosing form. */
export function DateField({ name, label, hint }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { DatePicker } = useDeviceServices();
  const today = useToday();
  const { field, fieldState } = useController({ name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText =
    field.value === today
      ? `Today, ${formatDate(today, 'MMM d')}`
      : formatDate(field.value);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${dateText}`}
        aria-expanded={isPickerOpen}
        onPress={togglePicker}
        style={[styles.input, fieldState.invalid && styles.invalidInput]}
      >
        <Typography variant="input" style={styles.date}>
          {dateText}
        </Typography>
        <Icon name={isPickerOpen ? 'chevron-up' : 'calendar-blank'} size={22} />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          value={parseLocalDate(field.value)}
          maximumDate={new Date()}
          accentColor={colors.accent}
          onPick={date => field.onChange(toLocalDate(date))}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalidInput: { borderColor: colors.error },
  date: { flex: 1 },
}));
