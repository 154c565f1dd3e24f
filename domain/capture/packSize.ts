import { findFood } from '../../shared/foods';
import { fromBaseQuantity, toBaseQuantity, type Amount } from '../../shared/units';
import { isQuantityInRange } from '../inventory/fieldSchemas';

export function multiplyAmount({ quantity, unit }: Amount, factor: number): Amount {
  return { quantity: fromBaseQuantity(toBaseQuantity(quantity * factor, unit), unit), unit };
}

/** Returns `packCount` typical packs of the food, or that many pieces if it has no typical pack. */
export function estimatePackAmount(name: string, packCount: number): Amount {
  const food = findFood(name);
  const amount = food && multiplyAmount(food.packSize, packCount);
  return amount && isQuantityInRange(amount.quantity)
    ? amount
    : { quantity: packCount, unit: 'pcs' };
}
