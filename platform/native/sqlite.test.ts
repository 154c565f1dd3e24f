import { NativeModules } from 'react-native';
import initSqlJs from 'sql.js';
import { sqlite } from './sqlite';

// The library's own JavaScript runs here, over a native module that is backed by real SQLite.
function executeQuery(database, { qid, sql, params }) {
  try {
    const statement = database.prepare(sql, params);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    statement.free();
    return { qid, type: 'success', result: { rows } };
  } catch (error) {
    return { qid, type: 'error', result: { message: error.message } };
  }
}

const open = jest.fn((_options, onSuccess) => setImmediate(onSuccess));
const executeBatch = jest.fn();
const insertItem = (id, parentId = null) => ({
  sql: 'INSERT INTO item VALUES (?, ?)',
  parameters: [id, parentId],
});

beforeEach(async () => {
  const database = new (await initSqlJs()).Database();
  database.run('CREATE TABLE item (id INTEGER PRIMARY KEY, parent_id REFERENCES item (id))');
  executeBatch.mockImplementation(({ executes }, onSuccess) =>
    onSuccess(executes.map(query => executeQuery(database, query))),
  );
  NativeModules.SQLite = { open, backgroundExecuteSqlBatch: executeBatch };
});

// This test is first because the library caches a database once it has opened.
test('open rejects when the file cannot be opened', async () => {
  open.mockImplementationOnce((_options, _onSuccess, onError) => setImmediate(onError));
  await expect(sqlite.open()).rejects.toThrow('Could not open database');
});

test('selects the rows that a batch committed', async () => {
  const connection = await sqlite.open();
  await connection.executeBatch([insertItem(1), insertItem(2, 1)]);
  const rows = await connection.select({ sql: 'SELECT * FROM item WHERE id = ?', parameters: [2] });
  expect(rows).toEqual([{ id: 2, parent_id: 1 }]);
});

test('a failing statement rolls back the whole batch', async () => {
  const connection = await sqlite.open();
  const statements = [insertItem(1), insertItem(1), insertItem(2)];
  await expect(connection.executeBatch(statements)).rejects.toThrow('UNIQUE');
  expect(await connection.select({ sql: 'SELECT * FROM item' })).toEqual([]);
});

test('enforces foreign keys', async () => {
  const connection = await sqlite.open();
  await expect(connection.executeBatch([insertItem(1, 9)])).rejects.toThrow('FOREIGN KEY');
});

test('a failing query rejects with an Error', async () => {
  const connection = await sqlite.open();
  await expect(connection.select({ sql: 'SELECT * FROM missing' })).rejects.toBeInstanceOf(Error);
});

test('a batch of 200 statements crosses the bridge twice', async () => {
  const connection = await sqlite.open();
  executeBatch.mockClear();
  await connection.executeBatch(Array.from({ length: 200 }, (_, id) => insertItem(id)));
  expect(executeBatch).toHaveBeenCalledTimes(2);
});
