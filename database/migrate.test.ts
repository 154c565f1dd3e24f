import { expectAtomic } from '../test-utils/expectAtomic';
import { TestSqlite } from '../test-utils/testSqlite';
import { openDatabase } from '.';
import { applyMigrations, NewerSchemaError } from './migrate';

const CREATE_NOTES = ['CREATE TABLE notes (id TEXT PRIMARY KEY)'];
const ADD_BODY = ["ALTER TABLE notes ADD COLUMN body TEXT NOT NULL DEFAULT ''"];

test('a failure at any statement of the first launch leaves no partial schema', async () => {
  const sqlite = new TestSqlite();

  await expectAtomic(sqlite, () => openDatabase(sqlite));
});

test('only the pending migrations run, and rows are kept', async () => {
  const sqlite = new TestSqlite();
  await applyMigrations(await sqlite.open(), [CREATE_NOTES]);
  sqlite.execute({ sql: "INSERT INTO notes VALUES ('a')" });

  await applyMigrations(await sqlite.open(), [CREATE_NOTES, ADD_BODY]);

  expect(sqlite.dump()).toEqual({ notes: [{ id: 'a', body: '' }] });
});

test('a database from a newer version is refused', async () => {
  const sqlite = new TestSqlite();
  await applyMigrations(await sqlite.open(), [CREATE_NOTES, ADD_BODY]);

  await expect(applyMigrations(await sqlite.open(), [CREATE_NOTES])).rejects.toThrow(
    NewerSchemaError,
  );
});
