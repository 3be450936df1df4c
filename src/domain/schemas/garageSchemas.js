import { boolean, object } from 'yup';
import { MAX_NAME_LENGTH, NUMBER_LIMITS } from '../../config/limits';
import { createNumberSchema, createTextSchema } from './fields';

export const vehicleFormSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH, 'Give your car a name'),
  make: createTextSchema(MAX_NAME_LENGTH, 'Enter the make'),
  model: createTextSchema(MAX_NAME_LENGTH, 'Enter the model'),
  year: createNumberSchema(NUMBER_LIMITS.modelYear),
  usableBatteryKwh: createNumberSchema(NUMBER_LIMITS.batteryKwh),
  ratedRange: createNumberSchema(NUMBER_LIMITS.range),
  efficiency: createNumberSchema(NUMBER_LIMITS.efficiency),
  onboardChargerKw: createNumberSchema(NUMBER_LIMITS.powerKw),
  maxDcKw: createNumberSchema(NUMBER_LIMITS.powerKw),
  hasLfpBattery: boolean().required(),
  odometer: createNumberSchema(NUMBER_LIMITS.odometer),
  purchasePrice: createNumberSchema(NUMBER_LIMITS.price, { isOptional: true }),
});

export const odometerSchema = vehicleFormSchema.pick(['odometer']);
