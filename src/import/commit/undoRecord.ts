import { z } from 'zod';
import { TRANSACTION_STATUSES } from '../../domain/transaction';

/** The columns of a register row that a match can change. */
const matchColumnsSchema = z.object({
  id: z.string(),
  status: z.enum(TRANSACTION_STATUSES),
  amountMinor: z.int(),
  importKey: z.string().nullable(),
});

const undoRecordSchema = z.object({
  previewId: z.string(),
  /** The added rows have the addedCount sequences that follow lastSequenceBefore. An edit keeps a row's sequence. */
  lastSequenceBefore: z.int(),
  addedCount: z.int(),
  clearedCount: z.int(),
  rowChanges: z.array(z.object({ before: matchColumnsSchema, after: matchColumnsSchema })),
  previousMappings: z.array(z.object({ id: z.string(), csvMappingJson: z.string().nullable() })),
  createdAccountIds: z.array(z.string()),
  createdCategoryIds: z.array(z.string()),
  createdPayeeIds: z.array(z.string()),
});

/** The content of latestImport.undoJson. */
export type UndoRecord = z.infer<typeof undoRecordSchema>;
export type RowChange = UndoRecord['rowChanges'][number];

export function parseUndoRecord(undoJson: string): UndoRecord {
  return undoRecordSchema.parse(JSON.parse(undoJson));
}

/** A change that only records an importKey is invisible to the user. */
export function isVisibleChange({ before, after }: RowChange): boolean {
  return before.status !== after.status || before.amountMinor !== after.amountMinor;
}
