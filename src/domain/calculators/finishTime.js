import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { toWholeMinutes } from './formatters';

const RELATIVE_DAYS = ['today', 'tomorrow'];

/** Returns the local `{ time, day }` that is `hours` after `startTime`: "4:33 PM" and "today". */
export function describeFinishTime(startTime, hours) {
  const finishTime = addMinutes(startTime, toWholeMinutes(hours));
  const dayOffset = differenceInCalendarDays(finishTime, startTime);
  return {
    time: format(finishTime, 'h:mm a'),
    day: RELATIVE_DAYS[dayOffset] ?? format(finishTime, 'MMM d'),
  };
}
