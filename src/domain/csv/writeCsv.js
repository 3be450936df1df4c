import Papa from 'papaparse';
import { checkRowCount, createTextBuilder } from '../transfer/fileLimits';
import { visitBatches } from '../transfer/steps';
import { escapeFormula } from './formulaEscape';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const THREE_FRACTION_DIGITS = /\.\d{3}$/;

/** Text is also quoted for the delimiters of other regions, where it would split into cells. */
const ANY_DELIMITER = /[;\t]/;

/**
 * Steps that return the CSV text of a table from exportTables.js.
 *
 * @param decimalSeparator With ',' the delimiter is a semicolon, as spreadsheets there expect.
 * @throws {TransferError} When an import would refuse the file for its size.
 */
export function* writeCsv(
  { headers, records, getCells },
  decimalSeparator = '.',
) {
  checkRowCount(records.length);
  const builder = createTextBuilder();
  const appendRows = rows =>
    builder.append(
      Papa.unparse(
        rows.map(cells =>
          cells.map(cell => formatCell(cell, decimalSeparator)),
        ),
        {
          delimiter: decimalSeparator === ',' ? ';' : ',',
          newline: LINE_BREAK,
          quotes: text => ANY_DELIMITER.test(text),
        },
      ) + LINE_BREAK,
    );

  builder.append(BYTE_ORDER_MARK);
  appendRows([headers]);
  yield* visitBatches(records, batch => appendRows(batch.map(getCells)));
  return builder.getText();
}

function formatCell(cell, decimalSeparator) {
  if (typeof cell !== 'number') {
    return escapeFormula(cell ?? '');
  }
  // "1.1250" has one reading, while "1.125" is 1125 in some regions.
  return String(cell)
    .replace(THREE_FRACTION_DIGITS, '$&0')
    .replace('.', decimalSeparator);
}
