import { readFileSync } from 'node:fs';
import { BACKUP_VERSION, serializeBackup } from '../domain/backup/backup';
import { parseBackup } from '../domain/backup/parseBackup';
import { createHouseholdDatabase } from '../test-utils/sampleHousehold';
import { TestSqlite } from '../test-utils/testSqlite';
import { openDatabase } from '.';
import { MIGRATIONS } from './migrations';
import { readUserData, replaceUserData } from './userData';

const listVersions = lastVersion => Array.from({ length: lastVersion }, (_, index) => index + 1);
const readFixture = fileName =>
  readFileSync(`${__dirname}/../test-utils/fixtures/${fileName}`, 'utf8');

function loadDatabaseFixture(version) {
  const sqlite = new TestSqlite();
  for (const sql of readFixture(`database-v${version}.sql`)
    .trim()
    .split(/;\r?\n/)) {
    sqlite.execute({ sql });
  }
  return sqlite;
}

const readSchema = sqlite =>
  sqlite.execute({ sql: 'SELECT name, sql FROM sqlite_master ORDER BY name' });

describe.each(listVersions(MIGRATIONS.length))('a database of schema version %i', version => {
  test('has rows in every table', () => {
    const rowCounts = Object.values(loadDatabaseFixture(version).dump()).map(rows => rows.length);

    expect(Math.min(...rowCounts)).toBeGreaterThan(0);
  });

  test('keeps every row when opened', async () => {
    const sqlite = loadDatabaseFixture(version);
    const rowsBefore = sqlite.dump();

    await openDatabase(sqlite);

    expect(sqlite.dump()).toMatchObject(rowsBefore);
  });

  test('ends with the schema of a fresh install', async () => {
    const sqlite = loadDatabaseFixture(version);

    await openDatabase(sqlite);

    expect(readSchema(sqlite)).toEqual(readSchema((await createHouseholdDatabase()).sqlite));
  });

  test('holds user data that is valid today', async () => {
    const data = await readUserData(await openDatabase(loadDatabaseFixture(version)));
    const backup = { createdAt: '2026-05-13T12:00:00.000Z', data };

    expect(parseBackup(serializeBackup(backup))).toEqual({ status: 'valid', backup });
  });
});

test.each(listVersions(BACKUP_VERSION))('a backup of version %i restores whole', async version => {
  const text = readFixture(`backup-v${version}.json`);
  const database = await openDatabase(new TestSqlite());

  await database.transact(transaction =>
    replaceUserData(transaction, parseBackup(text).backup.data),
  );

  expect(await readUserData(database)).toMatchObject(JSON.parse(text).data);
});
