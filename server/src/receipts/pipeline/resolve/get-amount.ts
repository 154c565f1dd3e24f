import type { Food } from '../../../../../shared/foods/index.js';
import { MAX_QUANTITY, MIN_QUANTITY } from '../../../../../shared/limits.js';
import {
  getUnitKind,
  IMPERIAL_PINT,
  roundBaseQuantity,
  toAmount,
  type Amount,
  type InputUnit,
} from '../../../../../shared/units.js';
import type { Measure } from '../classify/receipt-row.js';
import type { PrintedSize } from './extract-size.js';

export interface PurchasedAmount extends Amount {
  isPackCount: boolean;
}

/** A larger number before a food that is sold by the piece counts pieces, as in "12 EGGS". */
const MAX_LEADING_PACK_COUNT = 3;

/** Returns the total bought: the weighed amount, or the pack size times the number of packs. */
export function getAmount(
  printedSize: PrintedSize,
  measure: Measure | null,
  food: Food | null,
): PurchasedAmount {
  const { quantity, ...amount } = computeAmount(printedSize, measure, food);
  const isInRange = quantity >= MIN_QUANTITY && quantity <= MAX_QUANTITY;
  return isInRange
    ? { ...amount, quantity: roundBaseQuantity(quantity) }
    : { quantity: 1, unit: 'pcs', isPackCount: true };
}

function computeAmount(
  printedSize: PrintedSize,
  measure: Measure | null,
  food: Food | null,
): PurchasedAmount {
  if (measure && measure.unit !== 'pcs')
    return { ...toAmount(measure.quantity, measure.unit), isPackCount: false };

  const { leadingCount, pieceCount, size, isSizePerPiece } = printedSize;
  const packCount = measure?.quantity ?? leadingCount ?? 1;
  const isSoldByPiece = food?.unit === 'pcs';
  if (size && !(isSoldByPiece && pieceCount)) {
    const { quantity, unit } = toPackAmount(size, food);
    // A multipack of drinks states the size of one bottle; other packs state their total.
    const isMultipack = isSizePerPiece || getUnitKind(unit) === 'volume';
    return {
      quantity: packCount * quantity * (isMultipack ? (pieceCount ?? 1) : 1),
      unit,
      isPackCount: false,
    };
  }
  if (pieceCount) return { quantity: packCount * pieceCount, unit: 'pcs', isPackCount: false };
  // "3 @ 0.25" counts loose bananas, not bunches.
  const isLooseProduce = food?.category === 'produce' && food.packSize.unit === 'pcs';
  const countsPieces = isLooseProduce
    ? packCount > 1
    : isSoldByPiece && !measure && packCount > MAX_LEADING_PACK_COUNT;
  return { quantity: packCount, unit: 'pcs', isPackCount: !countsPieces };
}

function toPackAmount(
  { quantity, unit }: { quantity: number; unit: InputUnit },
  food: Food | null,
): Amount {
  const isLiquid = food !== null && getUnitKind(food.unit) === 'volume';
  if (unit === 'oz' && isLiquid) return toAmount(quantity, 'fl oz');
  // Only Britain and Ireland sell milk in pints.
  if (unit === 'pint' && (quantity > 1 || food?.name.endsWith('milk'))) {
    return { quantity: Math.round(quantity * IMPERIAL_PINT.quantity), unit: 'ml' };
  }
  // On American receipts "1G" of a liquid is a gallon.
  if (unit === 'g' && isLiquid && quantity <= 2) return toAmount(quantity, 'gallon');
  return toAmount(quantity, unit);
}
