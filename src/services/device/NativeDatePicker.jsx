import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** A date picker that is open while it is mounted: a dialog on Android, an inline calendar on iOS. */
export const NativeDatePicker =
  Platform.OS === 'android' ? AndroidDateDialog : IosCalendar;

function AndroidDateDialog({ value, maximumDate, onPick, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onValueChange: (event, date) => {
        onPick(date);
        onDismiss();
      },
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function IosCalendar({ value, maximumDate, accentColor, onPick }) {
  // Turning the month and year wheel also changes the value, so the calendar stays open after a pick.
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      maximumDate={maximumDate}
      accentColor={accentColor}
      onValueChange={(event, date) => onPick(date)}
    />
  );
}
