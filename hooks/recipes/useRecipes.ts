import { recipesTable } from '../../database/recipes';
import type { StoredRecipe } from '../../domain/recipes/recipe';
import { useTable } from '../useTable';

/** Every stored recipe, with no exclusions applied; undefined until the first read ends. */
export function useRecipes(): StoredRecipe[] | undefined {
  return useTable(recipesTable);
}
