import { negateAmount } from '../money';
import type { WorksheetEntry } from './worksheet';

/** Toggling the check of each of rows makes the difference 0. */
type CheckHint<Row> = { kind: 'single_row'; rows: [Row] } | { kind: 'row_pair'; rows: [Row, Row] };

/** Checking the row with correctedMinor as its signed amount makes the difference 0. */
export interface CorrectionHint<Row> {
  kind: 'reversed_direction' | 'transposed_digits';
  rows: [Row];
  correctedMinor: number;
}

export type Hint<Row> = CheckHint<Row> | CorrectionHint<Row>;

interface HintSearch {
  differenceMinor: number;
  currencyExponent: number;
  /** Values of getHintKey to skip. */
  dismissedKeys: readonly string[];
}

export function getHintKey(hint: Hint<WorksheetEntry>): string {
  return [hint.kind, ...hint.rows.map((row) => row.id)].join(':');
}

function getToggleEffectMinor(row: WorksheetEntry): number {
  return row.isChecked ? negateAmount(row.signedAmountMinor) : row.signedAmountMinor;
}

/** Compares the amounts as they are written, so 0.05 is a transposition of 0.50. */
function isTransposition(leftMinor: number, rightMinor: number, currencyExponent: number): boolean {
  if (Math.sign(leftMinor) !== Math.sign(rightMinor)) return false;
  // Swapping the digits of weights w and 10w changes an amount by 9 × w × their difference, which is 1 to 9.
  const weightedDigitDifference = Math.abs(leftMinor - rightMinor) / 9;
  if (weightedDigitDifference === 0 || weightedDigitDifference % 1 !== 0) return false;
  const lowWeight = 10 ** (String(weightedDigitDifference).length - 1);
  const magnitudeMinor = Math.abs(leftMinor);
  if (lowWeight * 10 > Math.max(magnitudeMinor, 10 ** currencyExponent)) return false;
  const lowDigit = Math.floor(magnitudeMinor / lowWeight) % 10;
  const highDigit = Math.floor(magnitudeMinor / (lowWeight * 10)) % 10;
  return magnitudeMinor + 9 * lowWeight * (lowDigit - highDigit) === Math.abs(rightMinor);
}

function* generateSingleRowHints<Row extends WorksheetEntry>(
  rows: readonly Row[],
  { differenceMinor }: HintSearch,
): Generator<Hint<Row>> {
  for (const row of rows) {
    if (getToggleEffectMinor(row) === differenceMinor) yield { kind: 'single_row', rows: [row] };
  }
}

function* generateCorrectionHints<Row extends WorksheetEntry>(
  rows: readonly Row[],
  { differenceMinor, currencyExponent }: HintSearch,
): Generator<Hint<Row>> {
  for (const row of rows) {
    const correctedMinor = differenceMinor + (row.isChecked ? row.signedAmountMinor : 0);
    if (correctedMinor === negateAmount(row.signedAmountMinor)) {
      yield { kind: 'reversed_direction', rows: [row], correctedMinor };
    } else if (isTransposition(row.signedAmountMinor, correctedMinor, currencyExponent)) {
      yield { kind: 'transposed_digits', rows: [row], correctedMinor };
    }
  }
}

function* generatePairHints<Row extends WorksheetEntry>(
  rows: readonly Row[],
  { differenceMinor }: HintSearch,
): Generator<Hint<Row>> {
  const precedingRowsByEffect = new Map<number, Row[]>();
  for (const row of rows) {
    const effectMinor = getToggleEffectMinor(row);
    for (const precedingRow of precedingRowsByEffect.get(differenceMinor - effectMinor) ?? []) {
      yield { kind: 'row_pair', rows: [precedingRow, row] };
    }
    const equalRows = precedingRowsByEffect.get(effectMinor) ?? [];
    equalRows.push(row);
    precedingRowsByEffect.set(effectMinor, equalRows);
  }
}

/** Pairs come last, and a later row counts only as an exact match, because coincidences are most likely there. */
function* generateHints<Row extends WorksheetEntry>(rows: readonly Row[], search: HintSearch): Generator<Hint<Row>> {
  const statementRows = rows.filter((row) => row.isChecked || !row.isLater);
  // A bank file confirmed the amount of an imported row, so a typing error is more likely in any other.
  const typedRows = statementRows.filter((row) => !row.isImported);
  const importedRows = statementRows.filter((row) => row.isImported);
  yield* generateSingleRowHints(rows, search);
  yield* generateCorrectionHints([...typedRows, ...importedRows], search);
  yield* generatePairHints(statementRows, search);
}

/** Returns the most likely change that makes differenceMinor exactly 0, or null. Runs in linear time. */
export function findHint<Row extends WorksheetEntry>(rows: readonly Row[], search: HintSearch): Hint<Row> | null {
  if (search.differenceMinor === 0) return null;
  for (const hint of generateHints(rows, search)) {
    if (!search.dismissedKeys.includes(getHintKey(hint))) return hint;
  }
  return null;
}
