import { reverseDirection, type Direction } from '../../domain/transaction';
import type { CsvEntry } from './parseCsvEntry';
import { countConfirmedSteps } from './runningBalance';
import { CARD_PAYMENT_PATTERN, DEPOSIT_PATTERN, parseDirectionWord, PAYMENT_OR_REFUND_PATTERN } from './vocabulary';

/** A direction wins with at least this many times the votes of the other. */
const WINNING_RATIO = 3;

function pickWinner(inflowCount: number, outflowCount: number): Direction | null {
  if (inflowCount === outflowCount) return null;
  if (inflowCount >= outflowCount * WINNING_RATIO) return 'inflow';
  return outflowCount >= inflowCount * WINNING_RATIO ? 'outflow' : null;
}

/** Each entry whose direction is known votes on what a positive amount means. */
function countVotes(entries: CsvEntry[], getDirection: (entry: CsvEntry) => Direction | null): Direction | null {
  const voteCounts = { inflow: 0, outflow: 0 };
  for (const entry of entries) {
    const direction = getDirection(entry);
    if (direction !== null) voteCounts[entry.amountMinor > 0 ? direction : reverseDirection(direction)]++;
  }
  return pickWinner(voteCounts.inflow, voteCounts.outflow);
}

/**
 * Returns the direction of a positive amount according to the type column, a card payment or the running balance.
 * The balance comes last because a card can state it as the amount owed.
 */
export function findStatedDirection(entries: CsvEntry[]): Direction | null {
  return (
    countVotes(entries, ({ record }) => parseDirectionWord(record.getCell('direction'))) ??
    countVotes(entries, ({ payeeKeywords }) => (CARD_PAYMENT_PATTERN.test(payeeKeywords) ? 'inflow' : null)) ??
    pickWinner(countConfirmedSteps(entries, 1), countConfirmedSteps(entries, -1))
  );
}

/** Returns whether entries look like a bank account's, where spending is negative, and unlike a card's. */
export function hasUsualSigns(entries: CsvEntry[]): boolean {
  const depositVote = countVotes(entries, ({ payeeKeywords }) =>
    DEPOSIT_PATTERN.test(payeeKeywords) ? 'inflow' : null,
  );
  const negatives = entries.filter((entry) => entry.amountMinor < 0);
  const isMostlyNegative = negatives.length * 2 >= entries.length;
  const hasNegativePurchase = negatives.some((entry) => !PAYMENT_OR_REFUND_PATTERN.test(entry.payeeKeywords));
  const signals = [depositVote === 'inflow', isMostlyNegative, hasNegativePurchase];
  return signals.filter(Boolean).length >= 2;
}
