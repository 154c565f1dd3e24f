import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { DEVELOPMENT_DATABASE_URL } from '../config/settings.js';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the server at DATABASE_URL, for checks and tests. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `stillgood_temporary_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceStatement(`CREATE DATABASE ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
