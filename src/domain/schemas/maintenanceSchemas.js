import { object } from 'yup';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  NUMBER_LIMITS,
} from '../../config/limits';
import {
  createDateSchema,
  createNumberSchema,
  createTextSchema,
} from './fields';

export const maintenanceItemSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH, 'Enter a name'),
  intervalMonths: createNumberSchema(NUMBER_LIMITS.intervalMonths, {
    isOptional: true,
  }),
  intervalDistance: createNumberSchema(NUMBER_LIMITS.distance, {
    isOptional: true,
  }).test(
    'has-interval',
    'Enter months, a distance or both',
    (distance, { parent }) =>
      distance !== null || parent.intervalMonths !== null,
  ),
});

export const serviceEntrySchema = object({
  date: createDateSchema(),
  odometer: createNumberSchema(NUMBER_LIMITS.odometer),
  cost: createNumberSchema(NUMBER_LIMITS.cost, { isOptional: true }),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export const scheduleStartSchema = serviceEntrySchema.pick([
  'date',
  'odometer',
]);
