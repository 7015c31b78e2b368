import { createHouseholdData } from '../../../dev/sample-data/createHouseholdData';
import { insertDataSet } from '../../../dev/sample-data/insertDataSet';
import { dumpDatabase } from '../../../test/backupFixtures';
import { createTestContext } from '../../../test/createTestContext';
import { findInvariantViolations } from '../../../test/findInvariantViolations';
import { migrateFromVersion } from '../../../test/migrateFromVersion';
import { getDefaultAccountId } from '../../ledger/accounts/accountQueries';
import { getRegisterPage } from '../../ledger/register/getRegisterPage';
import { MIGRATIONS } from '../openDatabase';

const OLD_VERSIONS = [...MIGRATIONS.keys()].slice(1);

let context;

beforeAll(async () => {
  context = await createTestContext();
  await insertDataSet(context, createHouseholdData({ today: context.clock.getToday(), monthCount: 14, scale: 1 }));
});

describe.each(OLD_VERSIONS)('opening a version %i database', (version) => {
  test('keeps every row', async () => {
    // A migration leaves each day of searchIndex stale.
    const { searchIndex, ...expectedTables } = await dumpDatabase(context);

    const migratedContext = await migrateFromVersion(context, version);

    expect(await dumpDatabase(migratedContext)).toMatchObject(expectedTables);
  });

  test('leaves no invariant violated', async () => {
    const { database } = await migrateFromVersion(context, version);

    expect(await findInvariantViolations(database)).toEqual([]);
  });

  test('lets a search find the old rows before any command has run', async () => {
    const { database } = await migrateFromVersion(context, version);
    const accountId = await getDefaultAccountId(database);

    const page = await getRegisterPage(database, { accountId, searchTerm: { text: 'maple court', amountRange: null } });

    expect(page.rows).toHaveLength(15);
  });
});
