import { FormProvider } from 'react-hook-form';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Screen } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';
import { ScrollBody } from '../layout/ScrollBody';

/**
 * The screen of a `form` from useRecordForm. Save stays enabled, and focuses the first invalid input.
 *
 * @param onDelete Adds a header button named `deleteLabel`. Resolves to whether the record was deleted.
 */
export function FormScreen({
  form,
  saveLabel,
  deleteLabel,
  onDelete,
  children,
  ...screenProps
}) {
  const scrollProps = useFocusedInputScroll();
  const deleteButton = onDelete && (
    <IconButton
      icon="delete-outline"
      label={deleteLabel}
      color="error"
      onPress={() => form.runAndClose(onDelete)}
    />
  );
  return (
    <FormProvider {...form.methods}>
      <Screen hasCloseIcon actions={deleteButton} {...screenProps}>
        <ScrollBody {...scrollProps}>{children}</ScrollBody>
        <ScreenFooter>
          <Button
            variant="action"
            label={saveLabel}
            onPress={() => form.submit()}
          />
        </ScreenFooter>
      </Screen>
    </FormProvider>
  );
}
