import { useNavigation } from '@react-navigation/native';
import { useChargeMonths } from '../../hooks/useChargeLog';
import { formatDate } from '../../utils/dates';
import { formatKwh } from '../../utils/formatNumber';
import { ListRow } from '../common/ListRow';

/** Opens the session form, and shows the vehicle's newest session. */
export function LogChargeRow({ vehicleId }) {
  const navigation = useNavigation();
  const lastSession = useChargeMonths(vehicleId)[0]?.sessions[0];

  return (
    <ListRow
      icon="lightning-bolt"
      tone="success"
      title="Log a charge"
      subtitle={
        lastSession
          ? `Last: ${formatKwh(lastSession.kwh)} on ${formatDate(lastSession.date)}`
          : 'One number is enough'
      }
      onPress={() => navigation.navigate('ChargeSessionEdit', { vehicleId })}
    />
  );
}
