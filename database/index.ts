import type { Sqlite } from '../platform/sqlite';
import { Database } from './database';
import { applyMigrations } from './migrate';
import { MIGRATIONS } from './migrations';

export type { Database, Transaction } from './database';

export async function openDatabase(sqlite: Sqlite): Promise<Database> {
  const connection = await sqlite.open();
  await applyMigrations(connection, MIGRATIONS);
  return new Database(connection);
}
