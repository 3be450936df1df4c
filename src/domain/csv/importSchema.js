import { object, string } from 'yup';
import { NUMBER_LIMITS } from '../../config/limits';
import { createNumberSchema } from '../schemas/fields';

/** The values that replace missing ones. Each is required only when a session lacks it. */
export function createImportSchema({ unpricedCount, untypedCount }) {
  const price = createNumberSchema(NUMBER_LIMITS.elecPrice);
  return object({
    pricePerKwh:
      unpricedCount > 0 ? price : price.nullable().transform(() => null),
    type:
      untypedCount > 0 ? string().required('Choose a charge type') : string(),
  });
}
