import { runToCompletion } from '../transfer/steps';
import { analyzeTable } from './analyzeTable';
import { fillMissingValues } from './completeSessions';
import { readCsvTable } from './readCsvTable';

/**
 * Reads charging sessions from CSV text, synchronously. The import screen runs the same steps in
 * time slices. docs/data-formats.md lists the options, all of which are optional.
 *
 * @returns {{ sessions, skippedRows, summary, questions, columnProblem, columns, allColumns }}
 *   A session's cost and type are null when neither the file nor the options give them. A skipped
 *   row is `{ rowNumber, reason, cells }`. Every row is skipped while there is a `columnProblem` or
 *   one of the `questions` has no answer.
 * @throws {TransferError} When the text holds no table, is malformed or exceeds a limit.
 */
export function parseChargeSessionCsv(text, options = {}) {
  const table = runToCompletion(readCsvTable(text));
  const analysis = runToCompletion(analyzeTable(table, options));
  return {
    ...analysis,
    sessions: analysis.sessions.map(session =>
      fillMissingValues(session, options),
    ),
  };
}
