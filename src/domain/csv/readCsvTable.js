import Papa from 'papaparse';
import { MAX_FILE_ROW_COUNT } from '../../config/limits';
import { formatNumber } from '../../utils/formatNumber';
import {
  checkFileSize,
  checkRowCount,
  countOccurrences,
} from '../transfer/fileLimits';
import { TransferError } from '../transfer/TransferError';
import { findHeader } from './findHeader';

const CHUNK_LENGTH = 32 * 1024;
const BYTE_ORDER_MARK = '\uFEFF';
const REPLACEMENT_CHARACTER = '\uFFFD';
const ROW = /(?:"[^"]*"?|[^"\r\n]+)+/g;
const CELL_CONTENT = /[^\s,;|"]/;
const JSON_START = /^\s*(?:\[\s*)?\{/;

/**
 * Steps that return `{ headers, rows, hasUnreadableCharacters }`. A row is `{ rowNumber, cells }`,
 * numbered as in a spreadsheet, with untrimmed cells. Blank rows are left out.
 *
 * @throws {TransferError} When the text holds no table, is malformed or exceeds a limit.
 */
export function* readCsvTable(text) {
  checkFileSize(text.length);
  if (!/\S/.test(text)) {
    throw new TransferError('The file is empty.');
  }
  // With '\n', the '\r' of CRLF is trailing white space, so a file can mix the two.
  const newline = /\r\n|\r|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  const header = JSON_START.test(text) ? undefined : findHeader(text, newline);
  if (!header) {
    throw new TransferError(
      'No table with dates was found in this file. In your spreadsheet, save it as "CSV UTF-8" and try again.',
    );
  }
  if (countOccurrences(text, newline) > MAX_FILE_ROW_COUNT) {
    checkRowCountBeforeParsing(text, header.rowNumber);
  }

  const rows = [];
  let rowNumber = 0;
  let offset = 0;
  while (offset < text.length) {
    yield offset / text.length;
    const chunk = parseChunk(text, offset, header.delimiter, newline);
    for (const { data: cells, errors } of chunk.results) {
      rowNumber += 1;
      checkQuotes(cells, errors, rowNumber, newline);
      if (rowNumber > header.rowNumber && cells.some(isFilled)) {
        rows.push({ rowNumber, cells });
      }
    }
    checkRowCount(rows.length);
    offset = chunk.endOffset;
  }
  return {
    headers: header.headers,
    rows,
    hasUnreadableCharacters: text.includes(REPLACEMENT_CHARACTER),
  };
}

/** Blank rows and line breaks inside quotes do not count. Stops at the first row above the limit. */
function checkRowCountBeforeParsing(text, headerRowNumber) {
  let rowCount = -headerRowNumber;
  for (const match of text.matchAll(ROW)) {
    if (CELL_CONTENT.test(match[0])) {
      rowCount += 1;
      checkRowCount(rowCount);
    }
  }
}

/**
 * Parses the complete rows of one chunk. Papa's own chunking copies the rest of the text for each
 * chunk, which takes quadratic time in an engine without string slices.
 */
function parseChunk(text, offset, delimiter, newline) {
  // Papa removes a leading byte order mark without counting it in its cursor.
  const start = text[offset] === BYTE_ORDER_MARK ? offset + 1 : offset;
  for (let length = CHUNK_LENGTH; ; length *= 2) {
    const results = [];
    Papa.parse(text.slice(start, start + length), {
      delimiter,
      newline,
      step: result => results.push(result),
    });
    if (start + length >= text.length) {
      return { results, endOffset: text.length };
    }
    // The last row may continue in the next chunk.
    results.pop();
    if (results.length > 0) {
      return { results, endOffset: start + results.at(-1).meta.cursor };
    }
  }
}

/** A stray quote is harmless unless it made one cell out of the rows that follow it. */
function checkQuotes(cells, errors, rowNumber, newline) {
  if (errors.length > 0 && cells.some(cell => cell.trim().includes(newline))) {
    throw new TransferError(
      `Row ${formatNumber(rowNumber)} has a quotation mark that is never closed. Fix it in the file and try again.`,
    );
  }
}

function isFilled(cell) {
  return cell.trim() !== '';
}
