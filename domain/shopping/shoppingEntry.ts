import type { Amount } from '../../shared/units';

/** `ticked` is bought; `stocked` is bought and already in the inventory, from a receipt. */
export const SHOPPING_STATUSES = ['needed', 'ticked', 'stocked'] as const;
export type ShoppingStatus = (typeof SHOPPING_STATUSES)[number];

/** The recipe that a need comes from. */
export interface NeedSource {
  recipeId: string;
  recipeTitle: string;
  servings: number;
  /** True when the need was added with the whole plan rather than from Recipe Detail. */
  isPlanned: boolean;
}

/** One reason to buy a food. */
export interface Need {
  /** Null when no amount is stated. */
  amount: Amount | null;
  /** True when `amount` counts packs of an unstated size. */
  isPackCount: boolean;
  /** Null for a typed need. */
  source: NeedSource | null;
}

/** One food on the shopping list. Its amount is the sum of its needs. */
export interface ShoppingEntry {
  id: string;
  name: string;
  needs: Need[];
  status: ShoppingStatus;
}
