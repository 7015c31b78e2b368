import { sumTotals } from '../../src/domain/categoryBars';
import { getAccounts } from '../../src/ledger/accounts/accountQueries';
import { getCategoryTotals } from '../../src/ledger/reports/getCategoryTotals';
import { findInvariantViolations } from '../findInvariantViolations';
import { getRegisterRows } from '../ledgerFixtures';
import { ACCOUNT_STEPS } from './accountSteps';
import { BACKUP_STEPS } from './backupSteps';
import { createSimulation } from './createSimulation';
import { IMPORT_STEPS } from './importSteps';
import { getExpectedAccounts, getExpectedSpendingMinor } from './ledgerModel';
import { RECONCILIATION_STEPS } from './reconciliationSteps';
import { RULE_STEPS } from './ruleSteps';
import { TRANSACTION_STEPS } from './transactionSteps';

/** A step runs real commands, and makes the same change to the model. */
const STEPS = Object.entries({
  ...ACCOUNT_STEPS,
  ...TRANSACTION_STEPS,
  ...RULE_STEPS,
  ...RECONCILIATION_STEPS,
  ...IMPORT_STEPS,
  ...BACKUP_STEPS,
});
const COMMANDS_PER_SEED = 250;
const COMMAND_COUNT = Number(process.env.MODEL_COMMAND_COUNT ?? 1000);
const SEEDS = Array.from({ length: Math.ceil(COMMAND_COUNT / COMMANDS_PER_SEED) }, (_, index) => index + 1);

async function getStoredAccounts(context) {
  const accounts = await getAccounts(context.database, context.clock.getToday());
  return Promise.all(
    accounts.map(async ({ id, balanceMinor, todayBalanceMinor, clearedBalanceMinor }) => {
      const rows = (await getRegisterRows(context, id)).map(
        (row) => `${row.date} ${row.kind} ${row.status} ${row.runningBalanceMinor}`,
      );
      return { id, rows: rows.reverse(), balanceMinor, todayBalanceMinor, clearedBalanceMinor };
    }),
  );
}

/** The range is so wide that every amount comes from categoryTotals. */
async function getStoredSpendingMinor({ database }) {
  const range = { from: '2000-01-01', to: '2099-12-31' };
  return sumTotals(await getCategoryTotals(database, { kind: 'expense', accountId: null, range }));
}

/** Counts the commands that changed a row. */
async function getCommandCount({ database }) {
  return (await database.selectFrom('backupState').select('revision').executeTakeFirst()).revision;
}

test.each(SEEDS)('the ledger agrees with the model after each random step of seed %i', async (seed) => {
  const simulation = await createSimulation(seed);
  const { context, model, pickItem } = simulation;
  await ACCOUNT_STEPS.addAccount(simulation);

  while ((await getCommandCount(context)) < COMMANDS_PER_SEED) {
    const [stepName, runStep] = pickItem(STEPS);
    await runStep(simulation);

    expect({
      stepName,
      accounts: await getStoredAccounts(context),
      spendingMinor: await getStoredSpendingMinor(context),
      violations: await findInvariantViolations(context.database),
    }).toEqual({
      stepName,
      accounts: getExpectedAccounts(model, context.clock.getToday()),
      spendingMinor: getExpectedSpendingMinor(model),
      violations: [],
    });
  }
  await context.database.destroy();
});
