import { useState } from 'react';
import { ChargeSessionFields } from '../../../components/charging/ChargeSessionFields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { chargeSessionSchema } from '../../../domain/schemas/chargeSessionSchema';
import {
  useChargeSessionActions,
  useVehicleSessions,
} from '../../../hooks/useChargeLog';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useToday } from '../../../hooks/useToday';
import { useVehicle } from '../../../hooks/useVehicle';

export function ChargeSessionEditScreen({ route }) {
  const { vehicleId, sessionId } = route.params;
  const vehicle = useVehicle(vehicleId);
  const today = useToday();
  const { addChargeSession, editChargeSession, deleteChargeSession } =
    useChargeSessionActions();
  // The form keeps the log as it was on opening, so that it does not change while it closes.
  const [sessions] = useState(useVehicleSessions(vehicleId));
  const [session] = useState(
    () => sessionId && sessions.find(({ id }) => id === sessionId),
  );

  const form = useRecordForm({
    schema: chargeSessionSchema,
    initialValues: session ?? {
      date: today,
      type: sessions[0]?.type ?? 'L2',
      location: sessions[0]?.location,
    },
    onSave: (values, changes) =>
      session
        ? editChargeSession(session, changes)
        : addChargeSession(vehicle, values),
  });

  return (
    <FormScreen
      form={form}
      title={session ? 'Edit charge' : 'Log a charge'}
      saveLabel="Save charge"
      deleteLabel="Delete charge"
      onDelete={session && (() => deleteChargeSession(session))}
    >
      <ChargeSessionFields
        vehicle={vehicle}
        sessions={sessions}
        isNew={!session}
      />
    </FormScreen>
  );
}
