import type { StatementRow } from '../statement';
import { buildImportKey, parseImportKey, type ImportIdentity } from './importKey';
import type { Candidate } from './registerCandidates';

/** Banks reword descriptions and renumber ids between downloads, so either one identifies a row of that date and amount. */
const KEY_FUNCTIONS: ((identity: ImportIdentity) => string | null)[] = [
  buildImportKey,
  (identity) => identity.bankId && buildImportKey({ ...identity, payeeName: '' }),
  (identity) => buildImportKey({ ...identity, bankId: null }),
];

/** Pairs rows, one to one, with the candidates that an earlier import created from them or matched with them. */
export function findImportedRows(
  rows: readonly StatementRow[],
  candidates: readonly Candidate[],
): Map<StatementRow, Candidate> {
  const candidatesByRow = new Map<StatementRow, Candidate>();
  let unpairedCandidates = candidates.flatMap((candidate) =>
    candidate.importKey === null ? [] : { candidate, identity: parseImportKey(candidate.importKey) },
  );
  for (const getKey of KEY_FUNCTIONS) {
    if (unpairedCandidates.length === 0) break;
    const candidatesByKey = Map.groupBy(unpairedCandidates, ({ identity }) => getKey(identity));
    for (const row of rows) {
      const key = candidatesByRow.has(row) ? null : getKey(row);
      const imported = key === null ? undefined : candidatesByKey.get(key)?.pop();
      if (imported) candidatesByRow.set(row, imported.candidate);
    }
    unpairedCandidates = [...candidatesByKey.values()].flat();
  }
  return candidatesByRow;
}
