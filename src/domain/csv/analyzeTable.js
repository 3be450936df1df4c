import { mapItems, scaleProgress, visitItems } from '../transfer/steps';
import { isEnergyPartHeader, isMeterReadingHeader } from './columnRules';
import { findDuplicates } from './findDuplicates';
import { findQuantityUnit } from './headerText';
import { addToSummary, createEmptySummary } from './importSummary';
import { inferDateOrder } from './inferDateOrder';
import { inferDecimalSeparators, inferEnergyUnit } from './inferNumberFormat';
import { listFilterQuestions } from './inferRowFilters';
import { mergeFees } from './mergeFees';
import { describeColumns, proposeColumns } from './proposeColumns';
import { readEntries } from './readEntries';
import { readOutcomes } from './readOutcomes';
import { SKIP_REASONS } from './skipReasons';

/**
 * Steps that turn a table from readCsvTable into sessions. parseChargeSessionCsv describes the
 * options and the result.
 */
export function* analyzeTable(table, options) {
  const allColumns = describeColumns(table);
  const columns = proposeColumns(allColumns, options.columns);
  const columnProblem =
    findColumnProblem(columns) ??
    findSplitEnergyProblem(columns, allColumns, options);
  const layout = { allColumns, columns, columnProblem, questions: [] };
  if (columnProblem) {
    return {
      ...layout,
      ...(yield* skipEveryRow(table.rows, columnProblem.message)),
    };
  }

  const entries = yield* scaleProgress(
    0,
    0.4,
    readEntries(table.rows, columns, options.logCurrency),
  );
  const { questions, ...format } = yield* scaleProgress(
    0.4,
    0.5,
    inferFormat(entries, columns, allColumns, options),
  );
  const openQuestion = questions.find(({ answer }) => answer === undefined);
  const result = yield* scaleProgress(
    0.5,
    1,
    openQuestion
      ? skipEveryRow(
          table.rows,
          `${openQuestion.title} ${openQuestion.message}`,
        )
      : collectSessions(entries, columns, format, options),
  );
  return { ...layout, questions, ...result };
}

/** Returns `{ role, message }` for a required column that is missing or cannot be used. */
function findColumnProblem({ date, energy, meterStart }) {
  if (!date) {
    return { role: 'date', message: SKIP_REASONS.noDateColumn };
  }
  if (!energy) {
    return { role: 'energy', message: SKIP_REASONS.noEnergyColumn };
  }
  if (findQuantityUnit(energy.normalizedHeader) === 'l') {
    return { role: 'energy', message: SKIP_REASONS.volumeColumn };
  }
  return isMeterReadingHeader(energy.normalizedHeader) && !meterStart
    ? { role: 'meterStart', message: SKIP_REASONS.meterColumn }
    : null;
}

/** One of several parts, such as peak and off-peak energy, is imported only by the user's choice. */
function findSplitEnergyProblem({ energy }, allColumns, options) {
  const partColumns = allColumns.filter(column =>
    isEnergyPartHeader(column.normalizedHeader),
  );
  const isChosen = options.columns?.energy !== undefined;
  return !isChosen && partColumns.length > 1 && partColumns.includes(energy)
    ? { role: 'energy', message: SKIP_REASONS.splitEnergy }
    : null;
}

function* inferFormat(allEntries, columns, allColumns, options) {
  // A totals row or a footer is no evidence of how the sessions are written.
  const entries = allEntries.filter(entry => entry.date);
  const dates = yield* scaleProgress(
    0,
    0.25,
    inferDateOrder(entries, columns.date, options),
  );
  const numbers = yield* scaleProgress(
    0.25,
    0.5,
    inferDecimalSeparators(entries, columns, allColumns, options),
  );
  const { separatorByRole } = numbers;
  const isNumberFormatOpen = numbers.question && !numbers.question.answer;
  const energy = isNumberFormatOpen
    ? {}
    : yield* scaleProgress(
        0.5,
        0.75,
        inferEnergyUnit(entries, columns, separatorByRole, options),
      );
  const filterQuestions = yield* scaleProgress(
    0.75,
    1,
    listFilterQuestions(entries, columns, options),
  );

  return {
    questions: [dates.question, numbers.question, energy.question]
      .filter(Boolean)
      .concat(filterQuestions),
    columnCount: allColumns.length,
    orderBySeparator: dates.orderBySeparator,
    separatorByRole,
    energyUnit: energy.unit,
    answers: Object.fromEntries(
      filterQuestions.map(({ id, answer }) => [id, answer]),
    ),
  };
}

function* collectSessions(entries, columns, format, options) {
  const rowOutcomes = yield* scaleProgress(
    0,
    0.5,
    readOutcomes(entries, columns, format, options),
  );
  const outcomes = yield* scaleProgress(
    0.5,
    0.55,
    mergeFees(rowOutcomes, columns),
  );
  const duplicates = yield* scaleProgress(
    0.55,
    0.9,
    findDuplicates(
      outcomes.map(({ session }) => session).filter(Boolean),
      options.loggedSessions ?? [],
    ),
  );

  const sessions = [];
  const skippedRows = [];
  const summary = createEmptySummary();
  summary.mergedFeeCount = rowOutcomes.length - outcomes.length;
  yield* scaleProgress(
    0.9,
    1,
    visitItems(outcomes, ({ row, session, reason }) => {
      if (!session) {
        skippedRows.push(createSkippedRow(row, reason));
      } else if (duplicates.has(session)) {
        skippedRows.push(createSkippedRow(row, SKIP_REASONS.duplicate));
        summary.duplicateCount += 1;
      } else {
        sessions.push(session);
        addToSummary(summary, session);
      }
    }),
  );
  return { sessions, skippedRows, summary };
}

function* skipEveryRow(rows, reason) {
  const skippedRows = yield* mapItems(rows, row =>
    createSkippedRow(row, reason),
  );
  return { sessions: [], skippedRows, summary: createEmptySummary() };
}

function createSkippedRow({ rowNumber, cells }, reason) {
  return { rowNumber, reason, cells };
}
