import type { Scenario } from './Scenario';

export const IMPORT_SCENARIOS: Record<string, Scenario> = {};
