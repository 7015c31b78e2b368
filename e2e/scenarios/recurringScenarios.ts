import type { Scenario } from './Scenario';

export const RECURRING_SCENARIOS: Record<string, Scenario> = {};
