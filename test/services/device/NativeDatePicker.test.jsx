import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '../../../src/services/device/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const MAXIMUM_DATE = new Date(2027, 0, 10);

/** Returns the options that the library received on this platform, and the picker's callbacks. */
function openPicker() {
  const callbacks = { onPick: jest.fn(), onDismiss: jest.fn() };
  render(
    <NativeDatePicker
      value={new Date(2027, 0, 5)}
      maximumDate={MAXIMUM_DATE}
      {...callbacks}
    />,
  );
  const libraryFunction =
    Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return { libraryOptions: libraryFunction.mock.lastCall[0], ...callbacks };
}

test('passes the maximum date to the native picker', () => {
  expect(openPicker().libraryOptions.maximumDate).toBe(MAXIMUM_DATE);
});

test('reports the picked date', () => {
  const { libraryOptions, onPick } = openPicker();
  const pickedDate = new Date(2027, 0, 3);

  libraryOptions.onValueChange({ nativeEvent: {} }, pickedDate);

  expect(onPick).toHaveBeenCalledWith(pickedDate);
});

test('closes after a pick on Android only', () => {
  const { libraryOptions, onDismiss } = openPicker();

  libraryOptions.onValueChange({ nativeEvent: {} }, new Date(2027, 0, 3));

  expect(onDismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
