import { COLLECTION_NAMES } from '../recordShapes';
import { checkRowCount, createTextBuilder } from '../transfer/fileLimits';
import { scaleProgress, visitBatches } from '../transfer/steps';
import { BACKUP_FORMAT, BACKUP_VERSION, countLogEntries } from './backupFormat';

const LIST_NAMES = COLLECTION_NAMES.filter(name => name !== 'settings');

/**
 * Steps that return the JSON text of a backup of the user `data`.
 *
 * @throws {TransferError} When readBackup would refuse the file for its size.
 */
export function* writeBackup(data, createdAt) {
  checkRowCount(countLogEntries(data));
  const builder = createTextBuilder();
  builder.append(
    `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"createdAt":"${createdAt}",\n`,
  );
  builder.append(`"data":{\n"settings":${JSON.stringify(data.settings)}`);

  const totalCount = LIST_NAMES.reduce(
    (sum, name) => sum + data[name].length,
    0,
  );
  let writtenCount = 0;
  for (const name of LIST_NAMES) {
    builder.append(`,\n"${name}":[`);
    yield* scaleProgress(
      writtenCount / totalCount,
      (writtenCount + data[name].length) / totalCount,
      visitBatches(data[name], (records, startIndex) => {
        builder.append(startIndex > 0 ? ',\n' : '\n');
        // The slice removes the brackets, since all batches belong to one array.
        builder.append(JSON.stringify(records).slice(1, -1));
      }),
    );
    builder.append(']');
    writtenCount += data[name].length;
  }
  builder.append('\n}}\n');
  return builder.getText();
}
