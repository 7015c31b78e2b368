import { getCurrency } from '../src/domain/currency';
import { commitImport } from '../src/import/commit/commitImport';
import type { ReadAnswers } from '../src/import/csvMapping';
import { getImportStep } from '../src/import/getImportStep';
import type { AccountChoice } from '../src/import/preview/destinations';
import { getDecision, type RowDecision } from '../src/import/preview/importPreview';
import { readStatement } from '../src/import/readStatement';
import type { LedgerContext } from '../src/ledger/LedgerContext';
import { createPickedFile } from './createPickedFile';
import { getRegisterRows } from './ledgerFixtures';

type Content = string | Uint8Array;
type ReadFields = ReadAnswers & { currencyCode?: string };

export function createStatementFile(content: Content) {
  return createPickedFile('statement', content);
}

export function joinLines(...lines: string[]) {
  return `${lines.join('\n')}\n`;
}

/** Each line is `date,payee,amount`. */
export function buildCsv(...lines: string[]) {
  return joinLines('Date,Payee,Amount', ...lines);
}

/** Each transaction is `date,name,amount` with an optional `,FITID`. closingBalance is `date,amount`. */
export function buildOfx(transactions: string[], { currencyCode = 'USD', closingBalance = '' } = {}) {
  const elements = transactions.map((transaction) => {
    const [date = '', name, amount, bankId = ''] = transaction.split(',');
    return `<STMTTRN><DTPOSTED>${date.replaceAll('-', '')}<TRNAMT>${amount}<FITID>${bankId}<NAME>${name}</STMTTRN>`;
  });
  const [balanceDate = '', balance = ''] = closingBalance.split(',');
  return joinLines(
    'OFXHEADER:100',
    `<OFX><STMTRS><CURDEF>${currencyCode}<BANKACCTFROM><ACCTID>000123456<ACCTTYPE>CHECKING</BANKACCTFROM><BANKTRANLIST>`,
    elements.join('\n'),
    `</BANKTRANLIST><LEDGERBAL><BALAMT>${balance}<DTASOF>${balanceDate.replaceAll('-', '')}</LEDGERBAL></STMTRS></OFX>`,
  );
}

/** In each record, `|` separates the lines. A `^` is added after each. */
export function buildQif(...records: string[]) {
  return joinLines('!Type:Bank', ...records.map((record) => `${record.replaceAll('|', '\n')}\n^`));
}

export function readContent(content: Content, { currencyCode = 'USD', ...answers }: ReadFields = {}) {
  return readStatement(createStatementFile(content), { currency: getCurrency(currencyCode), answers });
}

export async function readValidStatement(content: Content, fields?: ReadFields) {
  const result = await readContent(content, fields);
  if (result.outcome !== 'import') throw new Error(`outcome must be import, received ${JSON.stringify(result)}`);
  return result.statement;
}

/** Returns each row as `date payeeName amountMinor`. */
export async function readRowTexts(content: Content, fields?: ReadFields) {
  const { accounts } = await readValidStatement(content, fields);
  return accounts.flatMap(({ rows }) => rows.map((row) => `${row.date} ${row.payeeName} ${row.amountMinor}`));
}

/** destination is an account id, or one choice per account of the file. */
export async function previewImport(
  context: LedgerContext,
  destination: string | AccountChoice[],
  content: Content,
  answers: ReadAnswers = {},
) {
  const choices: AccountChoice[] = Array.isArray(destination)
    ? destination
    : [{ kind: 'existing', accountId: destination }];
  const step = await getImportStep(context, { file: createStatementFile(content), answers, choices });
  if (step.kind !== 'review') throw new Error(`kind must be review, received ${JSON.stringify(step)}`);
  const { preview } = step;
  const rows = preview.accounts.flatMap((account) => account.rows);

  /** changesByIndex overrides the default decision of the row at each index. */
  function commit(changesByIndex: Record<number, Partial<RowDecision>> = {}) {
    const decisions = new Map(
      rows.map((row, index) => [row, { ...getDecision(row, new Map()), ...changesByIndex[index] }]),
    );
    return commitImport(context, { fileName: 'statement', preview, decisions, csvMapping: step.csvLayout?.mapping });
  }
  return { preview, rows, groups: rows.map((row) => row.group), commit };
}

export async function importContent(...parameters: Parameters<typeof previewImport>) {
  await (await previewImport(...parameters)).commit();
}

/** Returns each register row, oldest first, as `date payeeName signedAmountMinor status`. */
export async function getRegisterTexts(context: LedgerContext, accountId: string) {
  const rows = await getRegisterRows(context, accountId);
  return rows.map((row) => `${row.date} ${row.payeeName} ${row.signedAmountMinor} ${row.status}`).reverse();
}
