import type { Scenario } from './Scenario';

export const BACKUP_SCENARIOS: Record<string, Scenario> = {};
