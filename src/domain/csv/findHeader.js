import Papa from 'papaparse';
import { parseDateCell } from './dateCells';
import { countNamedRoles } from './proposeColumns';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCH_LENGTH = 32 * 1024;
const SEARCH_ROW_COUNT = 40;
const MAX_HEADER_LENGTH = 200;
const MIN_NAMED_ROLE_COUNT = 2;

/** Allows a row of units or a subheading between the header and the first date. */
const ROWS_SEARCHED_FOR_DATE = 3;

/**
 * Finds the delimiter and the header row together, because a title above the header can contain any
 * delimiter. The header is the row of labels above dates that names the most column roles.
 *
 * @returns {{ delimiter, rowNumber, headers } | undefined} `rowNumber` counts from 1. A file that
 *   starts with its data has `rowNumber` 0 and blank headers.
 */
export function findHeader(text, newline) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    listCandidates(text.slice(0, SEARCH_LENGTH), delimiter, newline),
  );
  return candidates.sort(
    (first, second) =>
      second.isAboveDates - first.isAboveDates ||
      second.namedRoleCount - first.namedRoleCount ||
      second.labelCount - first.labelCount,
  )[0];
}

function listCandidates(text, delimiter, newline) {
  const rows = Papa.parse(text, { delimiter, newline })
    .data.map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cell => cell.trim()),
    }))
    .filter(({ cells }) => cells.filter(Boolean).length >= 2)
    .slice(0, SEARCH_ROW_COUNT)
    .map(row => ({ ...row, hasDate: row.cells.some(isDate) }));

  const candidates = rows
    .map(({ rowNumber, cells, hasDate }, index) => {
      const isLabelRow = !hasDate && cells.every(isLabel);
      return (
        isLabelRow && {
          delimiter,
          rowNumber,
          headers: cells,
          labelCount: cells.filter(Boolean).length,
          namedRoleCount: countNamedRoles(cells),
          isAboveDates: rows
            .slice(index + 1, index + 1 + ROWS_SEARCHED_FOR_DATE)
            .some(row => row.hasDate),
        }
      );
    })
    .filter(
      candidate =>
        candidate.isAboveDates ||
        candidate.namedRoleCount >= MIN_NAMED_ROLE_COUNT,
    );

  if (candidates.length === 0 && rows[0]?.hasDate) {
    const headers = rows[0].cells.map(() => '');
    return [
      {
        delimiter,
        rowNumber: 0,
        headers,
        labelCount: 0,
        namedRoleCount: 0,
        isAboveDates: false,
      },
    ];
  }
  return candidates;
}

/** With the wrong delimiter, a cell can start with a date and go on with other cells. */
function isDate(cell) {
  return !/[;\t|]/.test(cell) && parseDateCell(cell) !== null;
}

function isLabel(cell) {
  return cell.length <= MAX_HEADER_LENGTH && !/^[\d.,]+$/.test(cell);
}
