import type { AccountInput } from '../../domain/account';
import { sumAmounts } from '../../domain/money';
import type { ClosingBalance } from '../statement';
import {
  getDecision,
  isAmountReplacedByMatch,
  isClearedByMatch,
  type ImportPreview,
  type PreviewAccount,
  type PreviewRow,
  type RowDecisions,
} from './importPreview';

export interface BalanceCheck {
  account: AccountInput;
  statement: ClosingBalance;
  /** The register's cleared balance through the statement date, after the import. */
  clearedBalanceMinor: number;
  /** Unsigned. 0 if the register agrees with the bank. */
  differenceMinor: number;
}

export interface ImportSummary {
  clearedCount: number;
  addedCount: number;
  /** Rows that pair with a register row and leave its status as it is. */
  presentCount: number;
  /** Cleared or present rows that replace the amount of their register row. */
  correctedCount: number;
  /** Rows to add that precede the opening date of their account, so its opening balance may include them. */
  rowsBeforeOpening: PreviewRow[];
  balanceChecks: BalanceCheck[];
}

function checkBalance({ account, rows, closingBalance }: PreviewAccount, decisions: RowDecisions): BalanceCheck[] {
  if (closingBalance === null) return [];
  const { clearedBalanceMinor: previousBalanceMinor, ...statement } = closingBalance;
  const clearingRows = rows.filter((row) => {
    const { action } = getDecision(row, decisions);
    const isClearing =
      action === 'add' ? row.source.status !== 'uncleared' : action === 'match' && isClearedByMatch(row);
    return isClearing && row.source.date <= statement.statementDate;
  });
  const clearedBalanceMinor = previousBalanceMinor + sumAmounts(clearingRows.map((row) => row.source.amountMinor));
  return [
    {
      account,
      statement,
      clearedBalanceMinor,
      differenceMinor: Math.abs(statement.statementBalanceMinor - clearedBalanceMinor),
    },
  ];
}

/** Returns what committing preview with decisions would do. */
export function summarizeImport({ accounts }: ImportPreview, decisions: RowDecisions): ImportSummary {
  const summary: ImportSummary = {
    clearedCount: 0,
    addedCount: 0,
    presentCount: 0,
    correctedCount: 0,
    rowsBeforeOpening: [],
    balanceChecks: accounts.flatMap((account) => checkBalance(account, decisions)),
  };
  for (const { account, rows } of accounts) {
    for (const row of rows) {
      const { action } = getDecision(row, decisions);
      if (action === 'match') summary[isClearedByMatch(row) ? 'clearedCount' : 'presentCount']++;
      if (action === 'match' && isAmountReplacedByMatch(row)) summary.correctedCount++;
      if (action === 'add') summary.addedCount++;
      if (action === 'add' && row.source.date < account.openingDate) summary.rowsBeforeOpening.push(row);
    }
  }
  return summary;
}
