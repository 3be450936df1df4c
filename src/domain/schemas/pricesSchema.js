import { object } from 'yup';
import { MAX_CURRENCY_LENGTH, NUMBER_LIMITS } from '../../config/limits';
import { createNumberSchema, createTextSchema } from './fields';

export const pricesSchema = object({
  currency: createTextSchema(
    MAX_CURRENCY_LENGTH,
    'Enter a symbol, such as $ or CHF',
  ).matches(/^\D*$/, 'Use a symbol or letters, not digits'),
  elecPrice: createNumberSchema(NUMBER_LIMITS.elecPrice),
  gasPrice: createNumberSchema(NUMBER_LIMITS.gasPrice),
  gasEfficiency: createNumberSchema(NUMBER_LIMITS.gasEfficiency),
});
