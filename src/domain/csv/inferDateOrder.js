import { formatDate } from '../../utils/dates';
import { visitItems } from '../transfer/steps';
import { findDateOrder } from './headerText';
import { createQuestion } from './questions';
import { getCell } from './readEntries';

const ORDER_LABELS = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};
const ORDERS = Object.keys(ORDER_LABELS);

/**
 * Steps that return `{ orderBySeparator, question }`. Dates with different separators are judged
 * apart, because a spreadsheet rewrites only the cells that it recognized as dates.
 */
export function* inferDateOrder(entries, dateColumn, options) {
  const surveys = {};
  yield* visitItems(entries, entry => {
    if (entry.date?.dateByOrder) {
      surveys[entry.date.separator] ??= { orders: ORDERS, example: null };
      addToSurvey(surveys[entry.date.separator], entry);
    }
  });

  const statedOrder = findDateOrder(dateColumn.normalizedHeader);
  const orderBySeparator = {};
  let question;
  for (const [separator, survey] of Object.entries(surveys)) {
    const usualOrder = statedOrder ?? (separator === '.' ? 'dmy' : undefined);
    if (survey.orders.includes(usualOrder)) {
      orderBySeparator[separator] = usualOrder;
    } else if (
      survey.orders.length === 1 ||
      (survey.orders.length > 1 && !survey.example)
    ) {
      orderBySeparator[separator] = survey.orders[0];
    } else {
      question ??= askForOrder(survey, dateColumn, options);
      orderBySeparator[separator] = question.answer;
    }
  }
  return { orderBySeparator, question };
}

/** `orders` are those under which every date is valid. `example` is an entry on which they differ. */
function addToSurvey(survey, entry) {
  const { dateByOrder } = entry.date;
  survey.orders = survey.orders.filter(order => dateByOrder[order]);
  if (!survey.example) {
    const dates = new Set(Object.values(dateByOrder).filter(Boolean));
    survey.example = dates.size > 1 ? entry : null;
  }
}

function askForOrder({ orders, example }, dateColumn, options) {
  const isContradictory = orders.length === 0;
  const choices = isContradictory
    ? ['dmy', 'mdy'].map(value => ({ value, label: ORDER_LABELS[value] }))
    : orders.map(value => ({
        value,
        label: `${formatDate(example.date.dateByOrder[value], 'MMMM d, yyyy')} (${ORDER_LABELS[value].toLowerCase()})`,
      }));
  return createQuestion(
    {
      id: 'dateOrder',
      title: 'Which comes first, the day or the month?',
      message: isContradictory
        ? 'The file has dates in both orders. Rows that do not fit your choice are skipped.'
        : `Row ${example.row.rowNumber} says "${getCell(example.row, dateColumn)}".`,
      choices,
    },
    options,
  );
}
