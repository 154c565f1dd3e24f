import type { Sqlite } from '../platform/sqlite';
import { Database } from './database';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';

export type { Database, Reader, Transaction } from './database';

export async function openDatabase(sqlite: Sqlite): Promise<Database> {
  const connection = await sqlite.open();
  await migrate(connection, MIGRATIONS);
  return new Database(connection);
}
