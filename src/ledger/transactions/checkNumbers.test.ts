import { createCheckingLedger } from '../../../test/createTestContext';
import { insertAccount, insertExpense, insertIncome } from '../../../test/ledgerFixtures';
import { findDuplicateCheck, getNextCheckNumber } from './checkNumbers';

let context;
let accountId;

beforeEach(async () => {
  ({ context, accountId } = await createCheckingLedger());
});

test('getNextCheckNumber follows the latest check by date', async () => {
  await insertExpense(context, { accountId, checkNumber: '1002', date: '2026-03-03' });
  await insertExpense(context, { accountId, checkNumber: '1001', date: '2026-03-01' });
  await insertExpense(context, { accountId, checkNumber: '9990', date: '2026-03-02' });

  expect(await getNextCheckNumber(context.database, accountId)).toBe('1003');
});

test('getNextCheckNumber follows a void check', async () => {
  await insertExpense(context, { accountId, checkNumber: '0099', isVoid: true, amountMinor: 0, payeeName: '' });

  expect(await getNextCheckNumber(context.database, accountId)).toBe('0100');
});

test('getNextCheckNumber ignores a deposited check', async () => {
  await insertIncome(context, { accountId, checkNumber: '7' });

  expect(await getNextCheckNumber(context.database, accountId)).toBeNull();
});

test('findDuplicateCheck compares by numeric value', async () => {
  await insertExpense(context, { accountId, checkNumber: '101', payeeName: 'Plumber' });

  const duplicate = await findDuplicateCheck(context.database, {
    accountId,
    transactionId: 'new',
    checkNumber: '0101',
  });

  expect(duplicate).toMatchObject({ payeeName: 'Plumber' });
});

test('findDuplicateCheck ignores the row being edited', async () => {
  const { id: transactionId } = await insertExpense(context, { accountId, checkNumber: '101' });

  expect(await findDuplicateCheck(context.database, { accountId, transactionId, checkNumber: '101' })).toBeNull();
});

test('findDuplicateCheck ignores other accounts', async () => {
  const savings = await insertAccount(context, { name: 'Savings' });
  await insertExpense(context, { accountId: savings.id, checkNumber: '101' });

  expect(
    await findDuplicateCheck(context.database, { accountId, transactionId: 'new', checkNumber: '101' }),
  ).toBeNull();
});
