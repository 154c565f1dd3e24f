import type { PreparedRecipe } from './preparedRecipe';
import type { StockEntry, StockIndex } from './stockIndex';

/** Keeps the recipes with an ingredient that a usable item accepted by `isTarget` can cover. */
export function filterByItemUsage<Prepared extends PreparedRecipe>(
  recipes: readonly Prepared[],
  stock: StockIndex,
  isTarget: (entry: StockEntry) => boolean,
): Prepared[] {
  const coveredNames = new Set<string>();
  for (const [name, supply] of stock) {
    if (supply.usable.some(isTarget)) coveredNames.add(name);
  }
  return recipes.filter(({ demands }) =>
    demands.some(demand => coveredNames.has(demand.normalizedName)),
  );
}
