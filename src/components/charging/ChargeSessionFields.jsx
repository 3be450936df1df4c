import { useFormContext, useWatch } from 'react-hook-form';
import {
  estimateSessionKwh,
  getRecentLocationSessions,
  isImplausibleSessionKwh,
  suggestPrice,
} from '../../domain/chargeSuggestions';
import { CHARGE_TYPES, CHARGE_TYPE_OPTIONS } from '../../domain/chargeTypes';
import { chargeSessionSchema } from '../../domain/schemas/chargeSessionSchema';
import { useParsedField } from '../../hooks/useParsedField';
import { useSettings } from '../../hooks/useSettings';
import { useSuggestedInput } from '../../hooks/useSuggestedInput';
import {
  formatInputNumber,
  formatKwh,
  formatUnitPrice,
  roundTo,
} from '../../utils/formatNumber';
import { Notice } from '../common/Notice';
import { SectionHeading } from '../common/SectionHeading';
import { ChoiceField } from '../forms/ChoiceField';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldRow';
import { NumberField } from '../forms/NumberField';
import { TextField } from '../forms/TextField';

/** @param sessions The vehicle's sessions, newest first. */
export function ChargeSessionFields({ vehicle, sessions, isNew }) {
  const { distanceUnit } = useSettings();
  const { setValue } = useFormContext();
  const recentSessions = getRecentLocationSessions(sessions);

  function selectTypeOfLocation(location) {
    const recentSession = recentSessions.find(
      session => session.location === location,
    );
    if (isNew && recentSession) {
      setValue('type', recentSession.type);
    }
  }

  return (
    <>
      <EnergyField vehicle={vehicle} isNew={isNew} />
      <CostField sessions={sessions} isNew={isNew} />
      <ChoiceField
        name="type"
        label="Charge type"
        options={CHARGE_TYPE_OPTIONS}
      />
      <TextField
        name="location"
        label="Location"
        isOptional
        suggestions={recentSessions.map(({ location }) => ({
          label: location,
          value: location,
        }))}
        onEdit={selectTypeOfLocation}
      />
      <DateField name="date" label="Date" />

      <SectionHeading>More details</SectionHeading>
      <FieldRow>
        <NumberField
          name="startPct"
          label="Start"
          unit="%"
          isInteger
          isOptional
          dependentFields={['endPct']}
        />
        <NumberField name="endPct" label="End" unit="%" isInteger isOptional />
      </FieldRow>
      <EnergyEstimate vehicle={vehicle} />
      <NumberField
        name="odometer"
        label="Odometer"
        unit={distanceUnit}
        isOptional
        hint="Keeps your maintenance status current."
      />
      <TextField name="note" label="Note" isOptional multiline />
    </>
  );
}

function EnergyField({ vehicle, isNew }) {
  const kwh = useParsedField(chargeSessionSchema, 'kwh');
  const hint = isImplausibleSessionKwh(vehicle, kwh)
    ? `That is far more than your ${formatKwh(vehicle.usableBatteryKwh)} battery holds. You can still save it.`
    : 'From the charger or its app. Or enter start and end % below.';
  return (
    <NumberField
      name="kwh"
      label="Energy"
      unit="kWh"
      hint={hint}
      autoFocus={isNew}
    />
  );
}

function CostField({ sessions, isNew }) {
  const { currency, elecPrice } = useSettings();
  const kwh = useParsedField(chargeSessionSchema, 'kwh');
  const [type, location] = useWatch({ name: ['type', 'location'] });
  const { price, source } = suggestPrice(
    sessions,
    { type, location },
    elecPrice,
  );
  const { isSuggested, onEdit } = useSuggestedInput(
    'cost',
    kwh === null ? '' : roundTo(kwh * price, 2).toFixed(2),
    isNew,
  );

  const sourceText = {
    location: 'your last price here',
    type: `your last ${CHARGE_TYPES[type].label} price`,
    settings: 'your price in Settings',
  }[source];
  const hint = isSuggested
    ? `At ${formatUnitPrice(price, currency)}/kWh, ${sourceText}.`
    : 'Enter 0 for a free charge.';
  return (
    <NumberField
      name="cost"
      label="Cost"
      unit={currency}
      hint={hint}
      onEdit={onEdit}
    />
  );
}

function EnergyEstimate({ vehicle }) {
  const { setValue } = useFormContext();
  const kwhText = useWatch({ name: 'kwh' });
  const estimatedKwh = estimateSessionKwh(
    vehicle,
    useParsedField(chargeSessionSchema, 'startPct'),
    useParsedField(chargeSessionSchema, 'endPct'),
  );
  if (estimatedKwh === null || kwhText.trim() !== '') {
    return null;
  }

  return (
    <Notice
      icon="lightning-bolt"
      message="An estimate from your battery size, with typical charging loss."
      action={{
        label: `Use ${formatKwh(estimatedKwh)}`,
        onPress: () =>
          setValue('kwh', formatInputNumber(estimatedKwh, 1), {
            shouldDirty: true,
            shouldValidate: true,
          }),
      }}
    />
  );
}
