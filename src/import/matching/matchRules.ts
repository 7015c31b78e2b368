import type { StatementRow } from '../statement';
import { parseImportKey } from './importKey';
import { arePayeesSimilar } from './payeeWords';
import { MAX_CHECK_DAY_COUNT, MAX_POSTING_DAY_COUNT, type Candidate } from './registerCandidates';

/** The values that rules compare, computed once for a statement row or a candidate. */
export interface MatchSide<Source> {
  source: Source;
  dayNumber: number;
  /** Money out is negative. */
  amountMinor: number;
  checkNumber: number | null;
  payeeWords: string[];
}

export type RowSide = MatchSide<StatementRow>;
type CandidateSide = MatchSide<Candidate>;

export interface MatchRule {
  /** Only sides with equal keys are compared. Null excludes the side. */
  getKey: (side: RowSide | CandidateSide) => string | number | null;
  /** The statement's date minus the register's, in order of preference. */
  dayOffsets: number[];
  accepts?: (row: RowSide, candidate: CandidateSide) => boolean;
  /** The user must confirm the pair. */
  isSuggestion?: boolean;
}

/** A shorter id can be a row number that every file of the bank repeats. */
const MIN_UNIQUE_BANK_ID_LENGTH = 8;
/** Covers a tip and a typing error. */
const MAX_AMOUNT_DIFFERENCE_SHARE = 0.25;
const TRANSFER_DESCRIPTION_PATTERN = /transfer|xfer|trnsfr|\btfr\b|payment|\bpmt\b|autopay/i;

function listOffsets(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

const EARLY_OFFSETS = [-1, -2, -3];
const USUAL_OFFSETS = listOffsets(0, 4);
const UNUSUAL_OFFSETS = [...EARLY_OFFSETS, ...listOffsets(5, MAX_POSTING_DAY_COUNT)];
const ALL_OFFSETS = [...USUAL_OFFSETS, ...UNUSUAL_OFFSETS];
const CHECK_OFFSETS = [...listOffsets(0, MAX_CHECK_DAY_COUNT), ...listOffsets(-MAX_POSTING_DAY_COUNT, -1)];

const getCheckKey: MatchRule['getKey'] = (side) => side.checkNumber;
const getAmountKey: MatchRule['getKey'] = (side) => side.amountMinor;
const getPayeeAndAmountKey: MatchRule['getKey'] = ({ amountMinor, payeeWords, source }) =>
  `${amountMinor} ${payeeWords.join('') || source.payeeName.toLowerCase()}`;

function hasSimilarPayee(row: RowSide, candidate: CandidateSide): boolean {
  return arePayeesSimilar(row.payeeWords, candidate.payeeWords);
}

function isUncleared(candidate: CandidateSide): boolean {
  return candidate.source.status === 'uncleared';
}

function isTransferPair(row: RowSide, candidate: CandidateSide): boolean {
  const { kind, payeeName } = row.source;
  return candidate.source.kind === 'transfer' && (kind === 'transfer' || TRANSFER_DESCRIPTION_PATTERN.test(payeeName));
}

/** The amount of a transfer or a split is tied to other records, so an import never changes it. */
function canReplaceAmount(row: RowSide, candidate: CandidateSide): boolean {
  const { kind, splitCount } = candidate.source;
  const hasSameSign = row.amountMinor * candidate.amountMinor > 0;
  return hasSameSign && isUncleared(candidate) && kind !== 'transfer' && splitCount === 0;
}

function hasNearAmount(row: RowSide, candidate: CandidateSide): boolean {
  return Math.abs(row.amountMinor - candidate.amountMinor) <= Math.abs(row.amountMinor) * MAX_AMOUNT_DIFFERENCE_SHARE;
}

/** Strongest evidence first. Each rule sees only what the earlier ones left unpaired. */
export const MATCH_RULES: MatchRule[] = [
  {
    getKey: getCheckKey,
    dayOffsets: CHECK_OFFSETS,
    accepts: (row, candidate) => row.amountMinor === candidate.amountMinor,
  },
  { getKey: getPayeeAndAmountKey, dayOffsets: USUAL_OFFSETS },
  { getKey: getAmountKey, dayOffsets: USUAL_OFFSETS, accepts: hasSimilarPayee },
  { getKey: getAmountKey, dayOffsets: [...USUAL_OFFSETS, ...EARLY_OFFSETS], accepts: isTransferPair },
  { getKey: getAmountKey, dayOffsets: EARLY_OFFSETS, accepts: hasSimilarPayee },
  // A row that cleared a week earlier is more likely the previous one of a weekly series.
  {
    getKey: getAmountKey,
    dayOffsets: UNUSUAL_OFFSETS,
    accepts: (row, candidate) => isUncleared(candidate) && hasSimilarPayee(row, candidate),
  },
  { getKey: getCheckKey, dayOffsets: CHECK_OFFSETS, accepts: canReplaceAmount, isSuggestion: true },
  { getKey: getAmountKey, dayOffsets: ALL_OFFSETS, isSuggestion: true },
  {
    getKey: (side) => Math.sign(side.amountMinor),
    dayOffsets: [...USUAL_OFFSETS, ...EARLY_OFFSETS],
    accepts: (row, candidate) =>
      canReplaceAmount(row, candidate) && hasNearAmount(row, candidate) && hasSimilarPayee(row, candidate),
    isSuggestion: true,
  },
];

/**
 * A candidate that an earlier import paired with a bank row is another transaction, unless row can be that bank row
 * again: on the same date, under the same id, or in a file format that dates it differently.
 */
function isCandidateAvailable({ date, bankId }: StatementRow, { importKey, status }: Candidate): boolean {
  if (importKey === null || status === 'uncleared') return true;
  const imported = parseImportKey(importKey);
  if (imported.date === date || (imported.bankId === null) !== (bankId === null)) return true;
  return bankId !== null && bankId === imported.bankId && bankId.length >= MIN_UNIQUE_BANK_ID_LENGTH;
}

/** Returns false for a pair that no rule may match. */
export function canPair(row: RowSide, candidate: CandidateSide): boolean {
  const hasOtherCheckNumber =
    row.checkNumber !== null && candidate.checkNumber !== null && row.checkNumber !== candidate.checkNumber;
  return !hasOtherCheckNumber && isCandidateAvailable(row.source, candidate.source);
}
