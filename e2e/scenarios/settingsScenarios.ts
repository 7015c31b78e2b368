import type { Scenario } from './Scenario';

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {};
