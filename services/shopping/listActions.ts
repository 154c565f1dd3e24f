import { shoppingEntriesTable } from '../../database/shoppingEntries';
import { prepareRecipe } from '../../domain/matching/preparedRecipe';
import type { RecipeMatch } from '../../domain/matching/matchRecipe';
import type { PlanContext } from '../../domain/planning/planContext';
import type { StoredRecipe } from '../../domain/recipes/recipe';
import { addNeeds, toggleEntry } from '../../domain/shopping/listEdits';
import { toTypedNeed } from '../../domain/shopping/parsedLines';
import { listPlanNeeds, listRecipeNeeds } from '../../domain/shopping/recipeNeeds';
import type { ShoppingEntry } from '../../domain/shopping/shoppingEntry';
import type { ParsedLine } from '../../shared/parsedLine';
import type { AppServices } from '../appServices';
import { createId } from '../createId';
import { editRows } from '../plan/rowEdits';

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
  services: Services,
  { context, recipe, servings }: { context: PlanContext; recipe: StoredRecipe; servings: number },
) {
  const prepared = prepareRecipe(recipe);
  return editEntries(services, entries =>
    listRecipeNeeds(entries, context, { prepared, servings }, createId),
  );
}

export function toggleTick(services: Services, entryId: string) {
  return editEntries(services, entries => toggleEntry(entries, entryId));
}

export function removeEntries(services: Services, entryIds: readonly string[]) {
  return editEntries(services, entries => entries.filter(({ id }) => !entryIds.includes(id)));
}
