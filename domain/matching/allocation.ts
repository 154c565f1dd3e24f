import type { RecipeIngredient } from '../../shared/catalogue/types';
import { getUnitKind, roundBaseQuantity, toBaseQuantity, type Amount } from '../../shared/units';
import type { Remainders } from './remainders';
import type { StockEntry, Supply } from './stockIndex';

export interface Allocation {
  entry: StockEntry;
  /** In the entry's base unit; null when the recipe's amount cannot be expressed in it. */
  baseQuantity: number | null;
}

/** `checkAmount` is covered by stock of another unit kind. */
export type LineStatus = 'have' | 'staple' | 'checkAmount' | 'short' | 'missing';

export interface LineMatch {
  /** The line's index in `recipe.ingredients`. */
  index: number;
  ingredient: RecipeIngredient;
  /** Scaled to the servings; null when the line asks for presence only. */
  amount: Amount | null;
  status: LineStatus;
  /** The part of `amount` that no stock of its unit kind covers, in its base unit. */
  unallocatedBaseQuantity: number;
  allocations: Allocation[];
  supply: Supply;
}

/** Draws `line.amount` from stock of the same unit kind, earliest use-by first. */
export function allocateAmount(line: LineMatch, remainders: Remainders): void {
  if (line.amount === null) return;
  let neededQuantity = toBaseQuantity(line.amount.quantity, line.amount.unit);

  for (const entry of line.supply.usableByUnitKind[getUnitKind(line.amount.unit)]) {
    const availableQuantity = remainders.get(entry);
    if (availableQuantity === 0) continue;
    const baseQuantity = Math.min(availableQuantity, neededQuantity);
    line.allocations.push({ entry, baseQuantity });
    remainders.set(entry, roundBaseQuantity(availableQuantity - baseQuantity));
    neededQuantity = roundBaseQuantity(neededQuantity - baseQuantity);
    line.status = neededQuantity === 0 ? 'have' : 'short';
    if (neededQuantity === 0) break;
  }
  line.unallocatedBaseQuantity = neededQuantity;
}

/** Covers a line that has no quantity, or whose only remaining stock is of another unit kind. */
export function allocatePresence(line: LineMatch, remainders: Remainders): void {
  const entry =
    line.amount === null
      ? line.supply.usable[0]
      : line.supply.usable.find(candidate => remainders.get(candidate) !== 0);
  if (entry === undefined) return;
  line.allocations.push({ entry, baseQuantity: null });
  line.status = line.amount === null ? 'have' : 'checkAmount';
}

export function isCovered({ status }: LineMatch): boolean {
  return status !== 'short' && status !== 'missing';
}
