import { Mutex } from 'async-mutex';
import type { SqliteConnection, SqlRow, SqlStatement } from '../platform/sqlite';

export interface Reader {
  select(statement: SqlStatement): Promise<SqlRow[]>;
}

export interface Transaction extends Reader {
  /** Queues `statements`, which change `tableName`. Reads do not see them until the commit. */
  write(tableName: string, statements: SqlStatement[]): void;
}

type ChangeListener = (tableNames: ReadonlySet<string>) => Promise<void> | void;

export class Database implements Reader {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();

  constructor(private readonly connection: SqliteConnection) {}

  select(statement: SqlStatement): Promise<SqlRow[]> {
    return this.mutex.runExclusive(() => this.connection.select(statement));
  }

  /**
   * Runs `action` with exclusive access, then commits its writes as one atomic batch. Resolves
   * after the change listeners have. `action` must read through its `transaction`: a read through
   * the database would wait for the lock that `action` holds.
   */
  async transact<Result>(
    action: (transaction: Transaction) => Promise<Result> | Result,
  ): Promise<Result> {
    const writes: { tableName: string; statements: SqlStatement[] }[] = [];
    const result = await this.mutex.runExclusive(async () => {
      const actionResult = await action({
        select: statement => this.connection.select(statement),
        write: (tableName, statements) => {
          if (statements.length > 0) writes.push({ tableName, statements });
        },
      });
      if (writes.length > 0)
        await this.connection.executeBatch(writes.flatMap(write => write.statements));
      return actionResult;
    });

    if (writes.length > 0) {
      const tableNames = new Set(writes.map(write => write.tableName));
      // The writes are committed, so a listener's failure must not be reported as the action's.
      await Promise.allSettled([...this.listeners].map(async listener => listener(tableNames)));
    }
    return result;
  }

  /** Calls `listener` after each commit. Returns the unsubscribe function. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
