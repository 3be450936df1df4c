import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { FigureRow } from '../../components/common/FigureRow';
import { IconButton } from '../../components/common/IconButton';
import { Illustration } from '../../components/common/Illustration';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { LifetimeFigures } from '../../components/garage/LifetimeFigures';
import {
  describeVehicle,
  listVehicleSpecs,
} from '../../components/garage/vehicleText';
import { BrandScreen, BrandTitle } from '../../components/layout/BrandScreen';
import { MaintenanceRow } from '../../components/maintenance/MaintenanceRow';
import { SPACING } from '../../config/layout';
import { APP_IMAGES } from '../../content/appImages';
import { sumMonths } from '../../domain/chargeTotals';
import { formatDistance } from '../../domain/units';
import { useChargeMonths } from '../../hooks/useChargeLog';
import { useGarageActions } from '../../hooks/useGarageActions';
import { useSettings } from '../../hooks/useSettings';
import { useTripSummary } from '../../hooks/useTrips';
import { useVehicle } from '../../hooks/useVehicle';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/formatNumber';

export function VehicleDetailScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId);
  const months = useChargeMonths(vehicleId);
  const tripSummary = useTripSummary(vehicleId);
  const { distanceUnit } = useSettings();
  const { activateVehicle } = useGarageActions();
  if (!vehicle) {
    return null;
  }

  const openRoute = routeName => navigation.navigate(routeName, { vehicleId });
  const chargeTotals = sumMonths(months);
  const chargeSummary =
    months.length > 0
      ? `${formatCount(chargeTotals.sessionCount, 'session')} · last on ${formatDate(months[0].sessions[0].date)}`
      : 'No charges yet';
  const tripText =
    tripSummary.tripCount > 0
      ? `${formatCount(tripSummary.tripCount, 'trip')} · ${formatDistance(tripSummary.distance, distanceUnit)}`
      : 'No trips yet';

  const header = (
    <>
      <View style={styles.toolbar}>
        <IconButton
          icon="arrow-left"
          label="Back"
          color="onHeader"
          onPress={() => navigation.goBack()}
        />
        <IconButton
          icon="pencil-outline"
          label="Edit vehicle"
          color="onHeader"
          onPress={() => openRoute('VehicleEdit')}
        />
      </View>
      <BrandTitle
        title={vehicle.name}
        subtitle={describeVehicle(vehicle, distanceUnit)}
      >
        {vehicle.isActive && <Badge label="Active" tone="action" />}
      </BrandTitle>
      <Illustration source={APP_IMAGES.heroCar} width={350} height={120} />
      <FigureRow isOnHeader figures={listVehicleSpecs(vehicle, distanceUnit)} />
    </>
  );

  return (
    <BrandScreen header={header}>
      <LifetimeFigures
        vehicle={vehicle}
        chargeTotals={chargeTotals}
        tripSummary={tripSummary}
      />
      <RowGroup>
        <ListRow
          icon="lightning-bolt"
          title="Charging log"
          subtitle={chargeSummary}
          onPress={() => openRoute('ChargingLog')}
        />
        <ListRow
          icon="road-variant"
          title="Trip log"
          subtitle={tripText}
          onPress={() => openRoute('TripLog')}
        />
        <MaintenanceRow vehicleId={vehicleId} />
        <ListRow
          icon="counter"
          title="Update odometer"
          onPress={() => openRoute('OdometerEdit')}
        />
      </RowGroup>
      {!vehicle.isActive && (
        <Button
          variant="tonal"
          label="Set as active"
          onPress={() => activateVehicle(vehicle)}
        />
      )}
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    margin: -SPACING.md,
  },
});
