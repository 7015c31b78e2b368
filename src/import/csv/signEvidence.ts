import { reverseDirection, type Direction } from '../../domain/transaction';
import type { CsvEntry } from './parseCsvEntry';
import { countConfirmedSteps } from './runningBalance';
import { CARD_PAYMENT_PATTERN, DEPOSIT_PATTERN, parseDirectionWord, PAYMENT_OR_REFUND_PATTERN } from './vocabulary';

/** A direction is dominant with at least this many times the votes of the other. */
const MIN_VOTE_RATIO = 3;

function findDominantDirection(inflowCount: number, outflowCount: number): Direction | null {
  if (inflowCount === outflowCount) return null;
  if (inflowCount >= outflowCount * MIN_VOTE_RATIO) return 'inflow';
  return outflowCount >= inflowCount * MIN_VOTE_RATIO ? 'outflow' : null;
}

/** Each entry whose direction is known votes on what a positive amount means. */
function inferFromVotes(entries: CsvEntry[], getDirection: (entry: CsvEntry) => Direction | null): Direction | null {
  const voteCounts = { inflow: 0, outflow: 0 };
  for (const entry of entries) {
    const direction = getDirection(entry);
    if (direction !== null) voteCounts[entry.amountMinor > 0 ? direction : reverseDirection(direction)]++;
  }
  return findDominantDirection(voteCounts.inflow, voteCounts.outflow);
}

function inferFromDescriptions(entries: CsvEntry[], inflowPattern: RegExp): Direction | null {
  return inferFromVotes(entries, ({ payeeKeywords }) => (inflowPattern.test(payeeKeywords) ? 'inflow' : null));
}

/** A type column counts only if it states the direction of at least half of the entries. */
function inferFromTypes(entries: CsvEntry[]): Direction | null {
  const getDirection = ({ record }: CsvEntry): Direction | null => parseDirectionWord(record.getCell('direction'));
  return entries.filter(getDirection).length * 2 >= entries.length ? inferFromVotes(entries, getDirection) : null;
}

/** Returns whether positiveDirection makes at least half of entries money out, as on most accounts. */
function isMostlyOutflow(entries: CsvEntry[], positiveDirection: Direction): boolean {
  const outflowSign = positiveDirection === 'outflow' ? 1 : -1;
  return entries.filter((entry) => Math.sign(entry.amountMinor) === outflowSign).length * 2 >= entries.length;
}

/** The balance of a card can be the amount owed, so a running balance counts only with a second signal. */
function inferFromBalance(entries: CsvEntry[]): Direction | null {
  const direction = findDominantDirection(countConfirmedSteps(entries, 1), countConfirmedSteps(entries, -1));
  if (direction === null) return null;
  return isMostlyOutflow(entries, direction) || inferFromDescriptions(entries, DEPOSIT_PATTERN) === direction
    ? direction
    : null;
}

/** Returns the direction of a positive amount according to the type column, a card payment or the running balance. */
export function findStatedDirection(entries: CsvEntry[]): Direction | null {
  return inferFromTypes(entries) ?? inferFromDescriptions(entries, CARD_PAYMENT_PATTERN) ?? inferFromBalance(entries);
}

/** Returns whether entries look like a bank account's, where spending is negative, and unlike a card's. */
export function hasUsualSigns(entries: CsvEntry[]): boolean {
  const signals = [
    inferFromDescriptions(entries, DEPOSIT_PATTERN) === 'inflow',
    isMostlyOutflow(entries, 'inflow'),
    entries.some((entry) => entry.amountMinor < 0 && !PAYMENT_OR_REFUND_PATTERN.test(entry.payeeKeywords)),
  ];
  return signals.filter(Boolean).length >= 2;
}
