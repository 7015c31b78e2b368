import type { LedgerContext } from '../../src/ledger/LedgerContext';

export function insertSampleRules(_: LedgerContext): Promise<void> {
  return Promise.resolve();
}
