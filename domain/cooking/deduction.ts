import type { Unit } from '../../shared/enums';
import { MIN_QUANTITY } from '../../shared/limits';
import {
  BASE_UNITS,
  fromBaseQuantity,
  getUnitKind,
  roundBaseQuantity,
  toBaseQuantity,
  type Amount,
} from '../../shared/units';
import type { InventoryItem } from '../inventory/item';
import type { MinorUnits } from '../money';
import type { Deduction } from './cookEvent';

export interface StockChange {
  previousItem: InventoryItem;
  /** Null when nothing remains. */
  nextItem: InventoryItem | null;
  deduction: Deduction;
}

/** Removes at most all of `item`. Returns null when `amount` is not positive or of another unit kind. */
export function deductFromItem(item: InventoryItem, amount: Amount): StockChange | null {
  if (getUnitKind(amount.unit) !== getUnitKind(item.unit)) return null;
  const requestedQuantity = toBaseQuantity(amount.quantity, amount.unit);
  if (!(requestedQuantity > 0)) return null;

  const availableQuantity = toBaseQuantity(item.quantity, item.unit);
  const remainder = roundBaseQuantity(availableQuantity - requestedQuantity);
  const isUsedUp = remainder < MIN_QUANTITY;
  const removedQuantity = isUsedUp ? availableQuantity : requestedQuantity;
  const value = calculateValue(item, removedQuantity);

  // A remainder such as 0.005 kg is below the smallest valid quantity, so it becomes 5 g.
  const remainderUnit =
    fromBaseQuantity(remainder, item.unit) < MIN_QUANTITY
      ? BASE_UNITS[getUnitKind(item.unit)]
      : item.unit;

  return {
    previousItem: item,
    nextItem: isUsedUp
      ? null
      : { ...setQuantity(item, remainder, remainderUnit), countedValue: item.countedValue + value },
    deduction: {
      itemId: item.id,
      itemName: item.name,
      amount: fromBaseQuantity(removedQuantity, item.unit),
      unit: item.unit,
      value,
    },
  };
}

/** Deducts `amountsByItemId` from `items`. Ids that are no longer in stock are skipped. */
export function deductFromStock(
  items: readonly InventoryItem[],
  amountsByItemId: ReadonlyMap<string, Amount>,
): StockChange[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  return [...amountsByItemId].flatMap(([itemId, amount]) => {
    const item = itemsById.get(itemId);
    return (item && deductFromItem(item, amount)) ?? [];
  });
}

/** Puts a deduction back. Edits that `currentItem` has had since the deduction are kept. */
export function revertChange(
  { previousItem, nextItem, deduction }: StockChange,
  currentItem: InventoryItem | undefined,
): InventoryItem {
  const removedQuantity = toBaseQuantity(deduction.amount, deduction.unit);
  if (currentItem === undefined) {
    return nextItem ? setQuantity(previousItem, removedQuantity, deduction.unit) : previousItem;
  }

  const countedValue = Math.max(0, currentItem.countedValue - deduction.value);
  if (getUnitKind(currentItem.unit) !== getUnitKind(deduction.unit)) {
    return { ...currentItem, countedValue };
  }
  const baseQuantity = toBaseQuantity(currentItem.quantity, currentItem.unit) + removedQuantity;
  return {
    ...setQuantity(currentItem, roundBaseQuantity(baseQuantity), deduction.unit),
    countedValue,
  };
}

export function sumSavings(changes: readonly StockChange[]): MinorUnits {
  return changes.reduce((total, { deduction }) => total + deduction.value, 0);
}

function calculateValue(item: InventoryItem, removedBaseQuantity: number): MinorUnits {
  if (item.pricePaid === null) return 0;
  const share = removedBaseQuantity / toBaseQuantity(item.initialQuantity, item.unit);
  const uncountedValue = Math.max(0, item.pricePaid - item.countedValue);
  return Math.min(Math.round(item.pricePaid * share), uncountedValue);
}

function setQuantity(item: InventoryItem, baseQuantity: number, unit: Unit): InventoryItem {
  const initialBaseQuantity = toBaseQuantity(item.initialQuantity, item.unit);
  return {
    ...item,
    unit,
    quantity: fromBaseQuantity(baseQuantity, unit),
    initialQuantity: fromBaseQuantity(Math.max(initialBaseQuantity, baseQuantity), unit),
  };
}
