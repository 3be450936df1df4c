import { useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { APP_IMAGES } from '../../content/appImages';
import { useCsvAnalysis } from '../../hooks/useCsvAnalysis';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { useImportForm } from '../../hooks/useImportForm';
import { formatCount } from '../../utils/formatNumber';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { ColumnList } from './ColumnList';
import { COLUMN_ROLES } from './columnRoles';
import { ColumnSheet } from './ColumnSheet';
import { FileRow } from './FileRow';
import { ImportRows } from './ImportRows';
import { ImportSummary } from './ImportSummary';
import { MissingValuesCard } from './MissingValuesCard';
import { QuestionCard } from './QuestionCard';
import { TransferFooter } from './TransferFooter';

/** Previews the import of a table, and saves it. `picker` is the result of usePickedFile. */
export function ImportReview({ title, vehicle, picker }) {
  const table = picker.file.content;
  const { analysis, progress, answerQuestion, chooseColumn } = useCsvAnalysis(
    table,
    vehicle.id,
  );
  const { form, defaults, importProgress } = useImportForm(vehicle, analysis);
  const [sheetRole, setSheetRole] = useState(null);
  const scrollProps = useFocusedInputScroll();
  const missingValuesOffsetRef = useRef(0);

  // A short file is analyzed again within one slice, so its preview stays in place.
  const isRecalculating = progress?.fraction > 0;
  const hasPreview =
    analysis &&
    !isRecalculating &&
    !analysis.columnProblem &&
    analysis.questions.every(({ answer }) => answer !== undefined);

  function openSheet(role) {
    Keyboard.dismiss();
    setSheetRole(role);
  }

  async function submit() {
    await form.submit();
    // The form focuses an invalid input, but the charge type has none to focus.
    if (form.methods.getFieldState('type').invalid) {
      scrollProps.ref.current?.scrollTo({ y: missingValuesOffsetRef.current });
    }
  }

  function getMainAction({ columnProblem, sessions }) {
    if (columnProblem) {
      const { role } = columnProblem;
      return {
        label: `Choose the ${COLUMN_ROLES[role].label.toLowerCase()} column`,
        onPress: () => openSheet(role),
      };
    }
    return sessions.length > 0
      ? {
          label: `Import ${formatCount(sessions.length, 'session')}`,
          onPress: submit,
        }
      : null;
  }

  const mainAction = analysis && getMainAction(analysis);
  const sheet = sheetRole && (
    <ColumnSheet
      role={sheetRole}
      analysis={analysis}
      onChoose={chooseColumn}
      onClose={() => setSheetRole(null)}
    />
  );

  return (
    <FormProvider {...form.methods}>
      <Screen title={title} overlay={sheet}>
        <ScrollBody {...scrollProps}>
          <FileRow
            icon="file-delimited-outline"
            name={picker.file.name}
            subtitle={formatCount(table.rows.length, 'row')}
            onChooseFile={picker.chooseFile}
          />
          {table.hasUnreadableCharacters && (
            <Notice
              tone="warning"
              icon="alert-outline"
              title="Some characters cannot be read"
              message='To keep accents and currency signs, save the file as "CSV UTF-8" and choose it again.'
            />
          )}
          {analysis?.columnProblem && (
            <Notice
              tone="warning"
              icon="table-column"
              title="A column is needed"
              message={analysis.columnProblem.message}
            />
          )}
          {analysis?.questions.map(question => (
            <QuestionCard
              key={question.id}
              question={question}
              onAnswer={answerQuestion}
            />
          ))}
          {isRecalculating && (
            <EmptyState
              image={APP_IMAGES.emptyCharging}
              title="Preparing your preview"
              message="A long history takes a moment. Nothing is saved until you import it."
            />
          )}
          {hasPreview && (
            <>
              <ImportSummary
                analysis={analysis}
                vehicle={vehicle}
                pricePerKwh={defaults.pricePerKwh}
              />
              <MissingValuesCard
                summary={analysis.summary}
                onLayout={({ nativeEvent }) => {
                  missingValuesOffsetRef.current = nativeEvent.layout.y;
                }}
              />
              <ImportRows analysis={analysis} defaults={defaults} />
            </>
          )}
          {analysis && (
            <ColumnList analysis={analysis} onOpenRole={openSheet} />
          )}
        </ScrollBody>
        <TransferFooter
          progress={importProgress ?? picker.progress ?? progress}
        >
          {mainAction && <Button variant="action" {...mainAction} />}
        </TransferFooter>
      </Screen>
    </FormProvider>
  );
}
