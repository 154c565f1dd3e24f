import { parseItemList, type ItemListOptions } from '../../shared/itemList';
import { MAX_NAME_LENGTH, MAX_QUANTITY, MAX_REVIEW_ITEMS, MIN_QUANTITY } from '../../shared/limits';
import { isIncludedByDefault, type ParsedLine } from '../../shared/parsedLine';
import { sumNeeds } from './amounts';
import type { FoodNeed } from './listEdits';
import type { ShoppingEntry } from './shoppingEntry';

/** Parses typed text into lines, or into the message to show beside the field. */
export function parseTypedEntries(
  text: string,
  options: ItemListOptions,
): { lines: ParsedLine[] } | { error: string } {
  const lines = parseItemList(text, options);
  if (lines.length === 0) return { error: 'Type what to buy, like “milk” or “6 eggs”.' };
  if (lines.length > MAX_REVIEW_ITEMS)
    return { error: `Add up to ${MAX_REVIEW_ITEMS} things at a time.` };
  const invalidLine = lines.find(line => !isIncludedByDefault(line));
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

/** Returns the review lines of a ticked entry: one for each of its amounts. */
export function toReviewLines(entry: ShoppingEntry): (ParsedLine & { shoppingEntryId: string })[] {
  const { amounts, packCount } = sumNeeds(entry.needs);
  // Nobody buys a spoonful: it stands for a pack, whose size the review proposes.
  const purchases = amounts
    .filter(({ unit }) => unit !== 'tsp' && unit !== 'tbsp')
    .map(amount => ({ ...amount, isPackCount: false }));
  if (packCount > 0 || purchases.length === 0) {
    purchases.push({ quantity: packCount || 1, unit: 'pcs', isPackCount: true });
  }
  const name = entry.name.charAt(0).toUpperCase() + entry.name.slice(1, MAX_NAME_LENGTH);
  return purchases.map(purchase => ({
    ...purchase,
    quantity: Math.min(Math.max(purchase.quantity, MIN_QUANTITY), MAX_QUANTITY),
    rawText: name,
    name,
    price: null,
    discount: 0,
    confidence: 1,
    isFood: true,
    location: null,
    useBy: null,
    shoppingEntryId: entry.id,
  }));
}
