import type { UserData } from '../domain/backup/backup';
import { renormalizeIngredients, renormalizeName, USER_SOURCE_ID } from '../domain/recipes/recipe';
import { cookEventsTable, cookSessionsTable } from './cookEvents';
import type { Reader, Transaction } from './database';
import { favouritesTable } from './favourites';
import { inventoryItemsTable } from './inventoryItems';
import { lineCorrectionsTable } from './lineCorrections';
import { plannedMealsTable } from './plannedMeals';
import { recipesTable } from './recipes';
import { remindersSetting } from './reminders';
import { removalsTable } from './removals';
import { scheduleSetting } from './schedule';
import { displaySetting, preferencesSetting } from './settings';
import { shoppingEntriesTable } from './shoppingEntries';
import type { Table } from './table';

/** Leaves out the catalogue, and work in progress: the cook session, uploads and their reviews. */
export async function readUserData(reader: Reader): Promise<UserData> {
  return {
    preferences: await preferencesSetting.get(reader),
    display: await displaySetting.get(reader),
    schedule: await scheduleSetting.get(reader),
    reminders: await remindersSetting.get(reader),
    items: await inventoryItemsTable.getAll(reader),
    removals: await removalsTable.getAll(reader),
    ownRecipes: await recipesTable.getAllBy(reader, 'sourceId', USER_SOURCE_ID),
    favourites: await favouritesTable.getAll(reader),
    cookEvents: await cookEventsTable.getAllBy(reader, 'status', 'finished'),
    plannedMeals: await plannedMealsTable.getAll(reader),
    shoppingEntries: await shoppingEntriesTable.getAll(reader),
    lineCorrections: await lineCorrectionsTable.getAll(reader),
  };
}

/** Names are normalized again, because another version's lexicon may have written `data`. */
export function replaceUserData(transaction: Transaction, data: UserData): void {
  function replaceRows<Entity extends { id: string }>(table: Table<Entity>, rows: Entity[]) {
    table.clear(transaction);
    table.insert(transaction, rows);
  }

  preferencesSetting.set(transaction, data.preferences);
  displaySetting.set(transaction, data.display);
  scheduleSetting.set(transaction, data.schedule);
  remindersSetting.set(transaction, data.reminders);
  replaceRows(inventoryItemsTable, data.items.map(renormalizeName));
  replaceRows(removalsTable, data.removals.map(renormalizeName));
  recipesTable.deleteAllBy(transaction, 'sourceId', USER_SOURCE_ID);
  recipesTable.replace(transaction, data.ownRecipes.map(renormalizeIngredients));
  replaceRows(favouritesTable, data.favourites);
  cookSessionsTable.clear(transaction);
  replaceRows(cookEventsTable, data.cookEvents);
  replaceRows(plannedMealsTable, data.plannedMeals);
  replaceRows(shoppingEntriesTable, data.shoppingEntries);
  replaceRows(lineCorrectionsTable, data.lineCorrections);
}
