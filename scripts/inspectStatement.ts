// Prints, as JSON, what the app's reader makes of a statement file.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { getCurrency } from '../src/domain/currency';
import { DIRECTIONS } from '../src/domain/transaction';
import { describeQuestion, describeRefusal, describeSkippedLine } from '../src/import/describeReadResult';
import type { Question, ReadResult } from '../src/import/readResult';
import { readStatement } from '../src/import/readStatement';
import { DECIMAL_MARKS } from '../src/import/values/parseAmount';
import { DATE_ORDERS } from '../src/import/values/parseDate';
import { openStatementFile } from './openStatementFile';

const USAGE =
  'Usage: npm run -s inspect-statement -- FILE [--currency USD] [--date-order MDY|DMY|YMD] ' +
  '[--decimal-mark .|,] [--positive inflow|outflow]';
const MAX_LISTED_LINE_COUNT = 20;

const HINTS_BY_QUESTION_KIND: Record<Question['kind'], string> = {
  dateOrder: 'The file does not determine the date order; pass --date-order.',
  decimalMark: 'The file does not determine the decimal mark; pass --decimal-mark.',
  sign: 'The file does not determine the sign of its amounts; pass --positive.',
  columns: 'No column is named as the amount, and the values do not determine it.',
};

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()], 'Expected exactly one FILE'),
  values: z.object({
    currency: z.string().length(3).toUpperCase().default('USD'),
    'date-order': z.enum(DATE_ORDERS).optional(),
    'decimal-mark': z.enum(DECIMAL_MARKS).optional(),
    positive: z.enum(DIRECTIONS).optional(),
  }),
});

function describeResult(result: ReadResult): { message: string; rows: object[] } {
  if (result.outcome === 'refuse') {
    const { title, message } = describeRefusal(result.refusal);
    return { message: `${title}. ${message}`, rows: [] };
  }
  if (result.outcome === 'ask') {
    return {
      message: `${describeQuestion(result.question)} ${HINTS_BY_QUESTION_KIND[result.question.kind]}`,
      rows: [],
    };
  }
  const { accounts, skippedLines } = result.statement;
  const rows = accounts
    .flatMap((account) => account.rows)
    .map(({ date, amountMinor, payeeName }) => ({ date, amountMinor, payeeName }));
  const summary = `Rows read: ${rows.length}. Lines skipped: ${skippedLines.length}.`;
  return {
    message: [summary, ...skippedLines.slice(0, MAX_LISTED_LINE_COUNT).map(describeSkippedLine)].join(' '),
    rows,
  };
}

async function inspectStatement(): Promise<void> {
  const stringOption = { type: 'string' } as const;
  const { positionals, values } = argumentsSchema.parse(
    parseArgs({
      allowPositionals: true,
      options: {
        currency: stringOption,
        'date-order': stringOption,
        'decimal-mark': stringOption,
        positive: stringOption,
      },
    }),
  );
  // npm runs a script in the project root and passes the caller's directory as INIT_CWD.
  const file = await openStatementFile(resolve(String(process.env.INIT_CWD ?? ''), positionals[0]));
  const result = await readStatement(file, {
    currency: getCurrency(values.currency),
    answers: {
      dateOrder: values['date-order'],
      decimalMark: values['decimal-mark'],
      positiveDirection: values.positive,
    },
  });
  console.log(JSON.stringify({ outcome: result.outcome, ...describeResult(result) }, null, 2));
}

inspectStatement().catch((error: unknown) => {
  console.error(`${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}\n${USAGE}`);
  process.exitCode = 2;
});
