import { useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { CURRENCY_OPTIONS } from '../../config/options';
import { pricesSchema } from '../../domain/schemas/pricesSchema';
import { getUnitLabels } from '../../domain/units';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useSettings } from '../../hooks/useSettings';
import { useSettingsActions } from '../../hooks/useSettingsActions';

export function PricesScreen() {
  const settings = useSettings();
  const { savePrices } = useSettingsActions();
  const form = useRecordForm({
    schema: pricesSchema,
    initialValues: settings,
    onSave: (values, changes) => savePrices(changes),
  });
  const currency = useWatch({
    control: form.methods.control,
    name: 'currency',
  });
  const units = getUnitLabels({ ...settings, currency: currency.trim() });

  return (
    <FormScreen form={form} title="Prices and currency" saveLabel="Save prices">
      <TextField
        name="currency"
        label="Currency symbol"
        hint="Changes the label only. Amounts are never converted."
        autoCapitalize="none"
        autoCorrect={false}
        suggestions={CURRENCY_OPTIONS}
      />
      <NumberField
        name="elecPrice"
        label="Electricity price"
        unit={units.elecPrice}
        hint="What you pay where you usually charge."
      />
      <NumberField name="gasPrice" label="Gas price" unit={units.gasPrice} />
      <NumberField
        name="gasEfficiency"
        label="Gas car efficiency"
        unit={units.gasEfficiency}
        hint="The car that your savings are compared with."
      />
    </FormScreen>
  );
}
