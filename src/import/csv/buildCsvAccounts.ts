import { negateAmount } from '../../domain/money';
import { normalizeName } from '../../domain/text';
import { TRANSACTION_KINDS, TRANSACTION_STATUSES } from '../../domain/transaction';
import { mapInBatches, scaleProgress, type ReportProgress } from '../progress';
import type { ClosingBalance, StatementAccount, StatementRow } from '../statement';
import { buildStatementRow } from '../values/buildStatementRow';
import type { Notation } from '../values/resolveNotation';
import type { CsvRecord } from './csvRecords';
import type { CsvEntry } from './parseCsvEntry';
import { findClosingBalance } from './runningBalance';
import { CLOSING_BALANCE_PATTERN, OPENING_BALANCE_PATTERN, toKeywords } from './vocabulary';

interface AccountOptions {
  notation: Notation;
  isOwnExport: boolean;
  /** Charges are positive, as only a card writes them. */
  isCard: boolean;
  /** The records that were skipped as a balance or a total. */
  summaryRecords: CsvRecord[];
  reportProgress: ReportProgress | undefined;
}

const TRANSFER_PAYEE_PATTERN = /^Transfer : (.+)/;

/** Removes the apostrophe that keeps a spreadsheet from running text as a formula. */
function unescapeFormula(text: string): string {
  return text.replace(/^'(?=[=+\-@\t\r])/, '');
}

function getAccountName(record: CsvRecord): string {
  return unescapeFormula(record.getCell('account'));
}

export function isVoidRecord(record: CsvRecord): boolean {
  return record.getCell('status').toLowerCase() === 'void';
}

function buildRow({ record, date, amountMinor, balanceMinor }: CsvEntry, isOwnExport: boolean): StatementRow {
  const { getCell } = record;
  const payerName = amountMinor > 0 ? getCell('payer') : '';
  // Some banks put an apostrophe before all text.
  const payeeName = isOwnExport ? unescapeFormula(record.payeeName) : (payerName || record.payeeName).replace(/^'/, '');
  const kindText = isOwnExport ? getCell('direction').toLowerCase() : '';
  const statusText = getCell('status').toLowerCase();
  return buildStatementRow({
    date,
    amountMinor,
    balanceMinor,
    payeeName,
    memo: unescapeFormula(getCell('memo')),
    checkNumber: getCell('checkNumber'),
    categoryPath: unescapeFormula(getCell('category')),
    status: TRANSACTION_STATUSES.find((status) => status === statusText),
    kind: TRANSACTION_KINDS.find((kind) => kind === kindText),
    transferAccountName: kindText === 'transfer' ? payeeName : TRANSFER_PAYEE_PATTERN.exec(payeeName)?.[1],
  });
}

/** Returns the date and balance of the summary line of accountName whose description matches pattern. */
function findStatedBalance(pattern: RegExp, accountName: string, options: AccountOptions): ClosingBalance | null {
  const { summaryRecords, notation, isCard } = options;
  const record = summaryRecords.find(
    (summary) => getAccountName(summary) === accountName && pattern.test(toKeywords(summary.payeeName)),
  );
  if (record === undefined) return null;
  const statementDate = notation.parseDate(record.dateText);
  const amountMinor = notation.parseAmount(record.getCell('balance') || record.amountText);
  if (statementDate === null || amountMinor === null) return null;
  const isDebit = record.amountRole === 'debit' && record.getCell('balance') === '' && amountMinor > 0;
  return { statementDate, statementBalanceMinor: isCard || isDebit ? negateAmount(amountMinor) : amountMinor };
}

/** Groups entries, whose money out is negative, by their account column. */
export async function buildCsvAccounts(entries: CsvEntry[], options: AccountOptions): Promise<StatementAccount[]> {
  const entriesByName = Map.groupBy(entries, (entry) => getAccountName(entry.record));
  const accounts: StatementAccount[] = [];
  for (const [name, accountEntries] of entriesByName) {
    const reportProgress = scaleProgress(options.reportProgress, accounts.length, entriesByName.size);
    accounts.push({
      name: normalizeName(name) || null,
      type: options.isCard ? 'credit_card' : null,
      rows: await mapInBatches(accountEntries, reportProgress, (entry) => buildRow(entry, options.isOwnExport)),
      openingBalanceMinor: findStatedBalance(OPENING_BALANCE_PATTERN, name, options)?.statementBalanceMinor ?? null,
      closingBalance: findClosingBalance(accountEntries) ?? findStatedBalance(CLOSING_BALANCE_PATTERN, name, options),
    });
  }
  return accounts;
}
