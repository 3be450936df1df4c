import { LogChargeRow } from '../../components/charging/LogChargeRow';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StorageProblemNotices } from '../../components/feedback/StorageProblemNotices';
import { GarageEntry } from '../../components/garage/GarageEntry';
import { BrandScreen, BrandTitle } from '../../components/layout/BrandScreen';
import { APP_IMAGES } from '../../content/appImages';
import { useActiveVehicle, useVehicleList } from '../../hooks/useVehicle';
import { formatCount } from '../../utils/formatNumber';

export function GarageTabScreen({ navigation }) {
  const vehicles = useVehicleList();
  const activeVehicle = useActiveVehicle();
  const openVehicleForm = () => navigation.navigate('VehicleEdit');
  const subtitle = activeVehicle
    ? formatCount(vehicles.length, 'vehicle')
    : 'Your cars and their logs';

  return (
    <BrandScreen header={<BrandTitle title="Garage" subtitle={subtitle} />}>
      <StorageProblemNotices />
      {activeVehicle ? (
        <>
          {vehicles.map(vehicle => (
            <GarageEntry
              key={vehicle.id}
              vehicle={vehicle}
              onOpen={() =>
                navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })
              }
            />
          ))}
          <Button
            variant="tonal"
            icon="plus"
            label="Add a vehicle"
            onPress={openVehicleForm}
          />
          <SectionHeading>With your active car</SectionHeading>
          <RowGroup>
            <LogChargeRow vehicleId={activeVehicle.id} />
            <ListRow
              icon="cash"
              tone="warning"
              title="Price a charge"
              subtitle="Filled in from your garage"
              onPress={() =>
                navigation.navigate('Calculator', {
                  calculatorId: 'charging-cost',
                })
              }
            />
          </RowGroup>
        </>
      ) : (
        <EmptyState
          image={APP_IMAGES.emptyGarage}
          title="No car yet"
          message="Add your EV, or one you are considering, to fill in the calculators and start your logs."
          action={{
            label: 'Add your EV',
            icon: 'plus',
            onPress: openVehicleForm,
          }}
        />
      )}
    </BrandScreen>
  );
}
