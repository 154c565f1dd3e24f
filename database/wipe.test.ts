import { expectAtomic } from '../test-utils/expectAtomic';
import { createHouseholdDatabase } from '../test-utils/sampleHousehold';
import { inventoryItemsTable } from './inventoryItems';
import { wipeDatabase } from './wipe';

test('every table is emptied, including one that the code does not name', async () => {
  const { sqlite, database } = await createHouseholdDatabase();
  sqlite.execute({ sql: 'CREATE TABLE notes (id TEXT REFERENCES inventoryItems (id))' });
  sqlite.execute({ sql: "INSERT INTO notes VALUES ('rice')" });

  await wipeDatabase(database);

  expect(Object.values(sqlite.dump()).flat()).toEqual([]);
});

test('the table that Android keeps in the database is left alone', async () => {
  const { sqlite, database } = await createHouseholdDatabase();
  sqlite.execute({ sql: "CREATE TABLE android_metadata AS SELECT 'en_US' AS id" });

  await wipeDatabase(database);

  expect(sqlite.dump().android_metadata).toHaveLength(1);
});

test('no text stays in the file, even of a row that was deleted earlier', async () => {
  const { sqlite, database } = await createHouseholdDatabase();
  sqlite.execute({
    sql: 'UPDATE inventoryItems SET name = ?',
    parameters: ['Saffron'.repeat(999)],
  });
  await database.transact(transaction => inventoryItemsTable.clear(transaction));

  await wipeDatabase(database);

  const fileText = Buffer.from(sqlite.engine.export()).toString('latin1');
  expect(fileText.match(/Saffron|peanut/)).toBeNull();
});

test('the wipe is atomic', async () => {
  const { sqlite, database } = await createHouseholdDatabase();

  await expectAtomic(sqlite, () => wipeDatabase(database));
});
