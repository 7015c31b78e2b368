import { createNodeConnection } from '../../test/createNodeConnection';
import { createTestContext } from '../../test/createTestContext';
import { getBalanceMinor, insertAccount, insertExpense } from '../../test/ledgerFixtures';

test('a write to a full database fails with kind disk_full and changes nothing', async () => {
  const connection = createNodeConnection();
  const context = await createTestContext({ connection });
  const { id: accountId } = await insertAccount(context, { openingBalanceMinor: 100_00 });
  await connection.executeScript('PRAGMA max_page_count = 1');

  await expect(insertExpense(context, { accountId, memo: 'x'.repeat(50_000) })).rejects.toMatchObject({
    kind: 'disk_full',
  });

  expect(await getBalanceMinor(context, accountId)).toBe(100_00);
});
