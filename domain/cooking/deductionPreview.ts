import { BASE_UNITS, type Amount } from '../../shared/units';
import type { InventoryItem } from '../inventory/item';
import type { LineMatch } from '../matching/allocation';
import type { RecipeMatch } from '../matching/matchRecipe';
import { sumAllocations } from '../matching/remainingStock';
import type { StockEntry } from '../matching/stockIndex';

export interface DeductionRow {
  item: InventoryItem;
  /** Only `measured` rows have a default amount; for the others the user chooses one. */
  kind: 'measured' | 'unmeasured' | 'expired';
  defaultAmount: Amount | null;
  /** The scaled amount of the first line that the item serves. */
  recipeAmount: Amount | null;
}

/** Returns one row for each item that cooking `match` may have used, in recipe order. */
export function buildDeductionRows(match: RecipeMatch): DeductionRow[] {
  const allocatedQuantities = sumAllocations(match);
  const rowsByItemId = new Map<string, DeductionRow>();

  for (const line of match.lines) {
    for (const entry of getCandidateEntries(line)) {
      if (rowsByItemId.has(entry.item.id)) continue;
      const quantity = allocatedQuantities.get(entry.item.id);
      const unmeasuredKind = line.supply.expired.includes(entry) ? 'expired' : 'unmeasured';
      rowsByItemId.set(entry.item.id, {
        item: entry.item,
        kind: quantity ? 'measured' : unmeasuredKind,
        defaultAmount: quantity ? { quantity, unit: BASE_UNITS[entry.unitKind] } : null,
        recipeAmount: line.amount,
      });
    }
  }
  return [...rowsByItemId.values()];
}

function getCandidateEntries({ allocations, supply, status }: LineMatch): StockEntry[] {
  const allocatedEntries = allocations.map(({ entry }) => entry);
  if (status === 'staple') return allocatedEntries;
  // An unknown amount may span several purchases, so all of them are offered.
  const isUnmeasured = allocations.some(({ baseQuantity }) => baseQuantity === null);
  return [...(isUnmeasured ? supply.usable : allocatedEntries), ...supply.expired];
}
