import type { IsoDate } from './dates';
import type { Schedule } from './schedule';
import type { TransactionTemplate } from './transaction';

/** A rule as the user edits it. */
export interface RuleInput extends TransactionTemplate, Schedule {
  id: string;
  /** False while the rule is paused, and after its last occurrence. */
  isActive: boolean;
}

export interface RecurringRule extends RuleInput {
  /** The scheduled date of the first occurrence that has not been posted or skipped, before any weekend shift. */
  nextDate: IsoDate;
}
