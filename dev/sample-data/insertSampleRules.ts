import { getNextDateAfterTransaction } from '../../src/domain/nextDate';
import { createSchedule, type Frequency } from '../../src/domain/schedule';
import type { LedgerContext } from '../../src/ledger/LedgerContext';
import { linkTransactionToRule, writeRule } from '../../src/ledger/rules/ruleRecords';
import { runCommand } from '../../src/ledger/runCommand';
import { getTransaction } from '../../src/ledger/transactions/transactionQueries';

/** The payee of a transfer is the name of the account that receives it. */
const FREQUENCIES_BY_PAYEE: Record<string, Frequency> = {
  Payroll: 'biweekly',
  'Maple Court Apartments': 'monthly',
  Streamly: 'monthly',
  'Beacon Mutual': 'monthly',
  'Lumen Internet': 'monthly',
  Vacation: 'monthly',
  'Car Loan': 'monthly',
  'Rewards Card': 'monthly',
};

/** Continues the regular transactions of createHouseholdData from the latest of each, so none is due at launch. */
export function insertSampleRules(context: LedgerContext): Promise<void> {
  return runCommand(context, async (database) => {
    for (const [payeeName, frequency] of Object.entries(FREQUENCIES_BY_PAYEE)) {
      const latestRow = await database
        .selectFrom('transactions')
        .select(['id', 'date'])
        .where('payeeName', '=', payeeName)
        .orderBy('date', 'desc')
        .limit(1)
        .executeTakeFirstOrThrow();
      const template = await getTransaction(database, latestRow.id);
      const schedule = createSchedule(frequency, latestRow.date);
      const nextDate = getNextDateAfterTransaction(schedule);
      const rule = { ...template, ...schedule, id: context.generateId(), isActive: true, nextDate };
      await writeRule(database, rule);
      await linkTransactionToRule(database, latestRow.id, rule.id);
    }
  });
}
