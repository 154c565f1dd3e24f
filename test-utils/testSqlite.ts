import './disableAsmValidation';
import SQL from 'sql.js-android-8/js/sql-memory-growth';
import type { Sqlite, SqliteConnection, SqlRow, SqlStatement } from '../platform/sqlite';

/**
 * Real SQLite 3.15, which is older than Android 8's, with the Android driver's parameter binding.
 * The data outlives `open`, so that a test can restart the app.
 */
export class TestSqlite implements Sqlite {
  /** Each `select` and `executeBatch` counts as one. */
  bridgeCallCount = 0;
  private readonly engine = new SQL.Database();
  private statementsUntilFailure = Infinity;

  constructor() {
    this.engine.run('PRAGMA foreign_keys = ON');
  }

  async open(): Promise<SqliteConnection> {
    return {
      select: async statement => {
        this.bridgeCallCount++;
        // Android binds SELECT parameters as strings, and null as ''.
        const parameters = statement.parameters?.map(value => String(value ?? ''));
        return this.execute({ ...statement, parameters });
      },
      executeBatch: async statements => {
        this.bridgeCallCount++;
        this.executeAtomically(statements);
      },
    };
  }

  /** Makes one write statement fail as on a full disk, after `statementCount` others succeed. */
  failWriteAfter(statementCount: number): void {
    this.statementsUntilFailure = statementCount;
  }

  /** Runs SQL directly, for test set-up and assertions. */
  execute({ sql, parameters = [] }: SqlStatement): SqlRow[] {
    const statement = this.engine.prepare(sql);
    try {
      statement.bind(parameters);
      const rows: SqlRow[] = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  /** Returns the rows of every table, by table name. */
  dump(): Record<string, SqlRow[]> {
    const tables = this.execute({ sql: "SELECT name FROM sqlite_master WHERE type = 'table'" });
    return Object.fromEntries(
      tables.map(({ name }) => [name, this.execute({ sql: `SELECT * FROM ${name} ORDER BY id` })]),
    );
  }

  private executeAtomically(statements: SqlStatement[]): void {
    this.engine.run('BEGIN');
    try {
      for (const statement of statements) {
        if (this.statementsUntilFailure-- === 0) throw new Error('database or disk is full');
        this.execute(statement);
      }
      this.engine.run('COMMIT');
    } catch (error) {
      this.engine.run('ROLLBACK');
      throw error;
    }
  }
}
