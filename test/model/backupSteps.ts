import { createBackupFile } from '../../src/backup/createBackupFile';
import { parseBackup } from '../../src/backup/format/parseBackup';
import { restoreBackup } from '../../src/backup/restore/restoreBackup';

export const BACKUP_STEPS = {
  async createBackup({ context, model, backups }) {
    backups.push({ json: (await createBackupFile(context)).json, model: structuredClone(model) });
  },

  async restoreBackup({ context, model, backups }) {
    const latest = backups.pop();
    if (!latest) return;
    await restoreBackup(context, { backup: parseBackup(latest.json), sourceKind: 'file' });
    Object.assign(model, latest.model, { latestImport: null });
  },
};
