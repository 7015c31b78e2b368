import { createCheckingLedger } from '../../test/createTestContext';
import { buildCsv, createStatementFile, getRegisterTexts, importContent, joinLines } from '../../test/importFixtures';
import { insertAccount } from '../../test/ledgerFixtures';
import { undoImport } from './commit/latestImport';
import { getImportStep } from './getImportStep';

const AMBIGUOUS_FILE = buildCsv('03/04/2026,Cafe,5.00');

async function createImportLedger() {
  const { context, accountId } = await createCheckingLedger();
  const getStep = (content: string, accountIds: string[]) =>
    getImportStep(context, {
      file: createStatementFile(content),
      answers: {},
      choices: accountIds.map((id) => ({ kind: 'existing', accountId: id })),
    });
  return { context, accountId, getStep };
}

test('the account is asked for before any question about a CSV file', async () => {
  const { getStep } = await createImportLedger();

  expect(await getStep(AMBIGUOUS_FILE, [])).toMatchObject({ kind: 'accounts' });
});

test('a file with two accounts needs a choice for each', async () => {
  const { accountId, getStep } = await createImportLedger();
  const file = joinLines('Date,Account,Payee,Amount', '2026-03-04,Joint,Cafe,-5.00', '2026-03-04,Visa,Tram,-3.00');

  expect(await getStep(file, [accountId])).toMatchObject({ fileAccounts: [{ name: 'Joint' }, { name: 'Visa' }] });
});

test('answers are remembered for the account', async () => {
  const { context, accountId } = await createImportLedger();
  await importContent(context, accountId, AMBIGUOUS_FILE, { dateOrder: 'DMY', positiveDirection: 'outflow' });

  await importContent(context, accountId, buildCsv('01/05/2026,Tram,3.00'));

  expect(await getRegisterTexts(context, accountId)).toEqual([
    '2026-04-03 Cafe -500 cleared',
    '2026-05-01 Tram -300 cleared',
  ]);
});

test('corrected columns are remembered for the account', async () => {
  const { context, accountId } = await createImportLedger();
  const header = 'Date,Description,Shop,Amount';
  await importContent(context, accountId, joinLines(header, '2026-03-04,Card 1,Cafe,-5.00'), {
    columns: { date: 0, payee: 2, amount: 3 },
  });

  await importContent(context, accountId, joinLines(header, '2026-04-04,Card 1,Tram,-3.00'));

  expect((await getRegisterTexts(context, accountId))[1]).toBe('2026-04-04 Tram -300 cleared');
});

test('a direction column that an earlier file left empty is still detected', async () => {
  const { context, accountId } = await createImportLedger();
  const header = 'Date,Payee,Amount,Type';
  await importContent(context, accountId, joinLines(header, '2026-03-04,Cafe,5.00,'), { positiveDirection: 'outflow' });

  await importContent(context, accountId, joinLines(header, '2026-04-04,Shoes,3.00,CR'));

  expect((await getRegisterTexts(context, accountId))[1]).toBe('2026-04-04 Shoes 300 cleared');
});

test('undoing an import forgets its answers', async () => {
  const { context, accountId, getStep } = await createImportLedger();
  await importContent(context, accountId, AMBIGUOUS_FILE, { dateOrder: 'DMY', positiveDirection: 'outflow' });

  await undoImport(context);

  expect(await getStep(AMBIGUOUS_FILE, [accountId])).toMatchObject({ kind: 'question' });
});

test('the answers of one account do not apply to another', async () => {
  const { context, accountId, getStep } = await createImportLedger();
  const savings = await insertAccount(context, { name: 'Savings' });
  await importContent(context, accountId, AMBIGUOUS_FILE, { dateOrder: 'DMY', positiveDirection: 'outflow' });

  expect(await getStep(AMBIGUOUS_FILE, [savings.id])).toMatchObject({ kind: 'question' });
});

test('a remembered date order does not overrule a day above 12', async () => {
  const { context, accountId } = await createImportLedger();
  await importContent(context, accountId, AMBIGUOUS_FILE, { dateOrder: 'DMY', positiveDirection: 'outflow' });

  await importContent(context, accountId, buildCsv('05/20/2026,Tram,3.00'));

  expect((await getRegisterTexts(context, accountId))[1]).toBe('2026-05-20 Tram -300 cleared');
});
