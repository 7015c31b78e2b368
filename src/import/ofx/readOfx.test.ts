import { buildOfx, readRowTexts, readValidStatement } from '../../../test/importFixtures';

const wrapStatement = (content: string) => `<OFX><STMTRS>${content}</STMTRS></OFX>`;

test('an XML statement gives the same row as an SGML one', async () => {
  const fields = '<DTPOSTED>20260304</DTPOSTED><TRNAMT>-5.00</TRNAMT><NAME><![CDATA[A & B]]></NAME>';

  expect(await readRowTexts(wrapStatement(`<STMTTRN>${fields}</STMTTRN>`))).toEqual(['2026-03-04 A & B -500']);
  expect(await readRowTexts(buildOfx(['2026-03-04,A &amp; B,-5.00']))).toEqual(['2026-03-04 A & B -500']);
});

test.each([
  ['<NAME>0000<MEMO>City Power', 'City Power'],
  ['<CHECKNUM>1042', 'Check 1042'],
  ['<CHECKNUM>0', 'Withdrawal'],
])('a row with %s has the payee %s', async (fields, expectedPayeeName) => {
  const file = wrapStatement(`<STMTTRN><DTPOSTED>20260304<TRNAMT>-5,00${fields}</STMTTRN>`);

  expect(await readRowTexts(file)).toEqual([`2026-03-04 ${expectedPayeeName} -500`]);
});

test('a DEBIT is money out in a statement that has no minus sign', async () => {
  const file = wrapStatement('<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20260304<TRNAMT>5.00<NAME>Cafe</STMTTRN>');

  expect(await readRowTexts(file)).toEqual(['2026-03-04 Cafe -500']);
});

test.each([
  ['FEE', -2_00],
  ['POS', -2_00],
  ['DEP', 2_00],
])('a %s beside an unsigned DEBIT is %i', async (type, expectedAmountMinor) => {
  const file = wrapStatement(`
    <STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20260304<TRNAMT>5.00<NAME>Cafe</STMTTRN>
    <STMTTRN><TRNTYPE>${type}<DTPOSTED>20260305<TRNAMT>2.00<NAME>Bank</STMTTRN>
  `);

  expect((await readRowTexts(file))[1]).toBe(`2026-03-05 Bank ${expectedAmountMinor}`);
});

test('a positive POS is a refund in a statement that has no unsigned DEBIT', async () => {
  const file = wrapStatement('<STMTTRN><TRNTYPE>POS<DTPOSTED>20260304<TRNAMT>5.00<NAME>Shoes</STMTTRN>');

  expect(await readRowTexts(file)).toEqual(['2026-03-04 Shoes 500']);
});

test('the closing balance is the ledger balance', async () => {
  const { accounts } = await readValidStatement(
    buildOfx(['2026-03-04,Cafe,-5.00'], { closingBalance: '2026-03-31,95.00' }),
  );

  expect(accounts[0].closingBalance).toEqual({ statementDate: '2026-03-31', statementBalanceMinor: 95_00 });
});

test('an investment statement beside a card statement is skipped', async () => {
  const transaction = '<STMTTRN><DTPOSTED>20260304<TRNAMT>-5.00</STMTTRN>';

  expect(
    await readValidStatement(`<OFX><CCSTMTRS>${transaction}</CCSTMTRS>\n<INVSTMTRS>${transaction}</INVSTMTRS></OFX>`),
  ).toMatchObject({
    accounts: [{ type: 'credit_card', rows: [{ amountMinor: -5_00 }] }],
    skippedLines: [{ lineNumber: 2, reason: 'investment' }],
  });
});
