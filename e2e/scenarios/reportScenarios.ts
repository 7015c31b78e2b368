import type { Scenario } from './Scenario';

export const REPORT_SCENARIOS: Record<string, Scenario> = {};
