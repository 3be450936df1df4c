import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { createImportSchema } from '../domain/csv/importSchema';
import { createEmptySummary } from '../domain/csv/importSummary';
import { parseInputValue } from '../domain/schemas/formValues';
import { useRecordForm } from './useRecordForm';
import { useSessionImport } from './useSessionImport';
import { useSettings } from './useSettings';

/**
 * The form that completes and saves the sessions of `analysis`, then opens the charging log.
 *
 * @returns {{ form, defaults, importProgress }} `defaults` is the `{ pricePerKwh, type }` entered so
 *   far, with null for a missing or invalid value.
 */
export function useImportForm(vehicle, analysis) {
  const navigation = useNavigation();
  const { elecPrice } = useSettings();
  const { progress, importSessions } = useSessionImport(vehicle);
  const schema = createImportSchema(analysis?.summary ?? createEmptySummary());
  const form = useRecordForm({
    schema,
    initialValues: { pricePerKwh: elecPrice },
    onSave: values => importSessions(analysis.sessions, values),
    onClose: () => navigation.popTo('ChargingLog', { vehicleId: vehicle.id }),
  });

  const inputs = useWatch({ control: form.methods.control });
  const defaults = {
    pricePerKwh: parseInputValue(schema, 'pricePerKwh', inputs.pricePerKwh),
    type: inputs.type || null,
  };
  return { form, defaults, importProgress: progress };
}
