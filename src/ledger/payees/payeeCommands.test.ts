import { createCheckingLedger } from '../../../test/createTestContext';
import { getRegisterRows, insertAccount, insertExpense, insertTransfer } from '../../../test/ledgerFixtures';
import { insertRule } from '../../../test/ruleFixtures';
import { getRegisterPage } from '../register/getRegisterPage';
import { getRule } from '../rules/ruleQueries';
import { deletePayee, renamePayee } from './payeeCommands';
import { findPayeeByName, searchPayees } from './payeeQueries';

/** Saves one expense per name, in order, of 1.00, 2.00 and so on. payeeId is that of the first name. */
async function createLedger(...payeeNames: string[]) {
  const { context, accountId } = await createCheckingLedger();
  for (const [index, payeeName] of payeeNames.entries()) {
    await insertExpense(context, { accountId, payeeName, amountMinor: (index + 1) * 1_00 });
  }
  const { id: payeeId } = await findPayeeByName(context.database, payeeNames[0]);
  const getRowNames = async () => (await getRegisterRows(context, accountId)).map((row) => row.payeeName).reverse();
  return { context, accountId, payeeId, getRowNames };
}

test('renamePayee renames transactions in any letter case', async () => {
  const { context, payeeId, getRowNames } = await createLedger('café', 'CAFÉ');

  await renamePayee(context, { payeeId, name: 'Bistro' });

  expect(await getRowNames()).toEqual(['Bistro', 'Bistro']);
});

test('renamePayee leaves a payee that differs by an accent unchanged', async () => {
  const { context, payeeId, getRowNames } = await createLedger('Café', 'Cafe');

  await renamePayee(context, { payeeId, name: 'Bistro' });

  expect(await getRowNames()).toEqual(['Bistro', 'Cafe']);
});

test('renamePayee leaves a transfer of the same name unchanged', async () => {
  const { context, accountId, payeeId, getRowNames } = await createLedger('Visa');
  const card = await insertAccount(context, { name: 'Visa', type: 'credit_card' });
  await insertTransfer(context, { fromAccountId: accountId, toAccountId: card.id });

  await renamePayee(context, { payeeId, name: 'Visa fees' });

  expect(await getRowNames()).toEqual(['Visa fees', 'Visa']);
});

test('renamePayee makes the register search find the new name', async () => {
  const { context, accountId, payeeId } = await createLedger('Diner');

  await renamePayee(context, { payeeId, name: 'Crêperie' });

  const page = await getRegisterPage(context.database, { accountId, searchTerm: { text: 'crepe', amountRange: null } });
  expect(page.rows).toMatchObject([{ payeeName: 'Crêperie' }]);
});

test('renamePayee renames rules', async () => {
  const { context, accountId, payeeId } = await createLedger('Gym');
  const rule = await insertRule(context, { accountId, payeeName: 'GYM' });

  await renamePayee(context, { payeeId, name: 'Pool' });

  expect((await getRule(context.database, rule.id)).payeeName).toBe('Pool');
});

test('renamePayee can change letter case alone', async () => {
  const { context, payeeId } = await createLedger('CITY POWER');

  await renamePayee(context, { payeeId, name: 'City Power' });

  expect(await searchPayees(context.database, '')).toMatchObject([{ id: payeeId, name: 'City Power' }]);
});

test('a merge gives transactions the spelling of the existing payee', async () => {
  const { context, payeeId, getRowNames } = await createLedger('POS MKT', 'Market');

  await renamePayee(context, { payeeId, name: 'market' });

  expect(await getRowNames()).toEqual(['Market', 'Market']);
});

test.each([
  ['Older', 'Newer'],
  ['Newer', 'Older'],
])('a merge of %s into %s keeps the most recent lastAmountMinor', async (sourceName, targetName) => {
  const { context } = await createLedger('Older', 'Newer');
  const source = await findPayeeByName(context.database, sourceName);

  await renamePayee(context, { payeeId: source.id, name: targetName });

  expect(await searchPayees(context.database, '')).toMatchObject([{ name: targetName, lastAmountMinor: 2_00 }]);
});

test('deletePayee removes the suggestion and keeps the transactions', async () => {
  const { context, payeeId, getRowNames } = await createLedger('Gym');

  await deletePayee(context, payeeId);

  expect(await searchPayees(context.database, '')).toEqual([]);
  expect(await getRowNames()).toEqual(['Gym']);
});

test.each([
  ['cafe', ['Art Café', 'CAFÉ Rouge']],
  ['%', ['100% Juice']],
])('searchPayees finds %s in %j', async (text, expectedNames) => {
  const { context } = await createLedger('CAFÉ Rouge', 'Art Café', '100% Juice');

  expect((await searchPayees(context.database, text)).map((payee) => payee.name)).toEqual(expectedNames);
});
