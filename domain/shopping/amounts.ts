import {
  fromBaseQuantity,
  getUnitKind,
  roundBaseQuantity,
  toBaseQuantity,
  type Amount,
} from '../../shared/units';
import type { Need } from './shoppingEntry';

export interface EntryTotal {
  /** One for each unit kind, since mass, volume and count do not convert. */
  amounts: Amount[];
  packCount: number;
}

export function getBaseQuantity({ quantity, unit }: Amount): number {
  return toBaseQuantity(quantity, unit);
}

/** Sums each unit kind in the unit of its largest need. Pieces round up: no shop sells half an egg. */
export function sumNeeds(needs: readonly Need[]): EntryTotal {
  const getAmounts = (isPackCount: boolean) =>
    needs.flatMap(need => (need.amount && need.isPackCount === isPackCount ? [need.amount] : []));
  const measuredAmounts = getAmounts(false).sort(
    (left, right) => getBaseQuantity(right) - getBaseQuantity(left),
  );

  const amounts = (['mass', 'volume', 'count'] as const).flatMap(kind => {
    const parts = measuredAmounts.filter(({ unit }) => getUnitKind(unit) === kind);
    const unit = parts[0]?.unit;
    if (unit === undefined) return [];
    const quantity = fromBaseQuantity(sumBaseQuantities(parts), unit);
    return [{ quantity: kind === 'count' ? Math.ceil(quantity) : quantity, unit }];
  });
  return { amounts, packCount: sumBaseQuantities(getAmounts(true)) };
}

function sumBaseQuantities(amounts: readonly Amount[]): number {
  return roundBaseQuantity(amounts.reduce((total, amount) => total + getBaseQuantity(amount), 0));
}
