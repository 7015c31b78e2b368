import { ensureString } from 'ensure-string';
import { z } from 'zod';
import { getCurrency } from '../src/domain/currency';
import { sumAmounts } from '../src/domain/money';
import { DIRECTIONS } from '../src/domain/transaction';
import type { ReadAnswers } from '../src/import/csvMapping';
import type { Question, ReadResult } from '../src/import/readResult';
import { readStatement } from '../src/import/readStatement';
import type { Statement } from '../src/import/statement';
import { DATE_ORDERS } from '../src/import/values/parseDate';
import type { PickedFile } from '../src/platform/filePicker';

/** An entry of manifest.json. */
export const sampleSchema = z.object({
  file: z.string(),
  currency: z.string().nullable(),
  outcome: z.enum(['import', 'ask', 'refuse']),
  askAbout: z.array(z.string()).default([]),
  refusalReason: z.enum(['investment-only', 'no-statement']).optional(),
  dateOrder: z.enum(DATE_ORDERS),
  dateOrderEvidence: z.string(),
  signEvidence: z.string(),
  expectedText: z.string().default(''),
  openingBalanceMinor: z.int().optional(),
  accounts: z.array(z.object({ name: z.string(), rowCount: z.int(), totalMinor: z.int() })).optional(),
  rows: z.array(z.object({ date: z.string(), amountMinor: z.int() })).default([]),
});
type Sample = z.infer<typeof sampleSchema>;

const REFUSAL_KINDS_BY_REASON = { 'investment-only': 'investment', 'no-statement': 'no_statement' };

/** Returns one mismatch, or none if the values are equal. */
function compareValues(name: string, expected: unknown, actual: unknown): string[] {
  const [expectedJson, actualJson] = [JSON.stringify(expected), JSON.stringify(actual)];
  return expectedJson === actualJson ? [] : [`${name}: expected ${expectedJson}, received ${actualJson}`];
}

function formatRows(rows: Sample['rows']): string[] {
  return rows.map((row) => `${row.date} ${row.amountMinor}`).sort();
}

function compareStatement(sample: Sample, { accounts }: Statement): string[] {
  const accountTotals = accounts.map(({ name, rows }) => ({
    name,
    rowCount: rows.length,
    totalMinor: sumAmounts(rows.map((row) => row.amountMinor)),
  }));
  return [
    ...compareValues('rows', formatRows(sample.rows), formatRows(accounts.flatMap((account) => account.rows))),
    ...compareValues('openingBalanceMinor', sample.openingBalanceMinor ?? null, accounts[0]?.openingBalanceMinor),
    ...(sample.accounts ? compareValues('accounts', sample.accounts, accountTotals) : []),
  ];
}

/** Besides askAbout, allows a question whose answer only the bank's layout determines. */
function isQuestionAllowed(sample: Sample, kind: Question['kind']): boolean {
  if (kind === 'dateOrder' && sample.dateOrderEvidence === 'layout') return true;
  return (kind === 'sign' && sample.signEvidence === 'layout') || sample.askAbout.includes(kind);
}

function compareResult(sample: Sample, result: ReadResult, askedKinds: string[]): string[] {
  const expectedRefusal = sample.refusalReason ? REFUSAL_KINDS_BY_REASON[sample.refusalReason] : null;
  return [
    ...compareValues('refusal', expectedRefusal, result.outcome === 'refuse' ? result.refusal.kind : null),
    ...sample.askAbout.filter((kind) => !askedKinds.includes(kind)).map((kind) => `expected a ${kind} question`),
    ...(result.outcome === 'import' ? compareStatement(sample, result.statement) : []),
  ];
}

/** expectedText is either in a row or, as with a header name or a currency symbol, only in the decoded file. */
async function compareText({ expectedText }: Sample, file: PickedFile, result: ReadResult): Promise<string[]> {
  const texts = [JSON.stringify(result), ensureString(await file.readBytes())];
  return texts.some((text) => text.includes(expectedText)) ? [] : [`expectedText ${expectedText} is missing`];
}

/** Reads file, answering each allowed question, and returns the differences from sample. */
export async function findSampleMismatches(
  sample: Sample,
  file: PickedFile,
  answers: ReadAnswers = {},
  askedKinds: string[] = [],
): Promise<string[]> {
  const result = await readStatement(file, { currency: getCurrency(sample.currency ?? 'USD'), answers });
  if (result.outcome !== 'ask') {
    return [...compareResult(sample, result, askedKinds), ...(await compareText(sample, file, result))];
  }
  const { kind } = result.question;
  if (!isQuestionAllowed(sample, kind) || askedKinds.includes(kind)) return [`unexpected ${kind} question`];
  const retryWithAnswer = (answer: ReadAnswers): Promise<string[]> =>
    findSampleMismatches(sample, file, { ...answers, ...answer }, [...askedKinds, kind]);
  if (kind === 'dateOrder') return retryWithAnswer({ dateOrder: sample.dateOrder });
  // The manifest gives the rows that follow from the correct answer, but not the answer.
  const attempts = await Promise.all(DIRECTIONS.map((positiveDirection) => retryWithAnswer({ positiveDirection })));
  return attempts.find((mismatches) => mismatches.length === 0) ?? attempts.flat();
}
