import { object } from 'yup';
import { MAX_NOTE_LENGTH, NUMBER_LIMITS } from '../../config/limits';
import { convertTemperature } from '../units';
import {
  createDateSchema,
  createNumberSchema,
  createTextSchema,
} from './fields';

function createTripSchema(temperatureLimit) {
  return object({
    distance: createNumberSchema(NUMBER_LIMITS.distance),
    kwhUsed: createNumberSchema(NUMBER_LIMITS.energyKwh),
    date: createDateSchema(),
    temperature: createNumberSchema(temperatureLimit, { isOptional: true }),
    note: createTextSchema(MAX_NOTE_LENGTH),
  });
}

/** The schema by temperature unit. The form has `temperature` in that unit; a trip stores `tempC`. */
export const TRIP_SCHEMAS = {
  C: createTripSchema(NUMBER_LIMITS.temperatureC),
  F: createTripSchema(NUMBER_LIMITS.temperatureF),
};

export function toTripFormValues({ tempC, ...fields }, temperatureUnit) {
  return {
    ...fields,
    temperature: convertOptionalTemperature(tempC, 'C', temperatureUnit),
  };
}

/** Converts all form values, or only the changed ones, to stored fields. */
export function toTripFields({ temperature, ...fields }, temperatureUnit) {
  return temperature === undefined
    ? fields
    : {
        ...fields,
        tempC: convertOptionalTemperature(temperature, temperatureUnit, 'C'),
      };
}

function convertOptionalTemperature(value, fromUnit, toUnit) {
  return value === null ? null : convertTemperature(value, fromUnit, toUnit);
}
