import type { DataSource } from 'typeorm';

/** Returns the rows of every table but the catalogue's, by table name. */
export async function dumpUserTables(database: DataSource): Promise<Record<string, unknown[]>> {
  const dump: Record<string, unknown[]> = {};
  for (const { tableName } of database.entityMetadatas) {
    if (tableName.startsWith('catalogue_')) continue;
    dump[tableName] = await database.query(`SELECT * FROM ${tableName}`);
  }
  return dump;
}
