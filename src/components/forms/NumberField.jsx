import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/layout';
import { IconButton } from '../common/IconButton';
import { TextField } from './TextField';

const MAX_NUMBER_TEXT_LENGTH = 24;

/** A TextField with a number pad. `isSigned` adds a sign button, because the iOS pad has no minus key. */
export function NumberField({
  isInteger = false,
  isSigned = false,
  ...fieldProps
}) {
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      maxLength={MAX_NUMBER_TEXT_LENGTH}
      selectTextOnFocus={!isSigned}
      leading={isSigned && <SignButton name={fieldProps.name} />}
      {...fieldProps}
    />
  );
}

function SignButton({ name }) {
  const { getValues, setValue } = useFormContext();

  function toggleSign() {
    const text = getValues(name).trim();
    const toggledText = text.startsWith('-') ? text.slice(1) : `-${text}`;
    setValue(name, toggledText, {
      shouldDirty: true,
      shouldValidate: toggledText !== '-',
    });
  }

  return (
    <IconButton
      icon="plus-minus-variant"
      label="Switch between plus and minus"
      color="accent"
      onPress={toggleSign}
      style={styles.signButton}
    />
  );
}

const styles = StyleSheet.create({
  signButton: { marginRight: -SPACING.md, zIndex: 1 },
});
