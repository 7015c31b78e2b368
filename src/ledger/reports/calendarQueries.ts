import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { DateRange, IsoDate } from '../../domain/dates';
import { sumAmounts } from '../../domain/money';
import { isRuleOfAccount, type RecurringRule } from '../../domain/recurringRule';
import { TRANSACTION_KINDS, type TransactionKind } from '../../domain/transaction';
import { getScheduledOccurrences, type ScheduledOccurrence } from '../rules/getScheduledOccurrences';
import { TRANSACTION_SUMMARY_COLUMNS, type TransactionSummary } from '../transactions/transactionSummary';
import { selectRowsInRange } from './reportFilter';

export interface DayMarker {
  kind: TransactionKind;
  /** True if the day has a scheduled occurrence of kind and no posted row of it. */
  isScheduled: boolean;
}

export interface CalendarRow extends TransactionSummary {
  /** The other account of a linked transfer; otherwise null. */
  peerAccountId: string | null;
}

export interface CalendarDay {
  date: IsoDate;
  /** Newest first. */
  rows: CalendarRow[];
  scheduledRules: RecurringRule[];
  /** The change that the posted rows make to the sum of the selected balances. */
  netMinor: number;
}

/** Only a void row has a signedAmountMinor of 0. Unlike status, that column is in transactionsByDate. */
const IS_NOT_VOID = sql<boolean>`signedAmountMinor <> 0`;

const PEER_ACCOUNT_ID = sql<string | null>`(
  SELECT accountId FROM transactions AS peer WHERE peer.id = transactions.transferPeerId
)`.as('peerAccountId');

async function getAccountOccurrences(
  database: Database,
  range: DateRange,
  accountId: string | null,
): Promise<ScheduledOccurrence[]> {
  const occurrences = await getScheduledOccurrences(database, range);
  if (accountId === null) return occurrences;
  return occurrences.filter(({ rule }) => isRuleOfAccount(rule, accountId));
}

/** Returns at most one marker per date and kind, in the order of TRANSACTION_KINDS. Void rows have none. */
export async function getCalendarMarkers(
  database: Database,
  range: DateRange,
  accountId: string | null,
): Promise<Record<IsoDate, DayMarker[]>> {
  const postedKinds = await selectRowsInRange(database, range, accountId)
    .where(IS_NOT_VOID)
    .select(['date', 'kind'])
    .distinct()
    .execute();
  const occurrences = await getAccountOccurrences(database, range, accountId);
  const entries = [
    ...postedKinds.map(({ date, kind }) => ({ date, marker: { kind, isScheduled: false } })),
    ...occurrences.map(({ date, rule }) => ({ date, marker: { kind: rule.kind, isScheduled: true } })),
  ];

  const markersByDate: Record<IsoDate, DayMarker[]> = {};
  for (const [date, dayEntries] of Map.groupBy(entries, (entry) => entry.date)) {
    const markers = dayEntries.map((entry) => entry.marker);
    markersByDate[date] = TRANSACTION_KINDS.flatMap((kind) => markers.find((marker) => marker.kind === kind) ?? []);
  }
  return markersByDate;
}

/** If accountId is null, which selects all accounts, a linked transfer is listed by its outflow side alone. */
export async function getCalendarDay(
  database: Database,
  date: IsoDate,
  accountId: string | null,
): Promise<CalendarDay> {
  const range = { from: date, to: date };
  const rows = await selectRowsInRange(database, range, accountId)
    .select([...TRANSACTION_SUMMARY_COLUMNS, PEER_ACCOUNT_ID])
    .orderBy('sequence', 'desc')
    .execute();
  const occurrences = await getAccountOccurrences(database, range, accountId);

  return {
    date,
    rows: accountId === null ? rows.filter((row) => row.peerAccountId === null || row.direction === 'outflow') : rows,
    scheduledRules: occurrences.map(({ rule }) => rule),
    netMinor: sumAmounts(rows.map((row) => row.signedAmountMinor)),
  };
}
