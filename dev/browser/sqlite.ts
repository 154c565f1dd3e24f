import { wrap } from 'comlink';
import type { Sqlite } from '../../platform/sqlite';
import type { OpenConnection } from './sqlite.worker';

let bridgeCallCount = 0;

/** Counts the calls that would cross to native code on a phone. */
export function getBridgeCallCount(): number {
  return bridgeCallCount;
}

/** SQLite in WebAssembly. It runs in a worker, as a phone runs it off the JavaScript thread. */
export const sqlite: Sqlite = {
  async open() {
    const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' });
    const connection = await wrap<OpenConnection>(worker)();
    return {
      select(statement) {
        bridgeCallCount += 1;
        return connection.select(statement);
      },
      executeBatch(statements) {
        bridgeCallCount += 1;
        return connection.executeBatch(statements);
      },
    };
  },
};
