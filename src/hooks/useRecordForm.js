import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { pickChangedValues, toInputValues } from '../domain/schemas/formValues';
import { useConfirm } from './useConfirm';
import { useToday } from './useToday';

/**
 * The state of a screen that saves one record. It validates on blur and then on change, ignores a
 * second tap on Save, asks before discarding changes, and closes the screen after a save.
 *
 * @param schema A yup object schema.
 * @param initialValues Stored values, not text. They are read on mount only.
 * @param onSave `(values, changes)`, resolving to whether the save succeeded. `changes` has the
 *   edited fields only, and is what an edit must save.
 * @param onClose Replaces the default of going back after a save.
 */
export function useRecordForm({ schema, initialValues, onSave, onClose }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const today = useToday();
  const [initialInputValues] = useState(() =>
    toInputValues(schema, initialValues),
  );
  const methods = useForm({
    defaultValues: initialInputValues,
    resolver: yupResolver(schema),
    context: { today },
    mode: 'onTouched',
  });
  const phaseRef = useRef('editing');

  usePreventRemove(methods.formState.isDirty, async ({ data }) => {
    if (phaseRef.current === 'closing' || (await confirm(DISCARD_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  /** Runs `operation` unless another is running, and closes the screen when it resolves to true. */
  async function runAndClose(operation, closeScreen = navigation.goBack) {
    if (phaseRef.current !== 'editing') {
      return;
    }
    phaseRef.current = 'saving';
    Keyboard.dismiss();
    const isSuccessful = await operation();
    phaseRef.current = isSuccessful ? 'closing' : 'editing';
    if (isSuccessful && navigation.isFocused()) {
      closeScreen();
    }
  }

  const submit = methods.handleSubmit(values =>
    runAndClose(
      () =>
        onSave(
          values,
          pickChangedValues(values, methods.getValues(), initialInputValues),
        ),
      onClose,
    ),
  );

  return { methods, submit, runAndClose };
}

const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
