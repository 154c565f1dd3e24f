import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { SetupError } from './SetupError';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/stillgood';
const CONNECTION_TIMEOUT_MILLISECONDS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new SetupError(`DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}.`);
  }
  return databaseUrl;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runQuery(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Runs CREATE or DROP DATABASE, which need a connection to another database of the cluster. */
function runDatabaseCommand(databaseUrl: string, command: 'CREATE' | 'DROP'): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `${command} DATABASE ${escapeIdentifier(databaseName)}`,
  );
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'SELECT 1').catch((error: unknown) => {
      if (!(error instanceof DatabaseError) || error.code !== UNKNOWN_DATABASE_CODE) throw error;
      return runDatabaseCommand(databaseUrl, 'CREATE');
    });
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    // A refused connection to `localhost` is an AggregateError with a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use the PostgreSQL database at ${host}${pathname} (${message === '' ? String(code) : message}). ` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:port/database.',
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseCommand(databaseUrl, 'DROP');
}
