import { openDatabase } from '../../database';
import { recipesTable } from '../../database/recipes';
import { replaceUserData } from '../../database/userData';
import type { UserData } from '../../domain/backup/backup';
import type { StoredRecipe } from '../../domain/recipes/recipe';
import { sqlite } from '../browser/sqlite';

export interface Kitchen {
  userData: UserData;
  /** Replaces the installed catalogue. */
  recipes: StoredRecipe[];
}

/** Writes through a connection of its own, so a running app must restart to see the data. */
export async function seedKitchen({ userData, recipes }: Kitchen): Promise<void> {
  const database = await openDatabase(sqlite);
  await database.transact(transaction => {
    recipesTable.clear(transaction);
    recipesTable.insert(transaction, recipes);
    replaceUserData(transaction, userData);
  });
}
