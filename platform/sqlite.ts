export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** Each call crosses the native bridge a fixed number of times. Failures reject with an `Error`. */
export interface SqliteConnection {
  select(statement: SqlStatement): Promise<SqlRow[]>;
  /** Runs `statements` in one transaction: all of them commit, or none does. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface Sqlite {
  /** Opens the app's database, creating it if absent, with foreign keys enforced. */
  open(): Promise<SqliteConnection>;
}
