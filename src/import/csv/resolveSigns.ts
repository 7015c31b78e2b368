import { negateAmount } from '../../domain/money';
import { getSignedAmountMinor, reverseDirection, type Direction } from '../../domain/transaction';
import { SAMPLE_ROW_COUNT, type Question } from '../readResult';
import { splitAmountText } from '../values/parseAmount';
import type { CsvEntry } from './parseCsvEntry';
import { countConfirmedSteps, findBalanceDirections } from './runningBalance';
import { findStatedDirection, hasUsualSigns } from './signEvidence';
import { parseDirectionWord } from './vocabulary';

interface SignedEntries {
  /** Money out is negative. */
  entries: CsvEntry[];
  /** Undefined if no one direction holds for the bank's later files. */
  positiveDirection: Direction | undefined;
}

/** Evidence is taken from this many entries. They are consecutive, so that a running balance shows in them. */
const MAX_EVIDENCE_COUNT = 2000;

/** Makes debits negative and credits positive. An amount against the usual sign of its column is a reversal. */
function mergeColumnPair(entries: CsvEntry[]): CsvEntry[] {
  const signTotals = { amount: 0, debit: 0, credit: 0 };
  for (const { record, amountMinor } of entries) signTotals[record.amountRole] += Math.sign(amountMinor);
  const shouldNegate = { amount: false, debit: signTotals.debit >= 0, credit: signTotals.credit < 0 };
  return entries.map((entry) =>
    shouldNegate[entry.record.amountRole] ? { ...entry, amountMinor: negateAmount(entry.amountMinor) } : entry,
  );
}

/** In a file that has no minus sign, a plus sign and the type column also state the direction of their row. */
function getMarkedDirection({ record }: CsvEntry, isUnsigned: boolean): Direction | null {
  if (record.amountRole !== 'amount') return null;
  const parts = splitAmountText(record.amountText);
  if (parts?.markedDirection) return parts.markedDirection;
  if (!isUnsigned) return null;
  return parseDirectionWord(record.getCell('direction')) ?? (parts?.sign === '+' ? 'inflow' : null);
}

function inferPositiveDirection(unmarkedEntries: CsvEntry[], ownDirections: (Direction | null)[]): Direction | null {
  const [markedDirection, otherDirection] = new Set(ownDirections.filter((direction) => direction !== null));
  if (markedDirection !== undefined) {
    // A file that marks only its credits leaves its debits blank, and the reverse.
    const isBlank = unmarkedEntries.every(
      ({ record, amountMinor }) => amountMinor > 0 && record.getCell('direction') === '',
    );
    return isBlank && otherDirection === undefined ? reverseDirection(markedDirection) : null;
  }
  const hasMinusSign = unmarkedEntries.some(({ record }) => splitAmountText(record.amountText)?.sign === '-');
  return findStatedDirection(unmarkedEntries) ?? (hasMinusSign && hasUsualSigns(unmarkedEntries) ? 'inflow' : null);
}

/** Subtracts the fee column, unless the running balance shows that the amounts already include it. */
function applyFees(entries: CsvEntry[]): CsvEntry[] {
  if (entries.every((entry) => entry.feeMinor === 0)) return entries;
  const netEntries = entries.map((entry) => ({ ...entry, amountMinor: entry.amountMinor - entry.feeMinor }));
  return countConfirmedSteps(netEntries) >= countConfirmedSteps(entries) ? netEntries : entries;
}

function buildSignQuestion(unmarkedEntries: CsvEntry[]): Question {
  const positiveEntries = unmarkedEntries.filter((entry) => entry.amountMinor > 0);
  const areSamplesPositive = positiveEntries.length > 0;
  const sampleRows = (areSamplesPositive ? positiveEntries : unmarkedEntries)
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ record: { dateText, amountText, payeeName } }) => ({ dateText, amountText, payeeName }));
  return { kind: 'sign', sampleRows, areSamplesPositive };
}

/** Gives each entry its sign, or returns a question if neither the file nor knownDirection settles it. */
export function resolveSigns(
  writtenEntries: CsvEntry[],
  knownDirection: Direction | undefined,
): SignedEntries | Question {
  const entries = mergeColumnPair(writtenEntries);
  const isUnsigned = entries.every((entry) => entry.amountMinor >= 0);
  const markedDirections = entries.map((entry) => getMarkedDirection(entry, isUnsigned));
  const balanceDirections = isUnsigned && !markedDirections.some(Boolean) ? findBalanceDirections(entries) : null;
  const ownDirections = balanceDirections ?? markedDirections;
  const unmarkedEntries = entries
    .filter((entry, index) => ownDirections[index] === null && entry.amountMinor !== 0)
    .slice(0, MAX_EVIDENCE_COUNT);
  const positiveDirection =
    unmarkedEntries.length === 0
      ? undefined
      : (knownDirection ?? inferPositiveDirection(unmarkedEntries, ownDirections));
  if (positiveDirection === null) return buildSignQuestion(unmarkedEntries);

  const signedEntries = entries.map((entry, index) => {
    const ownDirection = ownDirections[index];
    const direction = ownDirection ?? positiveDirection ?? 'inflow';
    const amountMinor = ownDirection ? Math.abs(entry.amountMinor) : entry.amountMinor;
    return { ...entry, amountMinor: getSignedAmountMinor({ direction, amountMinor }) };
  });
  return { entries: applyFees(signedEntries), positiveDirection: balanceDirections ? undefined : positiveDirection };
}
