/** Returns trigger statements that add (sign `+`) or subtract (sign `-`) a whole transaction in categoryTotals. */
function buildTotalsUpdate(transactionId: string, sign: '+' | '-'): string {
  const buildUpsert = (accountKey: string): string => `
    INSERT INTO categoryTotals
    SELECT ${accountKey}, kind, substr(date, 1, 7), categoryKey, ${sign}signedAmountMinor, ${sign}1
    FROM reportParts WHERE transactionId = ${transactionId}
    ON CONFLICT DO UPDATE SET totalMinor = totalMinor + excluded.totalMinor, partCount = partCount + excluded.partCount;`;
  return buildUpsert('accountId') + buildUpsert("''");
}

/** Returns two triggers that subtract a transaction before event and add it again after. */
function buildTriggerPair(name: string, event: string, transactionId: string): string {
  return `
    CREATE TRIGGER subtractBefore${name} BEFORE ${event} BEGIN ${buildTotalsUpdate(transactionId, '-')} END;
    CREATE TRIGGER addAfter${name} AFTER ${event} BEGIN ${buildTotalsUpdate(transactionId, '+')} END;`;
}

/** Clearing or reconciling a row changes no report. */
const REPORTED_UPDATE = `
  UPDATE ON transactions WHEN
    (OLD.accountId, OLD.kind, OLD.date, OLD.categoryId, OLD.direction, OLD.amountMinor, OLD.isAdjustment)
    IS NOT (NEW.accountId, NEW.kind, NEW.date, NEW.categoryId, NEW.direction, NEW.amountMinor, NEW.isAdjustment)
    OR (OLD.status = 'void') <> (NEW.status = 'void')`;

export const CATEGORY_TOTALS = `
  -- What charts count: each split part, and each row that has no parts. categoryKey is '' if uncategorized.
  -- Only a row without a category can be split, so the others are read from transactionsByDate alone.
  CREATE VIEW reportParts AS
    SELECT id AS transactionId, sequence, accountId, kind, date,
      coalesce(splits.categoryId, transactions.categoryId, '') AS categoryKey,
      coalesce(splits.amountMinor * sign(signedAmountMinor), signedAmountMinor) AS signedAmountMinor
    FROM transactions LEFT JOIN splits ON splits.transactionId = iif(transactions.categoryId IS NULL, id, NULL)
    WHERE kind <> 'transfer' AND isAdjustment = 0 AND transactions.signedAmountMinor <> 0;

  -- accountKey is an account's id, or '' for the sum of all accounts.
  CREATE TABLE categoryTotals (
    accountKey TEXT NOT NULL,
    kind TEXT NOT NULL,
    month TEXT NOT NULL,
    categoryKey TEXT NOT NULL,
    totalMinor INTEGER NOT NULL,
    partCount INTEGER NOT NULL,
    PRIMARY KEY (accountKey, kind, month, categoryKey)
  ) STRICT, WITHOUT ROWID;
  CREATE TRIGGER deleteEmptyCategoryTotal AFTER UPDATE ON categoryTotals WHEN NEW.partCount = 0 BEGIN
    DELETE FROM categoryTotals
    WHERE (accountKey, kind, month, categoryKey) = (NEW.accountKey, NEW.kind, NEW.month, NEW.categoryKey);
  END;
  CREATE TRIGGER addAfterTransactionInsert AFTER INSERT ON transactions BEGIN
    ${buildTotalsUpdate('NEW.id', '+')}
  END;
  CREATE TRIGGER subtractBeforeTransactionDelete BEFORE DELETE ON transactions BEGIN
    ${buildTotalsUpdate('OLD.id', '-')}
  END;
  ${buildTriggerPair('TransactionUpdate', REPORTED_UPDATE, 'OLD.id')}
  ${buildTriggerPair('SplitInsert', 'INSERT ON splits', 'NEW.transactionId')}
  ${buildTriggerPair('SplitUpdate', 'UPDATE ON splits', 'OLD.transactionId')}
  ${buildTriggerPair('SplitDelete', 'DELETE ON splits', 'OLD.transactionId')}

  -- The content of each table of totals, computed in one pass, for a bulk write that bypasses the triggers.
  CREATE VIEW computedMonthlyTotals AS
    SELECT accountId, substr(date, 1, 7) AS month,
      sum(signedAmountMinor) AS totalMinor,
      sum(iif(status = 'uncleared', 0, signedAmountMinor)) AS clearedMinor,
      sum(iif(status = 'reconciled', signedAmountMinor, 0)) AS reconciledMinor,
      sum(status = 'uncleared') AS unclearedCount
    FROM transactions GROUP BY month, accountId;
  CREATE VIEW computedCategoryTotals AS
    WITH accountTotals AS (
      SELECT accountId AS accountKey, kind, substr(date, 1, 7) AS month, categoryKey,
        sum(signedAmountMinor) AS totalMinor, count(*) AS partCount
      FROM reportParts GROUP BY month, categoryKey, accountId, kind
    )
    SELECT '' AS accountKey, kind, month, categoryKey, sum(totalMinor) AS totalMinor, sum(partCount) AS partCount
    FROM accountTotals GROUP BY month, categoryKey, kind
    UNION ALL SELECT * FROM accountTotals;
  INSERT INTO categoryTotals SELECT * FROM computedCategoryTotals;

  DROP INDEX transactionsByCategory;
  CREATE INDEX transactionsByCategory ON transactions (categoryId) WHERE categoryId IS NOT NULL;

  -- With both texts in one value, a search calls instr once per row.
  DROP INDEX transactionsByRegisterOrder;
  CREATE INDEX transactionsByRegisterOrder ON transactions (
    accountId, date, sequence, signedAmountMinor, amountMinor, payeeSearchText || char(10) || detailSearchText
  )
`;
