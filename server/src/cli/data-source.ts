import { DataSource } from 'typeorm';
import { DEVELOPMENT_DATABASE_URL } from '../config/settings.js';
import { createDataSourceOptions } from '../database/data-source-options.js';

/** The data source that TypeORM's command line loads. */
export const dataSource = new DataSource(
  createDataSourceOptions(process.env.DATABASE_URL || DEVELOPMENT_DATABASE_URL),
);
