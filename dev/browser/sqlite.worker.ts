import { Mutex } from 'async-mutex';
import { expose, proxy, type ProxyMarked } from 'comlink';
import { createStore, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqliteConnection, SqlRow, SqlStatement } from '../../platform/sqlite';

const FILE_KEY = 'stillgood.db';
const fileStore = createStore('database', 'files');

function selectRows(database: Database, { sql, parameters }: SqlStatement): SqlRow[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
    return rows;
  } finally {
    statement.free();
  }
}

function runTransaction(database: Database, statements: SqlStatement[]): void {
  // `export` reopens the connection, which resets this setting.
  database.run('PRAGMA foreign_keys = ON');
  database.run('BEGIN');
  try {
    for (const { sql, parameters } of statements) database.run(sql, parameters);
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

async function openDatabase(): Promise<Database> {
  const [sqlJs, file] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(FILE_KEY, fileStore),
  ]);
  return new sqlJs.Database(file);
}

/** A write resolves, and becomes readable, once it is in IndexedDB. */
async function openConnection(): Promise<SqliteConnection & ProxyMarked> {
  const database = await openDatabase();
  const mutex = new Mutex();
  return proxy<SqliteConnection>({
    select: statement => mutex.runExclusive(() => selectRows(database, statement)),
    executeBatch: statements =>
      mutex.runExclusive(() => {
        runTransaction(database, statements);
        return set(FILE_KEY, database.export(), fileStore);
      }),
  });
}

export type OpenConnection = typeof openConnection;

expose(openConnection);
