import { MaintenanceItemEditScreen } from '../screens/Garage/maintenance/MaintenanceItemEditScreen';
import { MaintenanceItemScreen } from '../screens/Garage/maintenance/MaintenanceItemScreen';
import { MaintenanceScreen } from '../screens/Garage/maintenance/MaintenanceScreen';
import { ScheduleStartScreen } from '../screens/Garage/maintenance/ScheduleStartScreen';
import { ServiceEntryEditScreen } from '../screens/Garage/maintenance/ServiceEntryEditScreen';
import { TripEditScreen } from '../screens/Garage/trips/TripEditScreen';
import { TripLogScreen } from '../screens/Garage/trips/TripLogScreen';

/** Every route takes `vehicleId`. */
export const UPKEEP_ROUTES = {
  TripLog: () => TripLogScreen,
  TripEdit: () => TripEditScreen,
  Maintenance: () => MaintenanceScreen,
  MaintenanceItem: () => MaintenanceItemScreen,
  MaintenanceItemEdit: () => MaintenanceItemEditScreen,
  ServiceEntryEdit: () => ServiceEntryEditScreen,
  ScheduleStart: () => ScheduleStartScreen,
};
