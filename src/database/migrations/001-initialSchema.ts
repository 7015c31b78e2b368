/** Returns a trigger statement that adds (sign `+`) or subtracts (sign `-`) row in monthlyTotals. */
function buildTotalsUpdate(row: 'NEW' | 'OLD', sign: '+' | '-'): string {
  return `
    INSERT INTO monthlyTotals VALUES (
      ${row}.accountId,
      substr(${row}.date, 1, 7),
      ${sign}${row}.signedAmountMinor,
      ${sign}iif(${row}.status IN ('cleared', 'reconciled'), ${row}.signedAmountMinor, 0),
      ${sign}iif(${row}.status = 'reconciled', ${row}.signedAmountMinor, 0),
      ${sign}(${row}.status = 'uncleared')
    ) ON CONFLICT DO UPDATE SET
      totalMinor = totalMinor + excluded.totalMinor,
      clearedMinor = clearedMinor + excluded.clearedMinor,
      reconciledMinor = reconciledMinor + excluded.reconciledMinor,
      unclearedCount = unclearedCount + excluded.unclearedCount;`;
}

export const INITIAL_SCHEMA = `
  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    type TEXT NOT NULL CHECK (type IN ('checking', 'savings', 'credit_card', 'loan', 'cash', 'other')),
    openingBalanceMinor INTEGER NOT NULL,
    openingDate TEXT NOT NULL CHECK (openingDate IS date(openingDate)),
    isArchived INTEGER NOT NULL DEFAULT 0 CHECK (isArchived IN (0, 1)),
    sortOrder INTEGER NOT NULL,
    csvMappingJson TEXT,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    parentId TEXT REFERENCES categories (id),
    kind TEXT NOT NULL CHECK (kind IN ('expense', 'income')),
    color TEXT NOT NULL,
    icon TEXT NOT NULL,
    isBuiltIn INTEGER NOT NULL CHECK (isBuiltIn IN (0, 1))
  ) STRICT;
  CREATE INDEX categoriesByParent ON categories (parentId);

  CREATE TABLE payees (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    nameKey TEXT NOT NULL UNIQUE,
    searchText TEXT NOT NULL,
    lastAmountMinor INTEGER NOT NULL,
    lastCategoryId TEXT REFERENCES categories (id) ON DELETE SET NULL,
    lastKind TEXT NOT NULL CHECK (lastKind IN ('expense', 'income')),
    recencyRank INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX payeesByCategory ON payees (lastCategoryId);
  CREATE INDEX payeesByRecency ON payees (recencyRank);

  CREATE TABLE recurringRules (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('expense', 'income', 'transfer')),
    direction TEXT NOT NULL CHECK (direction IN ('inflow', 'outflow')),
    peerAccountId TEXT REFERENCES accounts (id) ON DELETE CASCADE CHECK (peerAccountId <> accountId),
    payeeName TEXT NOT NULL,
    categoryId TEXT REFERENCES categories (id),
    amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
    memo TEXT,
    frequency TEXT NOT NULL CHECK (
      frequency IN ('daily', 'weekly', 'biweekly', 'semimonthly', 'monthly', 'quarterly', 'semiannual', 'yearly')
    ),
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    endDate TEXT CHECK (endDate IS date(endDate)),
    anchorDay INTEGER NOT NULL CHECK (anchorDay BETWEEN 1 AND 31),
    secondAnchorDay INTEGER CHECK (secondAnchorDay BETWEEN 1 AND 31),
    monthlyPattern TEXT NOT NULL CHECK (monthlyPattern IN ('day_of_month', 'last_day', 'nth_weekday', 'last_weekday')),
    weekendShift TEXT NOT NULL CHECK (weekendShift IN ('none', 'previous_friday', 'next_monday')),
    nextDate TEXT NOT NULL CHECK (nextDate IS date(nextDate)),
    isActive INTEGER NOT NULL CHECK (isActive IN (0, 1)),
    CHECK ((kind = 'transfer') = (peerAccountId IS NOT NULL)),
    CHECK (kind <> 'income' OR direction = 'inflow')
  ) STRICT;
  CREATE INDEX recurringRulesByAccount ON recurringRules (accountId);
  CREATE INDEX recurringRulesByPeerAccount ON recurringRules (peerAccountId);
  CREATE INDEX recurringRulesByCategory ON recurringRules (categoryId);

  CREATE TABLE ruleSplits (
    ruleId TEXT NOT NULL REFERENCES recurringRules (id) ON DELETE CASCADE,
    partIndex INTEGER NOT NULL,
    categoryId TEXT REFERENCES categories (id),
    amountMinor INTEGER NOT NULL CHECK (amountMinor <> 0),
    memo TEXT,
    PRIMARY KEY (ruleId, partIndex)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX ruleSplitsByCategory ON ruleSplits (categoryId);

  CREATE TABLE reconciliations (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    statementDate TEXT NOT NULL CHECK (statementDate IS date(statementDate)),
    statementBalanceMinor INTEGER NOT NULL,
    completedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX reconciliationsByAccount ON reconciliations (accountId);

  CREATE TABLE reconciliationDrafts (
    accountId TEXT PRIMARY KEY REFERENCES accounts (id) ON DELETE CASCADE,
    statementDate TEXT NOT NULL CHECK (statementDate IS date(statementDate)),
    statementBalanceMinor INTEGER NOT NULL,
    laterChecksJson TEXT NOT NULL DEFAULT '{}'
  ) STRICT;

  -- kind and status are checked with OR: for an IN list of three or more, SQLite builds a temporary table per row.
  CREATE TABLE transactions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    accountId TEXT NOT NULL REFERENCES accounts (id),
    kind TEXT NOT NULL CHECK (kind = 'expense' OR kind = 'income' OR kind = 'transfer'),
    direction TEXT NOT NULL CHECK (direction IN ('inflow', 'outflow')),
    payeeName TEXT NOT NULL,
    categoryId TEXT REFERENCES categories (id),
    amountMinor INTEGER NOT NULL CHECK (amountMinor BETWEEN 0 AND 9999999999999),
    date TEXT NOT NULL CHECK (date IS date(date)),
    checkNumber TEXT CHECK (length(checkNumber) BETWEEN 1 AND 10 AND checkNumber NOT GLOB '*[^0-9]*'),
    memo TEXT,
    status TEXT NOT NULL CHECK (status = 'uncleared' OR status = 'cleared' OR status = 'reconciled' OR status = 'void'),
    isAdjustment INTEGER NOT NULL CHECK (isAdjustment IN (0, 1)),
    transferPeerId TEXT REFERENCES transactions (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    recurringId TEXT REFERENCES recurringRules (id) ON DELETE SET NULL,
    reconciliationId TEXT REFERENCES reconciliations (id),
    importKey TEXT,
    createdAt TEXT NOT NULL,
    payeeSearchText TEXT NOT NULL,
    detailSearchText TEXT NOT NULL,
    signedAmountMinor INTEGER NOT NULL GENERATED ALWAYS AS (
      CASE WHEN status = 'void' THEN 0 WHEN direction = 'inflow' THEN amountMinor ELSE -amountMinor END
    ) STORED,
    CHECK (status = 'void' OR (amountMinor > 0 AND payeeName <> '')),
    CHECK (kind <> 'income' OR direction = 'inflow'),
    CHECK (kind <> 'transfer' OR categoryId IS NULL),
    CHECK (kind = 'transfer' OR transferPeerId IS NULL),
    CHECK (status = 'reconciled' OR reconciliationId IS NULL)
  ) STRICT;
  -- The trailing columns let running balances, search and reports read the index alone.
  CREATE INDEX transactionsByRegisterOrder ON transactions (
    accountId, date, sequence, signedAmountMinor, amountMinor, payeeSearchText, detailSearchText
  );
  CREATE INDEX transactionsByDate ON transactions (
    date, sequence, kind, isAdjustment, categoryId, signedAmountMinor, accountId
  );
  CREATE INDEX transactionsByStatus ON transactions (accountId, status, date);
  CREATE INDEX transactionsWithCheckNumber ON transactions (accountId, date, sequence, checkNumber)
    WHERE checkNumber IS NOT NULL;
  CREATE INDEX transactionsByImportKey ON transactions (accountId, importKey) WHERE importKey IS NOT NULL;
  CREATE INDEX transactionsByCategory ON transactions (
    categoryId, kind, isAdjustment, date, signedAmountMinor, accountId
  );
  CREATE INDEX transactionsByTransferPeer ON transactions (transferPeerId) WHERE transferPeerId IS NOT NULL;
  CREATE INDEX transactionsByRule ON transactions (recurringId) WHERE recurringId IS NOT NULL;
  CREATE INDEX transactionsByReconciliation ON transactions (reconciliationId) WHERE reconciliationId IS NOT NULL;

  CREATE TABLE splits (
    transactionId TEXT NOT NULL REFERENCES transactions (id) ON DELETE CASCADE,
    partIndex INTEGER NOT NULL,
    categoryId TEXT REFERENCES categories (id),
    amountMinor INTEGER NOT NULL CHECK (amountMinor <> 0),
    memo TEXT,
    PRIMARY KEY (transactionId, partIndex)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX splitsByCategory ON splits (categoryId);

  CREATE TABLE monthlyTotals (
    accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    month TEXT NOT NULL,
    totalMinor INTEGER NOT NULL,
    clearedMinor INTEGER NOT NULL,
    reconciledMinor INTEGER NOT NULL,
    unclearedCount INTEGER NOT NULL,
    PRIMARY KEY (accountId, month)
  ) STRICT, WITHOUT ROWID;
  CREATE TRIGGER addToMonthlyTotals AFTER INSERT ON transactions BEGIN
    ${buildTotalsUpdate('NEW', '+')}
  END;
  CREATE TRIGGER subtractFromMonthlyTotals AFTER DELETE ON transactions BEGIN
    ${buildTotalsUpdate('OLD', '-')}
  END;
  CREATE TRIGGER updateMonthlyTotals AFTER UPDATE OF accountId, date, direction, amountMinor, status ON transactions
  BEGIN
    ${buildTotalsUpdate('OLD', '-')}
    ${buildTotalsUpdate('NEW', '+')}
  END;

  CREATE TABLE latestImport (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    fileName TEXT NOT NULL,
    importedAt TEXT NOT NULL,
    undoJson TEXT NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    currencyCode TEXT NOT NULL,
    currencyExponent INTEGER NOT NULL CHECK (currencyExponent BETWEEN 0 AND 4),
    themeId TEXT,
    isFillAmountEnabled INTEGER NOT NULL DEFAULT 0 CHECK (isFillAmountEnabled IN (0, 1)),
    isReminderEnabled INTEGER NOT NULL DEFAULT 0 CHECK (isReminderEnabled IN (0, 1)),
    reminderTime TEXT NOT NULL DEFAULT '20:00',
    lastAccountId TEXT REFERENCES accounts (id) ON DELETE SET NULL,
    reviewPromptedVersion TEXT,
    formSaveVersion TEXT,
    formSaveCount INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE backupState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    revision INTEGER NOT NULL DEFAULT 0,
    backedUpRevision INTEGER NOT NULL DEFAULT 0,
    firstPendingChangeAt TEXT,
    lastBackupAt TEXT,
    lastDriveBackupAt TEXT,
    automaticBackupMode TEXT NOT NULL DEFAULT 'not_offered' CHECK (automaticBackupMode IN ('not_offered', 'off', 'on')),
    automaticBackupFailureKind TEXT,
    noticeDismissedAt TEXT
  ) STRICT;
  INSERT INTO backupState (id) VALUES (1)
`;
