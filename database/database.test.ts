import { TestSqlite } from '../test-utils/testSqlite';
import { openDatabase } from '.';
import { settingsTable } from './settings';

test('a transaction that throws writes nothing', async () => {
  const database = await openDatabase(new TestSqlite());

  const result = database.transact(transaction => {
    settingsTable.insert(transaction, [{ id: 'a', value: 1 }]);
    throw new Error('action failed');
  });

  await expect(result).rejects.toThrow('action failed');
  expect(await settingsTable.getAll(database)).toEqual([]);
});

test('concurrent transactions each read the previous commit', async () => {
  const database = await openDatabase(new TestSqlite());
  const incrementCounter = () =>
    database.transact(async transaction => {
      const row = await settingsTable.find(transaction, 'counter');
      settingsTable.replace(transaction, [{ id: 'counter', value: (row?.value ?? 0) + 1 }]);
    });

  await Promise.all([incrementCounter(), incrementCounter(), incrementCounter()]);

  expect(await settingsTable.find(database, 'counter')).toEqual({ id: 'counter', value: 3 });
});

test('a transaction of 1,000 rows is one bridge call', async () => {
  const sqlite = new TestSqlite();
  const database = await openDatabase(sqlite);
  const rows = Array.from({ length: 1000 }, (_, index) => ({ id: String(index), value: index }));
  sqlite.bridgeCallCount = 0;

  await database.transact(transaction => settingsTable.insert(transaction, rows));

  expect(sqlite.bridgeCallCount).toBe(1);
});

test('listeners receive the names of the changed tables', async () => {
  const database = await openDatabase(new TestSqlite());
  const listener = jest.fn();
  database.subscribe(listener);

  await database.transact(transaction => settingsTable.clear(transaction));

  expect(listener.mock.calls).toEqual([[new Set(['settings'])]]);
});

test('a listener that fails does not fail the committed transaction', async () => {
  const database = await openDatabase(new TestSqlite());
  database.subscribe(() => Promise.reject(new Error('listener failed')));

  const result = database.transact(transaction => settingsTable.clear(transaction));

  await expect(result).resolves.toBeUndefined();
});

test('text with SQL syntax is stored as text', async () => {
  const database = await openDatabase(new TestSqlite());
  const row = { id: "'); DROP TABLE settings; --", value: 'Crème "fraîche"' };

  await database.transact(transaction => settingsTable.insert(transaction, [row]));

  expect(await settingsTable.find(database, row.id)).toEqual(row);
});
