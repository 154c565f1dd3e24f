import { readdirSync } from 'node:fs';
import { expectAtomic } from '../test-utils/expectAtomic';
import { createHouseholdDatabase, SAMPLE_USER_DATA } from '../test-utils/sampleHousehold';
import { TestSqlite } from '../test-utils/testSqlite';
import { openDatabase } from '.';
import { recipesTable } from './recipes';
import { Setting } from './settings';
import { readUserData, replaceUserData } from './userData';

const TABLES_LEFT_OUT = ['captures', 'cookSessions', 'reviewLines'];
const SETTINGS_LEFT_OUT = ['catalogue'];

const restoreUserData = (database, data) =>
  database.transact(transaction => replaceUserData(transaction, data));

async function copyToNewPhone() {
  const sqlite = new TestSqlite();
  const { database } = await createHouseholdDatabase();
  await restoreUserData(await openDatabase(sqlite), await readUserData(database));
  return sqlite.dump();
}

function listSettingIds() {
  const fileNames = readdirSync(__dirname).filter(fileName => /^\w+\.ts$/.test(fileName));
  return fileNames
    .flatMap(fileName => Object.values(jest.requireActual(`./${fileName}`)))
    .filter(exported => exported instanceof Setting)
    .map(setting => setting.id);
}

test('every table is backed up or deliberately left out', async () => {
  const tables = Object.entries(await copyToNewPhone());

  const emptyTableNames = tables.filter(([, rows]) => rows.length === 0).map(([name]) => name);

  expect(emptyTableNames.sort()).toEqual(TABLES_LEFT_OUT);
});

test('every setting is backed up or deliberately left out', async () => {
  const copiedIds = (await copyToNewPhone()).settings.map(({ id }) => id);

  const missingIds = listSettingIds().filter(id => !copiedIds.includes(id));

  expect(missingIds.sort()).toEqual(SETTINGS_LEFT_OUT);
});

test('user data has no catalogue recipe and no unfinished cook event', async () => {
  const { database } = await createHouseholdDatabase();

  expect(await readUserData(database)).toEqual(SAMPLE_USER_DATA);
});

test('a restore removes what the backup lacks', async () => {
  const { database } = await createHouseholdDatabase();
  const emptyData = Object.fromEntries(
    Object.entries(SAMPLE_USER_DATA).map(([name, value]) => [
      name,
      Array.isArray(value) ? [] : value,
    ]),
  );

  await restoreUserData(database, emptyData);

  expect(await readUserData(database)).toEqual(emptyData);
});

test('a restore keeps the catalogue and pending reviews', async () => {
  const { sqlite, database } = await createHouseholdDatabase();

  await restoreUserData(database, SAMPLE_USER_DATA);

  expect(await recipesTable.find(database, 'catalogue-recipe')).not.toBeNull();
  expect(sqlite.dump().reviewLines).toHaveLength(1);
});

test('a restore normalizes names with the current lexicon', async () => {
  const { database } = await createHouseholdDatabase();
  const [item] = SAMPLE_USER_DATA.items;

  await restoreUserData(database, {
    ...SAMPLE_USER_DATA,
    items: [{ ...item, normalizedName: 'stale' }],
  });

  expect((await readUserData(database)).items).toEqual([item]);
});

test('a restore is atomic', async () => {
  const { sqlite, database } = await createHouseholdDatabase();
  const items = SAMPLE_USER_DATA.items.slice(1);

  await expectAtomic(sqlite, () => restoreUserData(database, { ...SAMPLE_USER_DATA, items }));
});
