import type { Scenario } from './Scenario';

export const CATEGORY_SCENARIOS: Record<string, Scenario> = {};
