import { BackupScreen } from '../screens/backup/BackupScreen';
import { DriveBackupsScreen } from '../screens/backup/DriveBackupsScreen';
import { ExportCsvScreen } from '../screens/export-csv/ExportCsvScreen';

export const BACKUP_SCREENS = {
  Backup: BackupScreen,
  DriveBackups: DriveBackupsScreen,
  ExportCsv: ExportCsvScreen,
};
