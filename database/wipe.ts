import type { Database, Reader } from './database';

/** Returns the app's tables, newest first, so that a table precedes those that it references. */
async function listTableNames(reader: Reader): Promise<string[]> {
  const rows = await reader.select({
    sql: `SELECT name FROM sqlite_master
      WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name != 'android_metadata'
      ORDER BY rowid DESC`,
  });
  return rows.map(row => String(row.name));
}

/** Deletes every row of every table in one transaction, and leaves none readable in the file. */
export async function wipeDatabase(database: Database): Promise<void> {
  await database.transact(async transaction => {
    await transaction.select({ sql: 'PRAGMA secure_delete = ON' });
    for (const tableName of await listTableNames(transaction)) {
      transaction.write(tableName, [{ sql: `DELETE FROM ${tableName}` }]);
    }
  });
  // Rows deleted earlier remain in free pages and, on Android, in the write-ahead log.
  // Neither statement can run inside a transaction.
  await database.select({ sql: 'VACUUM' });
  await database.select({ sql: 'PRAGMA wal_checkpoint(TRUNCATE)' });
}
