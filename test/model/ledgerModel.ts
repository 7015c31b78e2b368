// The ledger as plain arrays. Rows are in order of entry, and the two sides of a transfer refer to each other.

export function createModel() {
  return { accounts: [], rows: [], rules: [], reconciliations: [], latestImport: null };
}

function getEffectMinor(row) {
  return row.status === 'void' ? 0 : row.signedMinor;
}

export function sumEffects(rows) {
  return rows.reduce((totalMinor, row) => totalMinor + getEffectMinor(row), 0);
}

/** Returns the rows of accountId, oldest first. */
export function getModelRegister(model, accountId) {
  return model.rows
    .filter((row) => row.accountId === accountId)
    .sort((left, right) => left.date.localeCompare(right.date));
}

/** Returns the row that input describes, followed by its peer if it has one. */
export function buildSides({ accountId, peerAccountId, kind, direction, amountMinor, date, isVoid }) {
  const signedMinor = direction === 'inflow' ? amountMinor : -amountMinor;
  const row = { accountId, kind, date, signedMinor, status: isVoid ? 'void' : 'uncleared' };
  return peerAccountId === null ? [row] : [row, { ...row, accountId: peerAccountId, signedMinor: -signedMinor }];
}

export function linkSides(row, peer) {
  row.peer = peer;
  peer.peer = row;
}

export function addTransaction(model, input) {
  const sides = buildSides(input);
  if (sides.length === 2) linkSides(sides[0], sides[1]);
  model.rows.push(...sides);
}

/** Removes rows, and unlinks any peer that stays. */
export function removeRows(model, rows) {
  model.rows = model.rows.filter((row) => !rows.includes(row));
  for (const row of model.rows) {
    if (rows.includes(row.peer)) row.peer = undefined;
  }
}

/** Returns what the screens must show for each account. */
export function getExpectedAccounts(model, today) {
  return model.accounts.map(({ id, openingBalanceMinor }) => {
    const rows = getModelRegister(model, id);
    let balanceMinor = openingBalanceMinor;
    const rowTexts = [];
    for (const row of rows) {
      balanceMinor += getEffectMinor(row);
      rowTexts.push(`${row.date} ${row.kind} ${row.status} ${balanceMinor}`);
    }
    return {
      id,
      rows: rowTexts,
      balanceMinor,
      todayBalanceMinor: openingBalanceMinor + sumEffects(rows.filter((row) => row.date <= today)),
      clearedBalanceMinor: openingBalanceMinor + sumEffects(rows.filter((row) => row.status !== 'uncleared')),
    };
  });
}

/** Returns what the charts must show as the spending of all accounts. */
export function getExpectedSpendingMinor(model) {
  return 0 - sumEffects(model.rows.filter((row) => row.kind === 'expense' && !row.isAdjustment));
}
