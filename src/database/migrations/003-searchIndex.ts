/** Returns a trigger statement that marks the day of row as stale. */
function buildInvalidation(row: 'NEW' | 'OLD'): string {
  return `
    INSERT INTO searchIndex (accountId, date) VALUES (${row}.accountId, ${row}.date)
    ON CONFLICT DO UPDATE SET isStale = 1, texts = NULL, amounts = NULL WHERE isStale = 0;`;
}

export const SEARCH_INDEX = `
  -- If a nullable column directly followed the key, SQLite would sort the rows of each day in a search.
  CREATE TABLE searchIndex (
    accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    isStale INTEGER NOT NULL DEFAULT 1 CHECK (isStale IN (0, 1)),
    texts TEXT,
    amounts TEXT,
    PRIMARY KEY (accountId, date)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX staleSearchIndexDays ON searchIndex (accountId, date) WHERE isStale = 1;
  INSERT INTO searchIndex (accountId, date) SELECT DISTINCT accountId, date FROM transactions;

  -- splits needs no trigger: a part is inserted with its transaction, and only its category is ever updated.
  CREATE TRIGGER invalidateSearchAfterInsert AFTER INSERT ON transactions BEGIN ${buildInvalidation('NEW')} END;
  CREATE TRIGGER invalidateSearchAfterDelete AFTER DELETE ON transactions BEGIN ${buildInvalidation('OLD')} END;
  CREATE TRIGGER invalidateSearchAfterUpdate
  AFTER UPDATE OF accountId, date, amountMinor, payeeSearchText, detailSearchText ON transactions BEGIN
    ${buildInvalidation('OLD')}
    ${buildInvalidation('NEW')}
  END;

  DROP INDEX transactionsByRegisterOrder;
  CREATE INDEX transactionsByRegisterOrder ON transactions (accountId, date, sequence, signedAmountMinor)
`;
