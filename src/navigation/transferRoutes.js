import { BackupScreen } from '../screens/Transfer/BackupScreen';
import { CsvImportScreen } from '../screens/Transfer/CsvImportScreen';
import { RestoreScreen } from '../screens/Transfer/RestoreScreen';
import { SkippedRowsScreen } from '../screens/Transfer/SkippedRowsScreen';

export const TRANSFER_ROUTES = {
  Backup: () => BackupScreen,
  Restore: () => RestoreScreen,
  CsvImport: () => CsvImportScreen,
  SkippedRows: () => SkippedRowsScreen,
};
