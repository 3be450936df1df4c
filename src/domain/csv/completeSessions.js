import { NUMBER_LIMITS } from '../../config/limits';
import { roundTo } from '../../utils/formatNumber';
import { mapItems } from '../transfer/steps';
import { COMPUTED_FRACTION_DIGITS } from './readOutcomes';

/** Returns `session` with the user's price and type in place of a missing cost and type. */
export function fillMissingValues(
  session,
  { pricePerKwh = null, type = null },
) {
  const estimateCost = () =>
    pricePerKwh === null
      ? null
      : Math.min(
          roundTo(session.kwh * pricePerKwh, COMPUTED_FRACTION_DIGITS),
          NUMBER_LIMITS.cost.max,
        );
  return {
    ...session,
    cost: session.cost ?? estimateCost(),
    type: session.type ?? type,
  };
}

/**
 * Steps that return the records to store for parsed `sessions`. A file that runs from oldest to
 * newest is reversed, so that the later session of a day comes first, as in the log.
 *
 * @param defaults `{ vehicleId, pricePerKwh, type, gasCostPerKwh }`.
 */
export function createSessionRecords(sessions, defaults, createId) {
  const isOldestFirst = sessions[0]?.date < sessions.at(-1)?.date;
  return mapItems(
    isOldestFirst ? [...sessions].reverse() : sessions,
    session => ({
      id: createId(),
      vehicleId: defaults.vehicleId,
      ...fillMissingValues(session, defaults),
      gasCostPerKwh: session.gasCostPerKwh ?? defaults.gasCostPerKwh,
    }),
  );
}
