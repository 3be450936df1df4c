import { TextInput } from 'react-native';
import { parseLocalDate } from '../../src/utils/dates';

/** The date picker stand-in: an input that picks the YYYY-MM-DD date typed into it. */
export function TextDatePicker({ onPick, onDismiss }) {
  function pickDate(text) {
    onPick(parseLocalDate(text));
    onDismiss();
  }
  return <TextInput aria-label="Pick a date" onChangeText={pickDate} />;
}
