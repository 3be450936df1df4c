import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { Button } from '../common/Button';
import { Illustration } from '../common/Illustration';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Typography } from '../common/Typography';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { TransferFooter } from './TransferFooter';

/**
 * The screen that asks for a file, and says why the last one was refused.
 *
 * @param picker The result of usePickedFile.
 * @param facts ListRow props that say what happens next.
 */
export function FilePrompt({
  title,
  image,
  heading,
  message,
  facts,
  buttonLabel,
  picker,
}) {
  return (
    <Screen title={title}>
      <ScrollBody key={picker.refusal}>
        {picker.refusal && (
          <View role="alert" aria-live="polite">
            <Notice
              tone="error"
              icon="file-alert-outline"
              title="This file cannot be used"
              message={`${picker.refusal} Nothing was changed.`}
            />
          </View>
        )}
        <View style={styles.introduction}>
          <Illustration source={image} width={240} height={160} />
          <Typography role="heading" variant="subtitle" style={styles.centered}>
            {heading}
          </Typography>
          <Typography color="onSurfaceVariant" style={styles.centered}>
            {message}
          </Typography>
        </View>
        <RowGroup>
          {facts.map(fact => (
            <ListRow key={fact.title} {...fact} />
          ))}
        </RowGroup>
      </ScrollBody>
      <TransferFooter progress={picker.progress}>
        <Button
          variant="action"
          icon="folder-open-outline"
          label={buttonLabel}
          onPress={picker.chooseFile}
        />
      </TransferFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  centered: { textAlign: 'center' },
});
