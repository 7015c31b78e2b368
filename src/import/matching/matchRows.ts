import { countDaysBetween } from '../../domain/dates';
import { forEachBatch, mapInBatches, scaleProgress, type ReportProgress } from '../progress';
import type { StatementRow } from '../statement';
import { findImportedRows } from './findImportedRows';
import { canPair, MATCH_RULES, type MatchRule, type MatchSide, type RowSide } from './matchRules';
import { getPayeeWords } from './payeeWords';
import type { Candidate } from './registerCandidates';
import { takeMatch } from './takeMatch';

export interface Match {
  candidate: Candidate;
  /** imported: an earlier import recorded this pair. suggested: the user must confirm it. */
  confidence: 'imported' | 'matched' | 'suggested';
}

function toMatchSide<Source extends StatementRow | Candidate>(source: Source, amountMinor: number): MatchSide<Source> {
  return {
    source,
    amountMinor,
    dayNumber: countDaysBetween('1970-01-01', source.date),
    checkNumber: source.checkNumber === null ? null : Number(source.checkNumber),
    payeeWords: getPayeeWords(source.payeeName),
  };
}

/** Returns a function that removes from rows, and returns, the best row for a candidate under rule. */
function createRowPool(rule: MatchRule, rows: RowSide[]): (candidate: MatchSide<Candidate>) => RowSide | undefined {
  const rowsByKey = Map.groupBy(rows.toReversed(), rule.getKey);
  const stacksByKey = new Map<unknown, Map<number, RowSide[]>>();
  return (candidate) => {
    const key = rule.getKey(candidate);
    const keyRows = key === null ? undefined : rowsByKey.get(key);
    if (keyRows === undefined) return undefined;
    const stacksByDay = stacksByKey.get(key) ?? Map.groupBy(keyRows, (row) => row.dayNumber);
    stacksByKey.set(key, stacksByDay);
    const isMatch = (row: RowSide): boolean => (rule.accepts?.(row, candidate) ?? true) && canPair(row, candidate);
    for (const dayOffset of rule.dayOffsets) {
      const row = takeMatch(stacksByDay.get(candidate.dayNumber + dayOffset), isMatch);
      if (row) return row;
    }
    return undefined;
  };
}

/** Pairs rows with candidates, one to one. Both are in date order, so equal transactions pair first with first. */
export async function matchRows(
  rows: readonly StatementRow[],
  candidates: readonly Candidate[],
  reportProgress?: ReportProgress,
): Promise<Map<StatementRow, Match>> {
  const matches = new Map<StatementRow, Match>();
  const pairedCandidates = new Set<Candidate>();
  function addMatch(row: StatementRow, match: Match): void {
    matches.set(row, match);
    pairedCandidates.add(match.candidate);
  }
  for (const [row, candidate] of findImportedRows(rows, candidates)) {
    addMatch(row, { candidate, confidence: 'imported' });
  }
  if (matches.size === Math.min(rows.length, candidates.length)) return matches;

  // A cleared row that precedes the statement was probably on the previous one, so it is paired last.
  const isClearedBeforeStatement = ({ date, status }: Candidate): boolean =>
    status !== 'uncleared' && date < (rows[0]?.date ?? '');
  const orderedCandidates = [
    ...candidates.filter((candidate) => !isClearedBeforeStatement(candidate)),
    ...candidates.filter(isClearedBeforeStatement),
  ];
  const getStepProgress = (stepIndex: number): ReportProgress | undefined =>
    scaleProgress(reportProgress, stepIndex, MATCH_RULES.length + 2);
  const rowSides = await mapInBatches(rows, getStepProgress(0), (row) => toMatchSide(row, row.amountMinor));
  const candidateSides = await mapInBatches(orderedCandidates, getStepProgress(1), (candidate) =>
    toMatchSide(candidate, candidate.signedAmountMinor),
  );

  for (const [ruleIndex, rule] of MATCH_RULES.entries()) {
    const takeRow = createRowPool(
      rule,
      rowSides.filter((row) => !matches.has(row.source)),
    );
    const unpairedCandidates = candidateSides.filter((candidate) => !pairedCandidates.has(candidate.source));
    const confidence = rule.isSuggestion ? 'suggested' : 'matched';
    await forEachBatch(unpairedCandidates, getStepProgress(ruleIndex + 2), (batch) => {
      for (const candidate of batch) {
        const row = takeRow(candidate);
        if (row) addMatch(row.source, { candidate: candidate.source, confidence });
      }
    });
  }
  return matches;
}
