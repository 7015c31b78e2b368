import type { AccountType } from '../../domain/account';
import { negateAmount } from '../../domain/money';
import { normalizeName } from '../../domain/text';
import { forEachBatch, scaleProgress } from '../progress';
import { askQuestion, refuseFile, type ReadOptions, type ReadResult, type RowText } from '../readResult';
import {
  MAX_ROW_COUNT,
  type SkippedLine,
  type SkipReason,
  type StatementAccount,
  type StatementRow,
} from '../statement';
import { buildSkippedLine, buildStatementRow, findAmountFault, parseRowText } from '../values/buildStatementRow';
import { isOtherCurrency } from '../values/currencyLabels';
import { resolveNotation, type Notation } from '../values/resolveNotation';
import { getField, parseOfx, type OfxStatement, type OfxTransaction } from './parseOfx';

const ACCOUNT_TYPES_BY_OFX_TYPE = new Map<string, AccountType>([
  ['CHECKING', 'checking'],
  ['SAVINGS', 'savings'],
  ['MONEYMRKT', 'savings'],
  ['CD', 'savings'],
  ['CREDITLINE', 'loan'],
]);

/** Money out in every statement, so a positive amount of these types shows that the bank omits signs. */
const DEBIT_TYPE_PATTERN = /^(DEBIT|CHECK)$/i;
/** Money out in a statement that omits signs. In any other, a positive amount of these types is a refund. */
const OUTFLOW_TYPE_PATTERN = /^(DEBIT|CHECK|FEE|SRVCHG|POS|ATM|CASH|DIRECTDEBIT|REPEATPMT)$/i;

interface RowOptions {
  notation: Notation;
  currencyCode: string;
  /** The statement omits signs, so TRNTYPE gives the direction. */
  isUnsigned: boolean;
}

function getRowText({ fields }: OfxTransaction): RowText {
  const name = getField(fields, 'NAME');
  return {
    dateText: getField(fields, 'DTPOSTED').replace(/^(\d{8}).*/, '$1'),
    amountText: getField(fields, 'TRNAMT'),
    // A NAME without a letter is a reference number.
    payeeName: /\p{L}/u.test(name) ? name : getField(fields, 'MEMO') || name,
  };
}

function isUnsignedStatement({ transactions }: OfxStatement): boolean {
  const hasMinusSign = transactions.some(({ fields }) => getField(fields, 'TRNAMT').includes('-'));
  return !hasMinusSign && transactions.some(({ fields }) => DEBIT_TYPE_PATTERN.test(getField(fields, 'TRNTYPE')));
}

function readRow(transaction: OfxTransaction, options: RowOptions): StatementRow | SkipReason {
  const { fields, isPending } = transaction;
  if (isPending) return 'pending';
  // TRNAMT is in the currency of a CURRENCY aggregate, but already converted from that of an ORIGCURRENCY.
  if (fields.has('CURRENCY') && isOtherCurrency(getField(fields, 'CURSYM'), options.currencyCode)) {
    return 'other_currency';
  }
  const rowText = getRowText(transaction);
  const values = parseRowText(rowText, options.notation);
  if (typeof values === 'string') return values;
  const isUnsignedDebit = options.isUnsigned && OUTFLOW_TYPE_PATTERN.test(getField(fields, 'TRNTYPE'));
  return (
    findAmountFault(values.amountMinor, options.notation.exponent) ??
    buildStatementRow({
      date: values.date,
      amountMinor: isUnsignedDebit ? negateAmount(values.amountMinor) : values.amountMinor,
      payeeName: rowText.payeeName,
      memo: getField(fields, 'MEMO'),
      checkNumber: getField(fields, 'CHECKNUM'),
      bankId: normalizeName(getField(fields, 'FITID')) || null,
    })
  );
}

function createAccount({ kind, fields, ledgerBalance }: OfxStatement, notation: Notation): StatementAccount {
  const statementDate = notation.parseDate(getField(ledgerBalance, 'DTASOF').slice(0, 8));
  const statementBalanceMinor = notation.parseAmount(getField(ledgerBalance, 'BALAMT'));
  const hasBalance = statementDate !== null && statementBalanceMinor !== null;
  return {
    name: normalizeName(getField(fields, 'ACCTID')) || null,
    type: kind === 'card' ? 'credit_card' : (ACCOUNT_TYPES_BY_OFX_TYPE.get(getField(fields, 'ACCTTYPE')) ?? null),
    rows: [],
    openingBalanceMinor: null,
    closingBalance: hasBalance ? { statementDate, statementBalanceMinor } : null,
  };
}

function getStatementCurrency(statement: OfxStatement): string {
  return getField(statement.fields, 'CURDEF').toUpperCase();
}

function findStatementFault(statement: OfxStatement, currencyCode: string): SkipReason | null {
  if (statement.kind === 'investment') return 'investment';
  return isOtherCurrency(getStatementCurrency(statement), currencyCode) ? 'other_currency' : null;
}

async function readStatements(statements: OfxStatement[], options: ReadOptions): Promise<ReadResult> {
  const transactions = statements.flatMap((statement) => statement.transactions);
  if (transactions.length > MAX_ROW_COUNT) return refuseFile({ kind: 'too_many_rows' });
  // OFX has no digit grouping, so a point that could be either is the decimal mark.
  const notation = resolveNotation(transactions.map(getRowText), {
    ...options,
    answers: { decimalMark: '.', ...options.answers },
  });
  if ('kind' in notation) return askQuestion(notation);

  const currencyCode = options.currency.code;
  const accounts: StatementAccount[] = [];
  const skippedLines: SkippedLine[] = [];
  for (const [index, statement] of statements.entries()) {
    const account = createAccount(statement, notation);
    const fault = findStatementFault(statement, currencyCode);
    if (fault !== null) {
      skippedLines.push(buildSkippedLine(statement.lineNumber, [`Account ${account.name ?? ''}`], fault));
      continue;
    }
    accounts.push(account);
    const isUnsigned = isUnsignedStatement(statement);
    await forEachBatch(
      statement.transactions,
      scaleProgress(options.reportProgress, index, statements.length),
      (batch) => {
        for (const transaction of batch) {
          const row = readRow(transaction, { notation, currencyCode, isUnsigned });
          if (typeof row !== 'string') {
            account.rows.push(row);
            continue;
          }
          const { dateText, payeeName, amountText } = getRowText(transaction);
          skippedLines.push(buildSkippedLine(transaction.lineNumber, [dateText, payeeName, amountText], row));
        }
      },
    );
  }
  return { outcome: 'import', statement: { origin: 'bank', accounts, skippedLines } };
}

export async function readOfx(text: string, options: ReadOptions): Promise<ReadResult> {
  if (!/<\/OFX\s*>/i.test(text)) return refuseFile({ kind: 'truncated' });
  const { statements, statuses } = await parseOfx(text, scaleProgress(options.reportProgress, 0, 2));
  const ledgerCurrency = options.currency.code;
  if (statements.some((statement) => findStatementFault(statement, ledgerCurrency) === null)) {
    return readStatements(statements, { ...options, reportProgress: scaleProgress(options.reportProgress, 1, 2) });
  }

  const foreignStatement = statements.find((statement) => statement.kind !== 'investment');
  if (foreignStatement) {
    return refuseFile({ kind: 'other_currency', fileCurrency: getStatementCurrency(foreignStatement), ledgerCurrency });
  }
  if (statements.length > 0) return refuseFile({ kind: 'investment' });
  const errorStatus = statuses.find((status) => getField(status, 'SEVERITY') === 'ERROR');
  const bankMessage = errorStatus ? normalizeName(getField(errorStatus, 'MESSAGE')) : '';
  return refuseFile({ kind: 'no_statement', bankMessage: bankMessage || null });
}
