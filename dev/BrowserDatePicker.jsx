import { isLocalDate, parseLocalDate, toLocalDate } from '../src/utils/dates';

const INPUT_STYLE = { minHeight: 44, padding: '0 12px', font: 'inherit' };

export function BrowserDatePicker({ value, maximumDate, onPick }) {
  return (
    <input
      type="date"
      aria-label="Pick a date"
      defaultValue={toLocalDate(value)}
      max={toLocalDate(maximumDate)}
      onChange={({ target }) =>
        isLocalDate(target.value) && onPick(parseLocalDate(target.value))
      }
      style={INPUT_STYLE}
    />
  );
}
