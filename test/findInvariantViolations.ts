import { sql } from 'kysely';
import type { Database } from '../src/database/tables';

const COMPUTED_TOTALS = `
  SELECT accountId, substr(date, 1, 7) AS month, signedAmountMinor AS totalMinor,
    iif(status = 'uncleared', 0, signedAmountMinor) AS clearedMinor,
    iif(status = 'reconciled', signedAmountMinor, 0) AS reconciledMinor,
    status = 'uncleared' AS unclearedCount
  FROM transactions`;

/** Written without the schema's views, so that it checks them too. */
const CHARTED_PARTS = `
  SELECT accountId, kind, substr(date, 1, 7) AS month,
    ifnull(iif(partIndex IS NULL, transactions.categoryId, splits.categoryId), '') AS categoryKey,
    iif(direction = 'inflow', 1, -1) * ifnull(splits.amountMinor, transactions.amountMinor) AS totalMinor
  FROM transactions LEFT JOIN splits ON transactionId = id
  WHERE kind IN ('expense', 'income') AND status <> 'void' AND NOT isAdjustment`;

const VIOLATION_QUERIES = {
  monthlyTotals: `
    SELECT accountId, month FROM (
      ${COMPUTED_TOTALS}
      UNION ALL SELECT accountId, month, -totalMinor, -clearedMinor, -reconciledMinor, -unclearedCount FROM monthlyTotals
    )
    GROUP BY accountId, month
    HAVING sum(totalMinor) OR sum(clearedMinor) OR sum(reconciledMinor) OR sum(unclearedCount)`,
  categoryTotals: `
    WITH parts AS (${CHARTED_PARTS})
    SELECT accountKey, kind, month, categoryKey FROM (
      SELECT * FROM categoryTotals
      UNION ALL SELECT accountId, kind, month, categoryKey, -totalMinor, -1 FROM parts
      UNION ALL SELECT '', kind, month, categoryKey, -totalMinor, -1 FROM parts
    )
    GROUP BY accountKey, kind, month, categoryKey
    HAVING sum(totalMinor) OR sum(partCount)`,
  emptyCategoryTotals: 'SELECT * FROM categoryTotals WHERE partCount = 0',
  searchIndex: `
    SELECT id FROM transactions LEFT JOIN splits ON transactionId = id WHERE NOT EXISTS (
      SELECT 1 FROM searchIndex
      WHERE searchIndex.accountId = transactions.accountId AND searchIndex.date = transactions.date AND (
        texts IS NULL OR instr(texts, payeeSearchText) AND instr(texts, detailSearchText)
          AND instr(amounts, transactions.amountMinor || ' ') AND instr(amounts, concat(abs(splits.amountMinor), ' '))
      )
    )`,
  transferPairs: `
    SELECT id FROM transactions AS side WHERE transferPeerId IS NOT NULL AND NOT EXISTS (
      SELECT 1 FROM transactions AS peer
      WHERE peer.id = side.transferPeerId AND peer.transferPeerId = side.id AND peer.accountId <> side.accountId
        AND peer.date = side.date AND peer.amountMinor = side.amountMinor
        AND peer.signedAmountMinor = -side.signedAmountMinor
    )`,
  splitSums: `
    SELECT id FROM transactions JOIN splits ON transactionId = id
    GROUP BY id HAVING sum(splits.amountMinor) <> transactions.amountMinor`,
  foreignKeys: 'PRAGMA foreign_key_check',
};

/** Returns each stored row that breaks an invariant of the ledger, with the name of that invariant. */
export async function findInvariantViolations(database: Database) {
  const violations = [];
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await sql.raw(query).execute(database);
    violations.push(...rows.map((row) => ({ invariant, row })));
  }
  return violations;
}
