import type { AccountType } from '../../domain/account';
import { forEachBatch, scaleProgress } from '../progress';
import { askQuestion, refuseFile, type ReadOptions, type ReadResult } from '../readResult';
import { MAX_ROW_COUNT, type SkippedLine, type SkipReason, type StatementAccount } from '../statement';
import { buildSkippedLine } from '../values/buildStatementRow';
import { resolveNotation, type Notation } from '../values/resolveNotation';
import { getValue, parseQif, type QifRecord, type QifSection } from './parseQif';
import { getRowText, parseCategoryField, readQifRow } from './readQifRow';

/** Any other type is a register, because localized apps translate the names of those. */
const LIST_TYPE_PATTERN = /^(account|cat|class|tag|memorized|prices|security|budget|invitem|template|payee)/;
const INVESTMENT_TYPE_PATTERN = /^(invst|port|mutual|401)/;

const ACCOUNT_TYPES_BY_QIF_TYPE = new Map<string, AccountType>([
  ['ccard', 'credit_card'],
  ['cash', 'cash'],
  ['oth a', 'other'],
  ['oth l', 'loan'],
]);

function skipRecord(record: QifRecord, reason: SkipReason): SkippedLine {
  const { dateText, payeeName, amountText } = getRowText(record);
  return buildSkippedLine(record.lineNumber, [dateText, payeeName, amountText], reason);
}

/** Some banks omit the last `^`, so a record without one is truncated only if its date or amount may be incomplete. */
function isTruncated(record: QifRecord, text: string): boolean {
  const { dateText, amountText } = getRowText(record);
  return dateText === '' || amountText === '' || /^[DTU$]/.test(text.slice(text.lastIndexOf('\n') + 1));
}

/** Quicken and Money write the opening balance as a first record that transfers to its own account. */
function findOpeningRecord({ records: [record] }: QifSection): QifRecord | null {
  return record && /^opening balance$/i.test(getValue(record, 'P')) ? record : null;
}

function createAccount(section: QifSection, notation: Notation): StatementAccount {
  const openingRecord = findOpeningRecord(section);
  return {
    name:
      section.accountName ?? (openingRecord && parseCategoryField(getValue(openingRecord, 'L')).transferAccountName),
    type: ACCOUNT_TYPES_BY_QIF_TYPE.get(section.type) ?? null,
    rows: [],
    openingBalanceMinor: openingRecord && notation.parseAmount(getRowText(openingRecord).amountText),
    closingBalance: null,
  };
}

export async function readQif(text: string, options: ReadOptions): Promise<ReadResult> {
  const { sections, unterminatedRecord } = await parseQif(text, scaleProgress(options.reportProgress, 0, 2));
  const registers = sections.filter(({ type }) => !LIST_TYPE_PATTERN.test(type) && !INVESTMENT_TYPE_PATTERN.test(type));
  const records = registers.flatMap((section) => section.records);
  const skippedLines = sections
    .filter(({ type }) => INVESTMENT_TYPE_PATTERN.test(type))
    .flatMap((section) => section.records.map((record) => skipRecord(record, 'investment')));
  if (records.length === 0 && skippedLines.length > 0) return refuseFile({ kind: 'investment' });
  if (records.length > MAX_ROW_COUNT) return refuseFile({ kind: 'too_many_rows' });
  if (unterminatedRecord === records.at(-1) && isTruncated(unterminatedRecord, text)) {
    return refuseFile({ kind: 'truncated' });
  }
  const notation = resolveNotation(records.map(getRowText), options);
  if ('kind' in notation) return askQuestion(notation);

  // A bank marks no record, because all of them have cleared.
  const hasStatusMarks = records.some((record) => getValue(record, 'C') !== '');
  const defaultStatus = hasStatusMarks ? 'uncleared' : 'cleared';
  const reportProgress = scaleProgress(options.reportProgress, 1, 2);
  const accounts: StatementAccount[] = [];
  for (const [index, section] of registers.entries()) {
    const account = createAccount(section, notation);
    const openingRecord = findOpeningRecord(section);
    accounts.push(account);
    await forEachBatch(section.records, scaleProgress(reportProgress, index, registers.length), (batch) => {
      for (const record of batch) {
        const row = record === openingRecord ? 'summary' : readQifRow(record, notation, defaultStatus);
        if (typeof row === 'string') skippedLines.push(skipRecord(record, row));
        else account.rows.push(row);
      }
    });
  }
  const isCategorized = accounts.some(({ rows }) =>
    rows.some((row) => row.categoryPath !== null || row.splits.length > 0),
  );
  const origin = hasStatusMarks || isCategorized ? 'register' : 'bank';
  return { outcome: 'import', statement: { origin, accounts, skippedLines } };
}
