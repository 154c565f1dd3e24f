import { DataSource, type DataSourceOptions, MigrationExecutor } from 'typeorm';
import { acquireTransactionLock } from './advisory-locks.js';

/** Connects and applies the pending migrations in one transaction, one replica at a time. */
export async function openDatabase(options: DataSourceOptions): Promise<DataSource> {
  const dataSource = await new DataSource(options).initialize();
  await dataSource.transaction(async transaction => {
    await acquireTransactionLock(transaction, 'migrations');
    await new MigrationExecutor(dataSource, transaction.queryRunner).executePendingMigrations();
  });
  return dataSource;
}
