import SQLite, { type SQLError } from 'react-native-sqlite-storage';
import type { Sqlite, SqliteConnection, SqlRow, SqlValue } from '../sqlite';

/** The library's callback API. Its typings omit `sqlBatch` and mistype `executeSql`'s callbacks. */
interface NativeDatabase {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: { rows: { raw(): SqlRow[] } }) => void,
    onError: (error: SQLError) => void,
  ): void;
  sqlBatch(
    statements: [sql: string, parameters: SqlValue[]][],
    onSuccess: () => void,
    onError: (error: SQLError) => void,
  ): void;
}

// The library's promise API is not used: its `openDatabase` resolves even when opening fails.
function openNativeDatabase(): Promise<NativeDatabase> {
  return new Promise((resolve, reject) => {
    SQLite.openDatabase(
      // iOS backs up the `Library` location, and excludes the default one.
      { name: 'stillgood.db', location: 'Library' },
      database => resolve(database as unknown as NativeDatabase),
      error => reject(new Error(error.message)),
    );
  });
}

function createConnection(database: NativeDatabase): SqliteConnection {
  return {
    select: ({ sql, parameters = [] }) =>
      new Promise((resolve, reject) => {
        database.executeSql(
          sql,
          parameters,
          result => resolve(result.rows.raw()),
          error => reject(new Error(error.message)),
        );
      }),
    executeBatch: statements =>
      new Promise((resolve, reject) => {
        database.sqlBatch(
          statements.map(({ sql, parameters = [] }) => [sql, parameters]),
          resolve,
          error => reject(new Error(error.message)),
        );
      }),
  };
}

export const sqlite: Sqlite = {
  async open() {
    const connection = createConnection(await openNativeDatabase());
    // SQLite ignores this pragma inside a transaction, so it cannot go through `executeBatch`.
    await connection.select({ sql: 'PRAGMA foreign_keys = ON' });
    return connection;
  },
};
