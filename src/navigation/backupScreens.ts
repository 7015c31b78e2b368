import { BackupScreen } from '../screens/backup/BackupScreen';
import { ExportCsvScreen } from '../screens/export-csv/ExportCsvScreen';

export const BACKUP_SCREENS = {
  Backup: BackupScreen,
  ExportCsv: ExportCsvScreen,
};
