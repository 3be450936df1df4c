import { object, string } from 'yup';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  NUMBER_LIMITS,
} from '../../config/limits';
import { CHARGE_TYPES } from '../chargeTypes';
import {
  createDateSchema,
  createNumberSchema,
  createTextSchema,
  requireAbove,
} from './fields';

const optionalPercent = createNumberSchema(NUMBER_LIMITS.percent, {
  isOptional: true,
});

export const chargeSessionSchema = object({
  kwh: createNumberSchema(NUMBER_LIMITS.energyKwh),
  cost: createNumberSchema(NUMBER_LIMITS.cost),
  type: string().oneOf(Object.keys(CHARGE_TYPES)).required(),
  location: createTextSchema(MAX_NAME_LENGTH),
  date: createDateSchema(),
  startPct: optionalPercent,
  endPct: requireAbove(optionalPercent, 'startPct', 'End must be above start'),
  odometer: createNumberSchema(NUMBER_LIMITS.odometer, { isOptional: true }),
  note: createTextSchema(MAX_NOTE_LENGTH),
});
