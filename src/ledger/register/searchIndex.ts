import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/tables';
import { MAX_CURRENCY_EXPONENT } from '../../domain/currency';
import type { AmountRange, SearchTerm } from '../../domain/parseSearchTerm';
import { truncateText } from '../../domain/text';

/** A search term has no line break, so it cannot match across two lines. */
const ROW_TEXT = sql`payeeSearchText || char(10) || detailSearchText`;
/** With this padding, the bounds of an AmountRange have equal lengths. */
const AMOUNT_FORMAT = ` %0${MAX_CURRENCY_EXPONENT}d `;
/** A larger day is not indexed, because each trigger would read its whole text. */
const MAX_DAY_ROW_COUNT = 200;
/** SQLite limits the length of a GLOB pattern. */
const MAX_PATTERN_TEXT_LENGTH = 100;

const ROW_AMOUNTS = sql`concat(
  format(${AMOUNT_FORMAT}, transactions.amountMinor),
  (SELECT group_concat(format(${AMOUNT_FORMAT}, abs(splits.amountMinor)), '') FROM splits WHERE transactionId = id)
)`;

/** Computes the days that triggers have marked as stale. */
export async function refreshSearchIndex(database: Database): Promise<void> {
  await sql`
    UPDATE searchIndex SET isStale = 0, (texts, amounts) = (
      SELECT group_concat(${ROW_TEXT}, char(10)), group_concat(${ROW_AMOUNTS}, '') FROM transactions
      WHERE accountId = searchIndex.accountId AND date = searchIndex.date
      HAVING count(*) <= ${MAX_DAY_ROW_COUNT}
    )
    WHERE isStale = 1
  `.execute(database);
}

function buildTextPattern(text: string): string {
  return `*${truncateText(text, MAX_PATTERN_TEXT_LENGTH).replace(/[*?[]/g, '[$&]')}*`;
}

/** Returns `* 64?? *` for the range 6400 to 6499. */
function buildAmountPattern({ minMinor, maxMinor }: AmountRange): string {
  const toDigits = (amountMinor: number): string => String(amountMinor).padStart(MAX_CURRENCY_EXPONENT, '0');
  const digits = Array.from(toDigits(minMinor), (digit, index) => (digit === toDigits(maxMinor)[index] ? digit : '?'));
  return `* ${digits.join('')} *`;
}

/** Matches at least the rows of searchIndex whose day has a transaction that matches buildRowCondition. */
export function buildDayCondition({ text, amountRange }: SearchTerm): RawBuilder<boolean> {
  const matchesAmount = amountRange === null ? sql`FALSE` : sql`amounts GLOB ${buildAmountPattern(amountRange)}`;
  return sql`(texts IS NULL OR texts GLOB ${buildTextPattern(text)} OR ${matchesAmount})`;
}

/** Matches the transactions that contain text, or whose amount or that of a split part is in amountRange. */
export function buildRowCondition({ text, amountRange }: SearchTerm): RawBuilder<boolean> {
  const matchesText = sql<boolean>`instr(${ROW_TEXT}, ${text})`;
  if (amountRange === null) return matchesText;
  const isInRange = sql`BETWEEN ${amountRange.minMinor} AND ${amountRange.maxMinor}`;
  return sql`(
    ${matchesText} OR transactions.amountMinor ${isInRange}
    OR EXISTS (SELECT 1 FROM splits WHERE transactionId = id AND abs(splits.amountMinor) ${isInRange})
  )`;
}
