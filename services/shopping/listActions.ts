import { inventoryItemsTable } from '../../database/inventoryItems';
import { preferencesSetting } from '../../database/settings';
import { shoppingEntriesTable } from '../../database/shoppingEntries';
import type { RecipeMatch } from '../../domain/matching/matchRecipe';
import type { StoredRecipe } from '../../domain/recipes/recipe';
import { addNeeds, toggleEntry } from '../../domain/shopping/listEdits';
import { toReviewLines, toTypedNeed } from '../../domain/shopping/parsedLines';
import { listPlanNeeds, listRecipeNeeds } from '../../domain/shopping/recipeNeeds';
import type { ShoppingEntry } from '../../domain/shopping/shoppingEntry';
import { toCalendarDate } from '../../shared/dates';
import type { ParsedLine } from '../../shared/parsedLine';
import type { AppServices } from '../appServices';
import { createShoppingReview } from '../capture/createReview';
import { createId } from '../createId';
import { editRows } from '../rowEdits';

type Services = Pick<AppServices, 'database'>;
type Entries = readonly ShoppingEntry[];

function editEntries({ database }: Services, edit: (entries: Entries) => Entries) {
  return database.transact(transaction => editRows(transaction, shoppingEntriesTable, edit));
}

export function addTypedEntries(services: Services, lines: readonly ParsedLine[]) {
  return editEntries(services, entries => addNeeds(entries, lines.map(toTypedNeed), createId));
}

export function addPlanEntries(services: Services, matches: readonly RecipeMatch[]) {
  return editEntries(services, entries => listPlanNeeds(entries, matches, createId));
}

export function addRecipeEntries(
  { database, device }: Pick<AppServices, 'database' | 'device'>,
  input: { recipe: StoredRecipe; servings: number; storedRecipes: readonly StoredRecipe[] },
) {
  return database.transact(async transaction => {
    const listing = {
      ...input,
      items: await inventoryItemsTable.getAll(transaction),
      restrictions: await preferencesSetting.get(transaction),
      today: toCalendarDate(device.clock.now()),
    };
    return editRows(transaction, shoppingEntriesTable, entries =>
      listRecipeNeeds(entries, listing, createId),
    );
  });
}

/** Starts a review of `entries`, which stay on the list until it adds them. Returns the capture id. */
export function reviewEntries(
  services: Pick<AppServices, 'database' | 'device'>,
  entries: Entries,
) {
  return createShoppingReview(services, entries.flatMap(toReviewLines));
}

export function toggleTick(services: Services, entryId: string) {
  return editEntries(services, entries => toggleEntry(entries, entryId));
}

export function removeEntries(services: Services, entryIds: readonly string[]) {
  return editEntries(services, entries => entries.filter(({ id }) => !entryIds.includes(id)));
}
