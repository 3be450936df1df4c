import { ChargeSessionEditScreen } from '../../screens/Garage/charging/ChargeSessionEditScreen';
import { ChargingLogScreen } from '../../screens/Garage/charging/ChargingLogScreen';
import { FindVehicleScreen } from '../../screens/Garage/FindVehicleScreen';
import { GarageTabScreen } from '../../screens/Garage/GarageTabScreen';
import { OdometerEditScreen } from '../../screens/Garage/OdometerEditScreen';
import { VehicleDetailScreen } from '../../screens/Garage/VehicleDetailScreen';
import { VehicleEditScreen } from '../../screens/Garage/VehicleEditScreen';
import { RouteStack } from '../RouteStack';

const TAB_ROUTES = {
  Garage: () => GarageTabScreen,
  VehicleDetail: () => VehicleDetailScreen,
};

export const GARAGE_FULL_SCREEN_ROUTES = {
  VehicleEdit: () => VehicleEditScreen,
  FindVehicle: () => FindVehicleScreen,
  OdometerEdit: () => OdometerEditScreen,
  ChargingLog: () => ChargingLogScreen,
  ChargeSessionEdit: () => ChargeSessionEditScreen,
};

export function GarageStack() {
  return <RouteStack routes={TAB_ROUTES} />;
}
