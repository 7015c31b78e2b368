// Reads each file of DIRECTORY/manifest.json with the app's reader, and exits with 1 if a result differs.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { getCurrency } from '../src/domain/currency';
import { sumAmounts } from '../src/domain/money';
import { DIRECTIONS } from '../src/domain/transaction';
import type { ReadAnswers } from '../src/import/csvMapping';
import { decodeText } from '../src/import/decodeText';
import type { Question, ReadResult } from '../src/import/readResult';
import { readStatement } from '../src/import/readStatement';
import type { Statement } from '../src/import/statement';
import { DATE_ORDERS } from '../src/import/values/parseDate';
import type { PickedFile } from '../src/platform/filePicker';
import { openStatementFile } from './openStatementFile';

const sampleSchema = z.object({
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

/** Where only a bank's layout settles a point, a question is as correct as the answer. */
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
  const texts = [JSON.stringify(result), decodeText(await file.readBytes())];
  return texts.some((text) => text?.includes(expectedText)) ? [] : [`expectedText ${expectedText} is missing`];
}

/** Reads file, answering each allowed question, and returns the differences from sample. */
async function findMismatches(
  sample: Sample,
  file: PickedFile,
  answers: ReadAnswers = {},
  askedKinds: string[] = [],
): Promise<string[]> {
  const result = await readStatement(file, { currency: getCurrency(sample.currency ?? 'USD'), answers });
  if (result.outcome !== 'ask')
    return [...compareResult(sample, result, askedKinds), ...(await compareText(sample, file, result))];
  const { kind } = result.question;
  if (!isQuestionAllowed(sample, kind) || askedKinds.includes(kind)) return [`unexpected ${kind} question`];
  const answerWith = (answer: ReadAnswers): Promise<string[]> =>
    findMismatches(sample, file, { ...answers, ...answer }, [...askedKinds, kind]);
  if (kind === 'dateOrder') return answerWith({ dateOrder: sample.dateOrder });
  // The manifest gives the rows after the right answer, but not the answer.
  const attempts = await Promise.all(DIRECTIONS.map((positiveDirection) => answerWith({ positiveDirection })));
  return attempts.find((mismatches) => mismatches.length === 0) ?? attempts.flat();
}

async function checkSamples(directory: string | undefined): Promise<void> {
  if (directory === undefined) throw new Error('Usage: tsx scripts/checkStatementSamples.ts DIRECTORY');
  const samples = z
    .array(sampleSchema)
    .min(1)
    .parse(JSON.parse(await readFile(join(directory, 'manifest.json'), 'utf8')));
  let passCount = 0;
  for (const sample of samples) {
    const file = await openStatementFile(join(directory, sample.file));
    const mismatches = await findMismatches(sample, file);
    for (const mismatch of mismatches) console.error(`${sample.file}: ${mismatch}`);
    if (mismatches.length === 0) passCount++;
  }
  console.log(`${passCount} of ${samples.length} statement samples match the manifest.`);
  if (passCount < samples.length) process.exitCode = 1;
}

checkSamples(process.argv[2]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 2;
});
