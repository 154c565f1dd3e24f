import { createDataSourceOptions } from '../database/data-source-options.js';
import { openDatabase } from '../database/open-database.js';
import { createTemporaryDatabase } from './temporary-database.js';

const database = await createTemporaryDatabase();
try {
  const dataSource = await openDatabase(createDataSourceOptions(database.url));
  const { upQueries } = await dataSource.driver.createSchemaBuilder().log();
  await dataSource.destroy();

  if (upQueries.length > 0) {
    const statements = upQueries.map(({ query }) => query).join('\n');
    throw new Error(`The migrations lack these changes to the entities:\n${statements}`);
  }
  process.stdout.write('The migrations match the entities.\n');
} finally {
  await database.drop();
}
