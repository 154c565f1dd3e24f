import { capitalize } from '../../shared/capitalize';
import { findFood } from '../../shared/foods';
import { parseItemList, type ItemListOptions } from '../../shared/itemList';
import { isHouseholdGood } from '../../shared/itemList/householdGoods';
import { MAX_NAME_LENGTH, MAX_QUANTITY, MAX_REVIEW_ITEMS, MIN_QUANTITY } from '../../shared/limits';
import { MIN_INCLUDED_CONFIDENCE, type ParsedLine } from '../../shared/parsedLine';
import { getUnitKind, isSpoonUnit, type Amount } from '../../shared/units';
import { sumNeeds, getBaseQuantity } from './amounts';
import type { FoodNeed } from './listEdits';
import type { ShoppingEntry } from './shoppingEntry';

type Purchase = Pick<ParsedLine, 'quantity' | 'unit' | 'isPackCount'>;

/** Parses typed text into lines, or into the message to show beside the field. */
export function parseTypedEntries(
  text: string,
  options: ItemListOptions,
): { lines: ParsedLine[] } | { error: string } {
  const lines = parseItemList(text, options);
  if (lines.length === 0) return { error: 'Type what to buy, like “milk” or “6 eggs”.' };
  if (lines.length > MAX_REVIEW_ITEMS) {
    return { error: `Add up to ${MAX_REVIEW_ITEMS} items at a time.` };
  }
  // Household goods belong on a shopping list, though not in the inventory.
  const invalidLine = lines.find(line => line.confidence < MIN_INCLUDED_CONFIDENCE);
  if (!invalidLine) return { lines };
  return {
    error: `Check “${invalidLine.name}”. Names go up to ${MAX_NAME_LENGTH} characters, and amounts from ${MIN_QUANTITY} to ${MAX_QUANTITY}.`,
  };
}

/** A typed food with no amount parses as one pack, and is listed with no amount. */
export function toTypedNeed({ name, quantity, unit, isPackCount }: ParsedLine): FoodNeed {
  const amount = isPackCount && quantity === 1 ? null : { quantity, unit };
  return { name, need: { amount, isPackCount, source: null } };
}

/**
 * Returns the number of typical packs that hold `amount`, which a recipe needs: nobody buys 20 g
 * of mince or a spoonful of honey. Null where `amount` is bought as it is.
 */
function countPacks(name: string, amount: Amount): number | null {
  const packSize = findFood(name)?.packSize;
  if (packSize && getUnitKind(packSize.unit) === getUnitKind(amount.unit)) {
    return Math.ceil(getBaseQuantity(amount) / getBaseQuantity(packSize));
  }
  return isSpoonUnit(amount.unit) ? 1 : null;
}

function listPurchases({ name, needs }: ShoppingEntry): Purchase[] {
  const { amounts, packCount: typedPackCount } = sumNeeds(needs);
  const hasTypedAmount = needs.some(need => need.amount && !need.isPackCount && !need.source);
  const purchases: Purchase[] = [];
  let packCount = typedPackCount;
  for (const amount of amounts) {
    const isExact = hasTypedAmount && !isSpoonUnit(amount.unit);
    const neededPackCount = isExact ? null : countPacks(name, amount);
    if (neededPackCount === null) purchases.push({ ...amount, isPackCount: false });
    else packCount = Math.max(packCount, neededPackCount);
  }
  if (packCount > 0 || purchases.length === 0) {
    purchases.push({ quantity: packCount || 1, unit: 'pcs', isPackCount: true });
  }
  return purchases;
}

/** Returns the review lines of a ticked entry. The review proposes the size of its packs. */
export function toReviewLines(entry: ShoppingEntry): (ParsedLine & { shoppingEntryId: string })[] {
  const name = capitalize(entry.name.slice(0, MAX_NAME_LENGTH));
  return listPurchases(entry).map(purchase => ({
    ...purchase,
    quantity: Math.min(Math.max(purchase.quantity, MIN_QUANTITY), MAX_QUANTITY),
    rawText: name,
    name,
    price: null,
    discount: 0,
    confidence: 1,
    isFood: !isHouseholdGood(name),
    location: null,
    useBy: null,
    shoppingEntryId: entry.id,
  }));
}
