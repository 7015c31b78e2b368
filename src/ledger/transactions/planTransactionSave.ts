import type { Database } from '../../database/tables';
import type { TransactionInput, TransactionStatus } from '../../domain/transaction';
import { buildTransactionRecords, type RecordEnvironment } from './buildTransactionRecords';
import { getRecordsWithPeers, type TransactionRecord } from './transactionRecords';

/** Saving replaces previousRecords with nextRecords. */
export interface SavePlan {
  previousRecords: TransactionRecord[];
  nextRecords: TransactionRecord[];
}

const EFFECT_FIELDS = ['accountId', 'date', 'kind', 'direction', 'amountMinor'] as const;

function getStatusAfterEdit(previous: TransactionRecord, edited: TransactionRecord): TransactionStatus {
  if (previous.status === 'void' || edited.status === 'void') return edited.status;
  const hasEffectChanged = EFFECT_FIELDS.some((field) => previous[field] !== edited[field]);
  return previous.status === 'reconciled' && hasEffectChanged ? 'cleared' : previous.status;
}

function isClassified({ kind, categoryId, splits }: TransactionRecord): boolean {
  return kind === 'transfer' || categoryId !== null || splits.length > 0;
}

/** Copies from previous the fields that the form does not edit. */
function mergeRecords(previous: TransactionRecord | undefined, edited: TransactionRecord): TransactionRecord {
  if (previous === undefined) return edited;
  const status = getStatusAfterEdit(previous, edited);
  return {
    ...edited,
    status,
    sequence: previous.sequence,
    createdAt: previous.createdAt,
    // An adjustment that the user classifies is no longer unexplained, so it becomes an ordinary row.
    isAdjustment: isClassified(edited) ? 0 : previous.isAdjustment,
    recurringId: previous.recurringId,
    reconciliationId: status === 'reconciled' ? previous.reconciliationId : null,
    importKey: previous.accountId === edited.accountId ? previous.importKey : null,
  };
}

export async function planTransactionSave(
  database: Database,
  input: TransactionInput,
  environment: RecordEnvironment,
): Promise<SavePlan> {
  const previousRecords = await getRecordsWithPeers(database, [input.id]);
  const previous = previousRecords.find((record) => record.id === input.id);
  const previousPeer = previousRecords.find((record) => record.id !== input.id);
  const generateId = (): string => previousPeer?.id ?? environment.generateId();
  const [edited, editedPeer] = buildTransactionRecords(input, { ...environment, generateId });

  const next = mergeRecords(previous, edited);
  if (editedPeer === undefined) return { previousRecords, nextRecords: [next] };
  if (previousPeer === undefined) return { previousRecords, nextRecords: [next, editedPeer] };

  // The check number and the payee belong to one side, so the peer keeps its own while they still apply.
  const nextPeer = {
    ...mergeRecords(previousPeer, editedPeer),
    checkNumber: previousPeer.accountId === editedPeer.accountId ? previousPeer.checkNumber : null,
    payeeName: previous?.accountId === edited.accountId ? previousPeer.payeeName : editedPeer.payeeName,
  };
  return { previousRecords, nextRecords: [next, nextPeer] };
}
