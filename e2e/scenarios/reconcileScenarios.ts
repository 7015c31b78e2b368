import type { Scenario } from './Scenario';

export const RECONCILE_SCENARIOS: Record<string, Scenario> = {};
