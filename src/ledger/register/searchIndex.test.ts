import * as fc from 'fast-check';
import { createCheckingLedger } from '../../../test/createTestContext';
import { insertExpense } from '../../../test/ledgerFixtures';
import { parseSearchTerm } from '../../domain/parseSearchTerm';
import { renamePayee } from '../payees/payeeCommands';
import { findPayeeByName } from '../payees/payeeQueries';
import { deleteTransaction, saveTransaction } from '../transactions/transactionCommands';
import { getRegisterPage } from './getRegisterPage';

const parseTerm = (text, exponent = 2) => parseSearchTerm(text, { exponent, decimalSeparator: '.' });

/** Reads every page, two rows at a time. */
async function searchIds({ context, accountId }, searchTerm) {
  const ids = [];
  let cursor = null;
  do {
    const page = await getRegisterPage(context.database, { accountId, searchTerm, cursor, pageSize: 2 });
    ids.push(...page.rows.map((row) => row.id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return ids;
}

test('a search finds the rows that a plain filter finds, newest first', async () => {
  const createTextArbitrary = (characters, maxLength) =>
    fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength });
  const rowArbitrary = fc.record({
    date: fc.constantFrom('2026-02-28', '2026-03-01', '2026-03-02', '2026-03-03', '2026-03-04'),
    payeeName: createTextArbitrary('aж*?[]^-', 3),
    amountMinor: createTextArbitrary('019', 6).map(Number).filter(Boolean),
  });
  const termArbitrary = fc
    .tuple(fc.oneof(createTextArbitrary('aж*?[]^-', 2), createTextArbitrary('019.', 4)), fc.nat(4))
    .map(([text, exponent]) => parseTerm(text, exponent));
  const isMatch = ({ payeeName, amountMinor }, { text, amountRange }) =>
    payeeName.includes(text) || (amountMinor >= amountRange?.minMinor && amountMinor <= amountRange?.maxMinor);

  const property = fc.asyncProperty(
    fc.array(rowArbitrary, { minLength: 8 }),
    fc.array(termArbitrary, { minLength: 20 }),
    async (fieldSets, terms) => {
      const ledger = await createCheckingLedger();
      const rows = [];
      for (const fields of fieldSets) {
        rows.unshift(await insertExpense(ledger.context, { accountId: ledger.accountId, ...fields }));
      }
      rows.sort((left, right) => right.date.localeCompare(left.date));

      for (const term of terms) {
        expect(await searchIds(ledger, term)).toEqual(rows.filter((row) => isMatch(row, term)).map((row) => row.id));
      }
    },
  );

  await fc.assert(property, { seed: 20260315, numRuns: 25 });
});

describe('with one expense', () => {
  let ledger;
  let expense;

  beforeEach(async () => {
    ledger = await createCheckingLedger();
    expense = await insertExpense(ledger.context, { accountId: ledger.accountId, payeeName: 'Cafe' });
  });

  test('a search finds the memo that an edit added', async () => {
    await saveTransaction(ledger.context, { ...expense, memo: 'Passport photos' });

    expect(await searchIds(ledger, parseTerm('passport'))).toEqual([expense.id]);
  });

  test('a search finds the new name of a renamed payee', async () => {
    const payee = await findPayeeByName(ledger.context.database, 'Cafe');

    await renamePayee(ledger.context, { payeeId: payee.id, name: 'Bistro' });

    expect(await searchIds(ledger, parseTerm('bistro'))).toEqual([expense.id]);
  });

  test('a search finds the expense on a day that is too large to index', async () => {
    for (let index = 0; index < 200; index++) await insertExpense(ledger.context, { accountId: ledger.accountId });

    expect(await searchIds(ledger, parseTerm('cafe'))).toEqual([expense.id]);
  });

  test('a term beyond the pattern limit of SQLite finds nothing', async () => {
    expect(await searchIds(ledger, parseTerm('cafe'.repeat(20_000)))).toEqual([]);
  });

  test('deleting the expense removes its text from searchIndex', async () => {
    await deleteTransaction(ledger.context, expense.id);

    const days = await ledger.context.database.selectFrom('searchIndex').select(['isStale', 'texts']).execute();
    expect(days).toEqual([{ isStale: 0, texts: null }]);
  });
});
