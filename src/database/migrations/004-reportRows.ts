export const REPORT_ROWS = `
  -- Holds the rows of a past statement in display order, with the columns that its totals read.
  DROP INDEX transactionsByReconciliation;
  CREATE INDEX transactionsByReconciliation ON transactions (
    reconciliationId, direction DESC, date, sequence, signedAmountMinor, isAdjustment
  ) WHERE reconciliationId IS NOT NULL;

  CREATE INDEX categoryTotalsByCategory ON categoryTotals (accountKey, kind, categoryKey, month, totalMinor);

  -- The transactions that charts count. A total that ignores categories needs no join with splits.
  CREATE VIEW reportRows AS
    SELECT id, sequence, accountId, kind, date, categoryId, signedAmountMinor FROM transactions
    WHERE kind <> 'transfer' AND isAdjustment = 0 AND signedAmountMinor <> 0;

  -- Only a row without a category can be split, so the others are read from transactionsByDate alone.
  DROP VIEW reportParts;
  CREATE VIEW reportParts AS
    SELECT id AS transactionId, sequence, accountId, kind, date,
      coalesce(splits.categoryId, reportRows.categoryId, '') AS categoryKey,
      coalesce(splits.amountMinor * sign(signedAmountMinor), signedAmountMinor) AS signedAmountMinor
    FROM reportRows LEFT JOIN splits ON splits.transactionId = iif(reportRows.categoryId IS NULL, id, NULL)
`;
