import type { ReceiptRow } from '../classify/receipt-row.js';
import { getMean } from '../statistics.js';
import { applySummaryDiscounts } from './apply-discounts.js';
import { attachDetails } from './attach-details.js';
import { collectItems } from './collect-items.js';
import { correctCount } from './correct-count.js';
import { getPaidTotal, type ReceiptItem } from './receipt-item.js';
import { reconcileItems, type ReconciledItems } from './reconcile-items.js';
import { removeVoids } from './remove-voids.js';
import { isPricedRow, splitSections } from './split-sections.js';

const MIN_CONFIDENCE_FOR_INFERENCE = 0.9;

/** Puts classified rows together into purchases. `isProduct` tells a product's name from other text. */
export function assembleItems(
  rows: readonly ReceiptRow[],
  isProduct: (description: string) => boolean,
): ReconciledItems {
  const { body, summary } = splitSections(rows, isProduct);
  const collectedItems = collectItems(body);
  attachDetails(collectedItems, body);

  // Unpriced text above the first price is the shop's header. Loyalty cards scan at a price of 0.
  const firstPriceIndex = body.findIndex(isPricedRow);
  const bodyItems = collectedItems.filter(item =>
    item.cents === null
      ? item.rowIndex > firstPriceIndex
      : item.cents > 0 || isProduct(item.description),
  );
  const reconciled = reconcileItems(removeVoids({ items: bodyItems, body }), summary);
  const items = resolveUnpricedItems(reconciled, isProduct).map(correctCount);

  const discountedItems = applySummaryDiscounts(items, summary);
  const summaryDiscountCents = getPaidTotal(items) - getPaidTotal(discountedItems);
  return {
    items: discountedItems,
    subtotalCents:
      reconciled.subtotalCents === null
        ? null
        : Math.max(0, reconciled.subtotalCents - summaryDiscountCents),
  };
}

/**
 * An unpriced row is a purchase whose price was not read if it names a product and money is
 * unaccounted for or, with no subtotal, it has a code. Otherwise it continues the description above.
 */
function resolveUnpricedItems(
  { items, subtotalCents }: ReconciledItems,
  isProduct: (description: string) => boolean,
): ReceiptItem[] {
  const missingCents = subtotalCents === null ? 0 : subtotalCents - getPaidTotal(items);
  const unreadItems = items.filter(
    item =>
      item.cents === null &&
      (subtotalCents === null ? item.code !== null : missingCents > 0) &&
      isProduct(item.description),
  );

  const isOnePriceMissing = unreadItems.length === 1 && canBeOnePrice(missingCents, items);

  const resolvedItems: ReceiptItem[] = [];
  for (const item of items) {
    const previousItem = resolvedItems.at(-1);
    if (item.cents !== null) {
      resolvedItems.push({ ...item });
    } else if (unreadItems.includes(item)) {
      resolvedItems.push({ ...item, cents: isOnePriceMissing ? missingCents : null });
    } else if (previousItem?.rowIndex === item.rowIndex - 1) {
      previousItem.continuation = item.description;
    }
  }
  return resolvedItems;
}

/** Money can also be unaccounted for because rows are outside the photo, or other prices are misread. */
function canBeOnePrice(missingCents: number, items: readonly ReceiptItem[]): boolean {
  return (
    missingCents > 0 &&
    missingCents <= 2 * Math.max(...items.map(item => item.cents ?? 0)) &&
    getMean(items.map(item => item.confidence)) >= MIN_CONFIDENCE_FOR_INFERENCE
  );
}
