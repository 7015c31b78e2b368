import { z } from 'zod';
import { DIRECTIONS } from '../domain/transaction';
import { DECIMAL_MARKS } from './values/parseAmount';
import { DATE_ORDERS } from './values/parseDate';

/** In the order in which roles claim columns. */
// prettier-ignore
export const COLUMN_ROLES = [
  'date', 'postingDate', 'balance', 'fee', 'debit', 'credit', 'amount', 'checkNumber', 'currency', 'status', 'pending',
  'account', 'category', 'direction', 'payer', 'payee', 'memo',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The column index of each role that the file has. */
export type ColumnIndexes = Partial<Record<ColumnRole, number>>;

const csvMappingSchema = z.object({
  /** Equal for files that have the same header, column count and detected amount columns. */
  signature: z.string(),
  hasAccountColumn: z.boolean(),
  /** Present only if the user has chosen them. Otherwise each file's own are detected. */
  columns: z.partialRecord(z.enum(COLUMN_ROLES), z.int().nonnegative()).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  decimalMark: z.enum(DECIMAL_MARKS).optional(),
  /** The direction of a positive amount that nothing else in its row marks. */
  positiveDirection: z.enum(DIRECTIONS).optional(),
});

/** How to read the CSV files of one bank. An account stores it in csvMappingJson. */
export type CsvMapping = z.infer<typeof csvMappingSchema>;

/** What the user has answered or corrected. */
export type ReadAnswers = Omit<CsvMapping, 'signature' | 'hasAccountColumn'>;

export interface CsvLayout {
  mapping: CsvMapping;
  /** The columns that were used, whether chosen or detected. */
  columns: ColumnIndexes;
  /** One per column. name is empty if the file has no header. */
  columnSamples: { name: string; sampleText: string }[];
}

/** Returns null if json is not a CsvMapping, which a restored backup does not guarantee. */
export function parseCsvMapping(json: string): CsvMapping | null {
  try {
    return csvMappingSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function hasAmountColumn({ amount, debit, credit }: ColumnIndexes): boolean {
  return (amount ?? debit ?? credit) !== undefined;
}

/** A file has either one amount column or a debit and credit pair. */
const EXCLUDED_ROLES: Partial<Record<ColumnRole, ColumnRole[]>> = {
  amount: ['debit', 'credit'],
  debit: ['amount'],
  credit: ['amount'],
};

/** Gives role to the column at columnIndex, which loses any other role. Null leaves role without a column. */
export function assignColumn(columns: ColumnIndexes, role: ColumnRole, columnIndex: number | null): ColumnIndexes {
  const assigned: ColumnIndexes = columnIndex === null ? {} : { [role]: columnIndex };
  for (const otherRole of COLUMN_ROLES) {
    const otherIndex = columns[otherRole];
    const isReplaced = otherRole === role || otherIndex === columnIndex || EXCLUDED_ROLES[role]?.includes(otherRole);
    if (otherIndex !== undefined && !isReplaced) assigned[otherRole] = otherIndex;
  }
  return assigned;
}
