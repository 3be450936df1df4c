import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { hasStoredValue, isFieldShown } from '../../domain/calculators/inputs';
import { Badge } from '../common/Badge';
import { SectionHeading } from '../common/SectionHeading';
import { FieldRow } from '../forms/FieldRow';

const GARAGE_MARK = { label: 'from garage', icon: 'garage-variant' };
const SETTINGS_MARK = { label: 'from settings', icon: 'cog' };
const CATALOGUE_MARK = { label: 'EPA estimate', icon: 'car-search' };

/** The inputs of a `form` from useCalculatorForm. A keystroke re-renders only its own field. */
export function CalculatorFields({ form }) {
  const markBySource = {
    vehicle: form.catalogueCar ? CATALOGUE_MARK : GARAGE_MARK,
    settings: form.garageVehicle ? GARAGE_MARK : SETTINGS_MARK,
  };
  return form.rows.map(fields => (
    <ConditionalRow key={fields[0].name} fields={fields}>
      {fields.map(field => (
        <Field
          key={field.name}
          field={field}
          prefill={form.prefill}
          mark={markBySource[field.source]}
        />
      ))}
    </ConditionalRow>
  ));
}

function ConditionalRow({ fields, children }) {
  const [{ heading }] = fields;
  const isShown = useWatch({
    compute: inputs => fields.every(field => isFieldShown(field, inputs)),
  });
  if (!isShown) {
    return null;
  }
  return (
    <>
      {heading && <SectionHeading>{heading}</SectionHeading>}
      {fields.length > 1 ? <FieldRow>{children}</FieldRow> : children}
    </>
  );
}

function Field({ field, prefill, mark }) {
  const { name, label, Input, inputProps, emptyHint, describeInput } = field;
  const input = useWatch({ name, exact: true });
  const isInitiallyBlank = prefill.inputs[name] === '';
  const hint = isInitiallyBlank && emptyHint ? emptyHint : field.hint;

  return (
    <Input
      {...inputProps}
      name={name}
      label={label}
      hint={[describeInput?.(input), hint].filter(Boolean).join('. ') || null}
      badge={
        hasStoredValue(prefill, name, input) && (
          <View accessible role="note" aria-label={`${label}: ${mark.label}`}>
            <Badge {...mark} />
          </View>
        )
      }
    />
  );
}
