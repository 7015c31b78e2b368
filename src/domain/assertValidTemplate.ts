import { sumSplitParts, type TransactionTemplate } from './transaction';

/** Throws if template breaks an invariant that spans rows, which the database's CHECK constraints cannot express. */
export function assertValidTemplate(template: TransactionTemplate): void {
  const { accountId, peerAccountId, kind, amountMinor, splits } = template;
  if (peerAccountId === accountId) {
    throw new Error(`peerAccountId must differ from accountId, received ${accountId} for both`);
  }
  if (peerAccountId !== null && kind !== 'transfer') {
    throw new Error(`peerAccountId must be null for kind ${kind}, received ${peerAccountId}`);
  }
  if (splits.length === 0) return;
  if (kind === 'transfer') {
    throw new Error(`splits must be empty for kind transfer, received ${splits.length} parts`);
  }
  const splitTotalMinor = sumSplitParts(splits);
  if (splitTotalMinor !== amountMinor) {
    throw new Error(`splits must sum to amountMinor ${amountMinor}, received ${splitTotalMinor}`);
  }
}
