import type { Unit } from '../../shared/enums';
import { deductFromItem } from '../cooking/deduction';
import type { MinorUnits } from '../money';
import type { InventoryItem } from './item';

export const REMOVAL_OUTCOMES = ['used_up', 'thrown_away'] as const;
export type RemovalOutcome = (typeof REMOVAL_OUTCOMES)[number];

/** What became of an item that left the inventory without a cook event. */
export interface Removal {
  id: string;
  outcome: RemovalOutcome;
  name: string;
  normalizedName: string;
  quantity: number;
  unit: Unit;
  /** The share of the price that was left. */
  value: MinorUnits;
  removedAt: string;
}

export function createRemoval(
  item: InventoryItem,
  id: string,
  outcome: RemovalOutcome,
  removedAt: string,
): Removal {
  const { name, normalizedName, quantity, unit } = item;
  const value = deductFromItem(item, item)?.deduction.value ?? 0;
  return { id, outcome, name, normalizedName, quantity, unit, value, removedAt };
}
