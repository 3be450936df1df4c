import { useNavigation } from '@react-navigation/native';
import { listRecentMonths } from '../../domain/chargeTotals';
import { useChargeMonths } from '../../hooks/useChargeLog';
import { useToday } from '../../hooks/useToday';
import { formatDate, getMonth } from '../../utils/dates';
import { Button } from '../common/Button';
import { BrandTitle } from '../layout/BrandScreen';
import { MonthSummary } from './MonthSummary';
import { SearchButton } from './SearchButton';

/** Home's header with the active vehicle's charging this month. */
export function OwnerHeader({ vehicle }) {
  const navigation = useNavigation();
  const today = useToday();
  const months = useChargeMonths(vehicle.id);
  const openRoute = routeName =>
    navigation.navigate(routeName, { vehicleId: vehicle.id });

  return (
    <>
      <BrandTitle
        overline={formatDate(today, 'EEEE, MMMM d')}
        title={vehicle.name}
      >
        <SearchButton />
      </BrandTitle>
      <MonthSummary
        recentMonths={listRecentMonths(months, getMonth(today))}
        onPress={() => openRoute('ChargingLog')}
      />
      <Button
        variant="action"
        icon="lightning-bolt"
        label="Log a charge"
        onPress={() => openRoute('ChargeSessionEdit')}
      />
    </>
  );
}
