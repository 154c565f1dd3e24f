import { findFood } from '../../shared/foods';
import {
  BASE_UNITS,
  fromBaseQuantity,
  getUnitKind,
  isSpoonUnit,
  toBaseQuantity,
  type Amount,
} from '../../shared/units';
import type { InventoryItem } from '../inventory/item';
import type { LineMatch } from '../matching/allocation';
import type { RecipeMatch } from '../matching/matchRecipe';
import { sumAllocations } from '../matching/remainingStock';
import type { StockEntry } from '../matching/stockIndex';

export interface ProposedDeduction {
  item: InventoryItem;
  /** Only `measured` rows have a default amount; for the others the user chooses one. */
  kind: 'measured' | 'unmeasured' | 'expired';
  defaultAmount: Amount | null;
  /** The scaled amount of the first line that the item serves. */
  recipeAmount: Amount | null;
  /** `recipeAmount` in an `unmeasured` item's unit kind, offered as a shortcut and never applied. */
  estimatedAmount: Amount | null;
}

/** Returns one row for each item that cooking `match` may have used, in recipe order. */
export function proposeDeductions(match: RecipeMatch): ProposedDeduction[] {
  const allocatedQuantities = sumAllocations(match);
  const rowsByItemId = new Map<string, ProposedDeduction>();

  for (const line of match.lines) {
    for (const entry of getCandidateEntries(line)) {
      if (rowsByItemId.has(entry.item.id)) continue;
      const quantity = allocatedQuantities.get(entry.item.id);
      const unmeasuredKind = line.supply.expired.includes(entry) ? 'expired' : 'unmeasured';
      const kind = quantity ? 'measured' : unmeasuredKind;
      rowsByItemId.set(entry.item.id, {
        item: entry.item,
        kind,
        defaultAmount: quantity ? toDefaultAmount(quantity, entry) : null,
        recipeAmount: line.amount,
        estimatedAmount: kind === 'unmeasured' ? estimateUsedAmount(line.amount, entry) : null,
      });
    }
  }
  return [...rowsByItemId.values()];
}

/** Stock that is kept in spoons is deducted in spoons, and all other stock in its base unit. */
function toDefaultAmount(baseQuantity: number, { item, unitKind }: StockEntry): Amount {
  const unit = isSpoonUnit(item.unit) ? item.unit : BASE_UNITS[unitKind];
  return { quantity: fromBaseQuantity(baseQuantity, unit), unit };
}

/** Converts between pieces and grams by the food's typical piece, up to the amount in stock. */
function estimateUsedAmount(recipeAmount: Amount | null, entry: StockEntry): Amount | null {
  const pieceGrams = findFood(entry.item.name)?.pieceGrams;
  if (!recipeAmount || !pieceGrams) return null;
  const recipeKind = getUnitKind(recipeAmount.unit);
  if (recipeKind === entry.unitKind || [recipeKind, entry.unitKind].includes('volume')) return null;

  const recipeQuantity = toBaseQuantity(recipeAmount.quantity, recipeAmount.unit);
  const quantity =
    recipeKind === 'count' ? recipeQuantity * pieceGrams : roundPieces(recipeQuantity / pieceGrams);
  return { quantity: Math.min(quantity, entry.baseQuantity), unit: BASE_UNITS[entry.unitKind] };
}

/** Rounds to whole pieces, and less than one piece up to a tenth. */
function roundPieces(pieceCount: number): number {
  return pieceCount < 1 ? Math.ceil(pieceCount * 10) / 10 : Math.round(pieceCount);
}

function getCandidateEntries({ allocations, supply, status }: LineMatch): StockEntry[] {
  const allocatedEntries = allocations.map(({ entry }) => entry);
  if (status === 'staple') return allocatedEntries;
  // An unknown amount may span several purchases, so all of them are offered.
  const isUnmeasured = allocations.some(({ baseQuantity }) => baseQuantity === null);
  return [...(isUnmeasured ? supply.usable : allocatedEntries), ...supply.expired];
}
