import type { SqliteConnection } from '../platform/sqlite';

/** The SQL statements that raise the schema version by one. */
export type Migration = readonly string[];

export class NewerSchemaError extends Error {
  override readonly name = 'NewerSchemaError';
}

/** Applies the pending `migrations` in one transaction, together with the new version number. */
export async function applyMigrations(
  connection: SqliteConnection,
  migrations: readonly Migration[],
): Promise<void> {
  const [row] = await connection.select({ sql: 'PRAGMA user_version' });
  const storedVersion = Number(row?.user_version);
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(
      `Schema version ${storedVersion} is above the supported version ${migrations.length}`,
    );
  }
  if (storedVersion === migrations.length) return;

  const statements = [
    ...migrations.slice(storedVersion).flat(),
    `PRAGMA user_version = ${migrations.length}`,
  ];
  await connection.executeBatch(statements.map(sql => ({ sql })));
}
