import { buildQif, readRowTexts, readValidStatement } from '../../../test/importFixtures';

const readRows = async (...records: string[]) => (await readValidStatement(buildQif(...records))).accounts[0].rows;

test('each register takes the name of the account before it', async () => {
  const { accounts } = await readValidStatement(
    buildQif('!Account|NChecking', '!Type:Bank|D3/14/2026|T-5.00', '!Account|NVisa', '!Type:CCard|D3/15/2026|T-7.00'),
  );

  expect(accounts).toMatchObject([
    { name: 'Checking', rows: [{ amountMinor: -5_00 }] },
    { name: 'Visa', type: 'credit_card', rows: [{ amountMinor: -7_00 }] },
  ]);
});

test('a category or memorized list gives no rows', async () => {
  const file = buildQif('!Type:Cat|NFood|DMeals', '!Type:Bank|D3/14/2026|T-5.00', '!Type:Memorized|T-9.00');

  expect(await readValidStatement(file)).toMatchObject({
    accounts: [{ rows: [{ amountMinor: -5_00 }] }],
    skippedLines: [],
  });
});

test('an Opening Balance record gives the name and opening balance of its account', async () => {
  const { accounts } = await readValidStatement(
    buildQif('D3/1/2026|T1,000.00|POpening Balance|L[Joint]', 'D3/14/2026|T-5.00'),
  );

  expect(accounts).toMatchObject([{ name: 'Joint', openingBalanceMinor: 1000_00, rows: [{ amountMinor: -5_00 }] }]);
});

test('an unmarked record is uncleared only in a file that marks others', async () => {
  expect(await readRows('D3/14/2026|T-5.00')).toMatchObject([{ status: 'cleared' }]);
  expect(await readRows('D3/14/2026|T-5.00', 'D3/15/2026|T-5.00|C*')).toMatchObject([
    { status: 'uncleared' },
    { status: 'cleared' },
  ]);
});

test('a class is dropped from the category', async () => {
  expect(await readRows('D3/14/2026|T-5.00|LFood:Dining/Business')).toMatchObject([{ categoryPath: 'Food:Dining' }]);
});

test('an uncategorized part balances a split whose parts fall short', async () => {
  const [{ splits }] = await readRows('D3/14/2026|T-10.00|SFood|ELunch|$-6.00|S[Savings]|$-3.00');

  expect(splits).toEqual([
    { categoryPath: 'Food', amountMinor: -6_00, memo: 'Lunch' },
    { categoryPath: null, amountMinor: -3_00, memo: 'Transfer: Savings' },
    { categoryPath: null, amountMinor: -1_00, memo: null },
  ]);
});

test('a complete last record needs no terminator', async () => {
  expect(await readRowTexts('!Type:Bank\nD3/14/2026\nT-5.00\nPCafe')).toEqual(['2026-03-14 Cafe -500']);
});
