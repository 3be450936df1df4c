import { FormProvider } from 'react-hook-form';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { Button } from '../common/Button';
import { Screen } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';
import { ScrollBody } from '../layout/ScrollBody';

/** The screen of a `form` from useRecordForm. Save stays enabled, and focuses the first invalid input. */
export function FormScreen({ form, saveLabel, children, ...screenProps }) {
  const scrollProps = useFocusedInputScroll();
  return (
    <FormProvider {...form.methods}>
      <Screen hasCloseIcon {...screenProps}>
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
