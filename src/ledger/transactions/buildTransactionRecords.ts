import type { Database } from '../../database/tables';
import { assertValidTemplate } from '../../domain/assertValidTemplate';
import { normalizeMemo, normalizeName } from '../../domain/text';
import { reverseDirection, type TransactionInput } from '../../domain/transaction';
import { getAccountNamesById } from '../accounts/accountQueries';
import type { LedgerContext } from '../LedgerContext';
import type { TransactionRecord } from './transactionRecords';

export interface RecordEnvironment {
  accountNamesById: ReadonlyMap<string, string>;
  createdAt: string;
  generateId: () => string;
}

export async function getRecordEnvironment(context: LedgerContext, database: Database): Promise<RecordEnvironment> {
  return {
    accountNamesById: await getAccountNamesById(database),
    createdAt: context.clock.getTimestamp(),
    generateId: context.generateId,
  };
}

function getAccountName({ accountNamesById }: RecordEnvironment, accountId: string): string {
  const name = accountNamesById.get(accountId);
  if (name === undefined) throw new Error(`accountId ${accountId} does not exist`);
  return name;
}

/** Returns the new record for input, followed by its peer if input is a transfer. Throws if input is invalid. */
export function buildTransactionRecords(
  input: TransactionInput,
  environment: RecordEnvironment,
): [TransactionRecord] | [TransactionRecord, TransactionRecord] {
  assertValidTemplate(input);
  const record: TransactionRecord = {
    sequence: null,
    id: input.id,
    accountId: input.accountId,
    kind: input.kind,
    direction: input.direction,
    payeeName: normalizeName(input.payeeName),
    categoryId: input.splits.length > 0 ? null : input.categoryId,
    splits: input.splits.map(({ categoryId, amountMinor, memo }) => ({
      categoryId,
      amountMinor,
      memo: normalizeMemo(memo),
    })),
    amountMinor: input.amountMinor,
    date: input.date,
    checkNumber: input.checkNumber,
    memo: normalizeMemo(input.memo),
    status: input.isVoid ? 'void' : 'uncleared',
    isAdjustment: 0,
    transferPeerId: null,
    recurringId: null,
    reconciliationId: null,
    importKey: null,
    createdAt: environment.createdAt,
  };
  if (input.peerAccountId === null) return [record];

  const peerId = environment.generateId();
  return [
    {
      ...record,
      payeeName: record.payeeName || getAccountName(environment, input.peerAccountId),
      transferPeerId: peerId,
    },
    {
      ...record,
      id: peerId,
      accountId: input.peerAccountId,
      direction: reverseDirection(input.direction),
      payeeName: getAccountName(environment, input.accountId),
      checkNumber: null,
      transferPeerId: input.id,
    },
  ];
}
