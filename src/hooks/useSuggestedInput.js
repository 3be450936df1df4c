import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';

/**
 * Keeps the form field `name` equal to `suggestedText` until the user edits it.
 *
 * @param isEnabled False for a saved record, whose fields are never replaced.
 * @returns {{ isSuggested, onEdit }} Pass `onEdit` to the field.
 */
export function useSuggestedInput(name, suggestedText, isEnabled) {
  const { setValue } = useFormContext();
  const [isSuggested, setIsSuggested] = useState(isEnabled);

  useEffect(() => {
    if (isSuggested) {
      setValue(name, suggestedText, { shouldValidate: suggestedText !== '' });
    }
  }, [isSuggested, name, setValue, suggestedText]);

  return { isSuggested, onEdit: () => setIsSuggested(false) };
}
