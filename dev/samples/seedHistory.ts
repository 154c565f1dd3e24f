import { openDatabase } from '../../database';
import { cookEventsTable } from '../../database/cookEvents';
import { removalsTable } from '../../database/removals';
import type { CookEvent } from '../../domain/cooking/cookEvent';
import type { Removal } from '../../domain/inventory/removal';
import { sqlite } from '../browser/sqlite';

export interface History {
  cookEvents: CookEvent[];
  removals: Removal[];
}

/** Writes through a connection of its own, so a running app must restart to see the history. */
export async function seedHistory({ cookEvents, removals }: History): Promise<void> {
  const database = await openDatabase(sqlite);
  await database.transact(transaction => {
    cookEventsTable.insert(transaction, cookEvents);
    removalsTable.insert(transaction, removals);
  });
}
