import type { Database } from '../../database/tables';
import type { DateRange, IsoDate } from '../../domain/dates';
import { listOccurrencesInRange } from '../../domain/occurrences';
import type { RecurringRule } from '../../domain/recurringRule';
import { sortByDate } from '../../domain/sortByDate';
import { getActiveRules } from './ruleQueries';

export interface ScheduledOccurrence {
  rule: RecurringRule;
  /** After any weekend shift. */
  date: IsoDate;
}

/**
 * Returns the unposted occurrences of active rules in range, in the order in which they will post.
 * A transfer appears once, and affects both rule.accountId and rule.peerAccountId.
 */
export async function getScheduledOccurrences(database: Database, range: DateRange): Promise<ScheduledOccurrence[]> {
  const rules = await getActiveRules(database);
  return sortByDate(rules.flatMap((rule) => listOccurrencesInRange(rule, range).map(({ date }) => ({ rule, date }))));
}
