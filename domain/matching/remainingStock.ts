import { fromBaseQuantity, roundBaseQuantity, toBaseQuantity } from '../../shared/units';
import type { InventoryItem } from '../inventory/item';
import type { RecipeMatch } from './matchRecipe';

/** Returns the base quantity that `match` draws from each item, by item id. Unknown amounts add 0. */
export function sumAllocations(match: RecipeMatch): Map<string, number> {
  const baseQuantities = new Map<string, number>();
  for (const { entry, baseQuantity } of match.lines.flatMap(line => line.allocations)) {
    const total = (baseQuantities.get(entry.item.id) ?? 0) + (baseQuantity ?? 0);
    baseQuantities.set(entry.item.id, roundBaseQuantity(total));
  }
  return baseQuantities;
}

/** Returns the stock that cooking `match` would leave, for matching a later meal against. */
export function subtractAllocations(
  items: readonly InventoryItem[],
  match: RecipeMatch,
): InventoryItem[] {
  const allocatedQuantities = sumAllocations(match);
  return items.flatMap(item => {
    const allocatedQuantity = allocatedQuantities.get(item.id);
    if (!allocatedQuantity) return [item];
    const remainder = roundBaseQuantity(
      toBaseQuantity(item.quantity, item.unit) - allocatedQuantity,
    );
    return remainder > 0 ? [{ ...item, quantity: fromBaseQuantity(remainder, item.unit) }] : [];
  });
}
