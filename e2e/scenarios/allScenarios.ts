import { BACKUP_SCENARIOS } from './backupScenarios';
import { CATEGORY_SCENARIOS } from './categoryScenarios';
import { IMPORT_SCENARIOS } from './importScenarios';
import { RECONCILE_SCENARIOS } from './reconcileScenarios';
import { RECURRING_SCENARIOS } from './recurringScenarios';
import { REGISTER_SCENARIOS } from './registerScenarios';
import { REPORT_SCENARIOS } from './reportScenarios';
import { SETTINGS_SCENARIOS } from './settingsScenarios';

export const SCENARIOS = {
  ...REGISTER_SCENARIOS,
  ...RECONCILE_SCENARIOS,
  ...RECURRING_SCENARIOS,
  ...REPORT_SCENARIOS,
  ...CATEGORY_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...IMPORT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
};
