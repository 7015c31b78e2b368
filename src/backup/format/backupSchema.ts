import { z } from 'zod';
import { ACCOUNT_TYPES, MAX_ACCOUNT_NAME_LENGTH } from '../../domain/account';
import { CATEGORY_COLORS, CATEGORY_ICON_NAMES, CATEGORY_KINDS } from '../../domain/category';
import { MAX_CURRENCY_EXPONENT } from '../../domain/currency';
import { getMaxAmountMinor } from '../../domain/money';
import { FREQUENCIES, MONTHLY_PATTERNS, WEEKEND_SHIFTS } from '../../domain/schedule';
import { CHECK_NUMBER_PATTERN, DIRECTIONS, TRANSACTION_KINDS, TRANSACTION_STATUSES } from '../../domain/transaction';
import { laterChecksSchema } from '../../ledger/reconciliations/reconciliationDrafts';

export const BACKUP_SCHEMA_VERSION = 1;

function isJsonText(text: string, contentSchema: z.ZodType): boolean {
  try {
    return contentSchema.safeParse(JSON.parse(text)).success;
  } catch {
    return false;
  }
}

function createJsonTextSchema(contentSchema: z.ZodType): z.ZodString {
  return z.string().refine((text) => isJsonText(text, contentSchema), 'text must be JSON of the expected shape');
}

const id = z.string();
/** SQLite's length() ends at the first NUL. */
const name = z.string().regex(/^[^\0]+$/);
const date = z.iso.date();
const timestamp = z.iso.datetime();
const sqlBoolean = z.literal([0, 1]);
const dayOfMonth = z.int().min(1).max(31);

const splitColumns = {
  partIndex: z.int(),
  categoryId: id.nullable(),
  amountMinor: z.int().refine((amountMinor) => amountMinor !== 0, 'amountMinor must not be 0'),
  memo: z.string().nullable(),
};
const statementColumns = { accountId: id, statementDate: date, statementBalanceMinor: z.int() };
const templateColumns = {
  accountId: id,
  kind: z.enum(TRANSACTION_KINDS),
  direction: z.enum(DIRECTIONS),
  payeeName: z.string(),
  categoryId: id.nullable(),
  amountMinor: z.int().min(0).max(getMaxAmountMinor(MAX_CURRENCY_EXPONENT)),
  memo: z.string().nullable(),
};

export const METADATA_SCHEMA = z.object({ createdAt: timestamp, appVersion: z.string() });

/** The tables and columns that a backup holds, under their database names. */
export const ROW_SCHEMAS = {
  settings: z.object({
    currencyCode: z.string().regex(/^[A-Z]{3}$/),
    currencyExponent: z.int().min(0).max(MAX_CURRENCY_EXPONENT),
    isFillAmountEnabled: sqlBoolean,
  }),
  accounts: z.object({
    id,
    name: name.max(MAX_ACCOUNT_NAME_LENGTH),
    type: z.enum(ACCOUNT_TYPES),
    openingBalanceMinor: z.int(),
    openingDate: date,
    isArchived: sqlBoolean,
    sortOrder: z.int(),
    csvMappingJson: createJsonTextSchema(z.unknown()).nullable(),
    createdAt: timestamp,
  }),
  categories: z.object({
    id,
    name,
    parentId: id.nullable(),
    kind: z.enum(CATEGORY_KINDS),
    color: z.enum(CATEGORY_COLORS),
    icon: z.enum(CATEGORY_ICON_NAMES),
    isBuiltIn: sqlBoolean,
  }),
  payees: z.object({
    id,
    name,
    lastAmountMinor: z.int(),
    lastCategoryId: id.nullable(),
    lastKind: z.enum(CATEGORY_KINDS),
    recencyRank: z.int(),
  }),
  recurringRules: z.object({
    id,
    ...templateColumns,
    peerAccountId: id.nullable(),
    frequency: z.enum(FREQUENCIES),
    startDate: date,
    endDate: date.nullable(),
    anchorDay: dayOfMonth,
    secondAnchorDay: dayOfMonth.nullable(),
    monthlyPattern: z.enum(MONTHLY_PATTERNS),
    weekendShift: z.enum(WEEKEND_SHIFTS),
    nextDate: date,
    isActive: sqlBoolean,
  }),
  ruleSplits: z.object({ ruleId: id, ...splitColumns }),
  reconciliations: z.object({ sequence: z.int(), id, ...statementColumns, completedAt: timestamp }),
  reconciliationDrafts: z.object({ ...statementColumns, laterChecksJson: createJsonTextSchema(laterChecksSchema) }),
  transactions: z.object({
    sequence: z.int().positive(),
    id,
    date,
    ...templateColumns,
    checkNumber: z.string().regex(CHECK_NUMBER_PATTERN).nullable(),
    status: z.enum(TRANSACTION_STATUSES),
    isAdjustment: sqlBoolean,
    transferPeerId: id.nullable(),
    recurringId: id.nullable(),
    reconciliationId: id.nullable(),
    importKey: z.string().nullable(),
    createdAt: timestamp,
  }),
  splits: z.object({ transactionId: id, ...splitColumns }),
};

export const BACKUP_TABLE_NAMES = z.object(ROW_SCHEMAS).keyof().options;

export type BackupTableName = keyof typeof ROW_SCHEMAS;
export type BackupRow<Table extends BackupTableName> = z.infer<(typeof ROW_SCHEMAS)[Table]>;
export type BackupTables = { [Table in BackupTableName]: BackupRow<Table>[] };

/** The content of a backup file that has passed validation. */
export type Backup = z.infer<typeof METADATA_SCHEMA> & BackupTables;
