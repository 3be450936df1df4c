import { roundTo } from '../../utils/formatNumber';
import { scaleProgress, visitItems } from '../transfer/steps';
import { hasTimeOfDay } from './dateCells';
import { getCell } from './readEntries';
import { COMPUTED_FRACTION_DIGITS } from './readOutcomes';

/**
 * Steps that add each fee to the cost of the session with the same start time, and
 * return the outcomes without those fees. A date alone does not identify a session.
 */
export function* mergeFees(outcomes, columns) {
  const fees = outcomes.filter(
    ({ row, fee }) => fee && hasTimeOfDay(getCell(row, columns.date)),
  );
  if (fees.length === 0) {
    return outcomes;
  }

  const sessionByKey = new Map();
  yield* scaleProgress(
    0,
    0.5,
    visitItems(outcomes, ({ row, session }) => {
      if (session && session.cost !== null) {
        sessionByKey.set(getCell(row, columns.date), session);
      }
    }),
  );

  const mergedFees = new Set();
  yield* scaleProgress(
    0.5,
    1,
    visitItems(fees, outcome => {
      const session = sessionByKey.get(getCell(outcome.row, columns.date));
      if (session) {
        session.cost = roundTo(
          session.cost + outcome.fee,
          COMPUTED_FRACTION_DIGITS,
        );
        mergedFees.add(outcome);
      }
    }),
  );
  return outcomes.filter(outcome => !mergedFees.has(outcome));
}
