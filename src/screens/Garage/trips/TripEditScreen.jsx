import { useState } from 'react';
import { DateField } from '../../../components/forms/DateField';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { EfficiencyPreview } from '../../../components/trips/EfficiencyPreview';
import {
  TRIP_SCHEMAS,
  toTripFields,
  toTripFormValues,
} from '../../../domain/schemas/tripSchema';
import { getUnitLabels } from '../../../domain/units';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSettings } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useToday';
import { useTripActions } from '../../../hooks/useTripActions';
import { useTrip } from '../../../hooks/useTrips';
import { useVehicle } from '../../../hooks/useVehicle';

/** Adds a trip, or edits the one with the route's `tripId`. */
export function TripEditScreen({ route }) {
  const { vehicleId, tripId } = route.params;
  const vehicle = useVehicle(vehicleId);
  // Held in state so that the screen is unchanged while it closes after a deletion.
  const [trip] = useState(useTrip(tripId));
  const today = useToday();
  const settings = useSettings();
  const { addTrip, editTrip, deleteTrip } = useTripActions();
  const { temperatureUnit } = settings;
  const units = getUnitLabels(settings);
  const schema = TRIP_SCHEMAS[temperatureUnit];
  const form = useRecordForm({
    schema,
    initialValues: trip
      ? toTripFormValues(trip, temperatureUnit)
      : { date: today },
    onSave: (values, changes) =>
      trip
        ? editTrip(trip.id, toTripFields(changes, temperatureUnit))
        : addTrip(vehicleId, toTripFields(values, temperatureUnit)),
  });

  return (
    <FormScreen
      form={form}
      title={trip ? 'Edit trip' : 'New trip'}
      saveLabel="Save trip"
      deleteLabel="Delete trip"
      onDelete={trip && (() => deleteTrip(trip))}
    >
      <FieldRow>
        <NumberField
          name="distance"
          label="Distance"
          unit={units.distance}
          autoFocus={!trip}
        />
        <NumberField name="kwhUsed" label="Energy used" unit="kWh" />
      </FieldRow>
      <EfficiencyPreview schema={schema} vehicle={vehicle} />
      <DateField name="date" label="Date" />
      <NumberField
        name="temperature"
        label="Outside temperature"
        unit={units.temperature}
        hint="Shows how the weather changes your efficiency."
        isOptional
        isSigned
      />
      <TextField name="note" label="Note" isOptional multiline />
    </FormScreen>
  );
}
