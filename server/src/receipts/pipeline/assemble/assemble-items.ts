import type { ReceiptRow } from '../classify/receipt-row.js';
import { applySummaryDiscounts } from './apply-discounts.js';
import { attachDetails } from './attach-details.js';
import { collectItems } from './collect-items.js';
import { getPaidTotal, type ReceiptItem } from './receipt-item.js';
import { reconcileItems, type ReconciledItems } from './reconcile-items.js';
import { removeVoids } from './remove-voids.js';
import { isPricedRow, splitSections } from './split-sections.js';

/** Puts classified rows together into purchases. `isProduct` tells a product's name from other text. */
export function assembleItems(
  rows: readonly ReceiptRow[],
  isProduct: (description: string) => boolean,
): ReconciledItems {
  const { body, summary } = splitSections(rows);
  const collectedItems = collectItems(body);
  attachDetails(collectedItems, body);

  // Unpriced text above the first price is the shop's header.
  const firstPriceIndex = body.findIndex(isPricedRow);
  const bodyItems = collectedItems.filter(
    item => item.cents !== null || item.rowIndex > firstPriceIndex,
  );
  const reconciled = reconcileItems(removeVoids({ items: bodyItems, body }), summary);
  const items = resolveUnpricedItems(reconciled, isProduct);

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
 * unaccounted for. Otherwise it continues the description above it.
 */
function resolveUnpricedItems(
  { items, subtotalCents }: ReconciledItems,
  isProduct: (description: string) => boolean,
): ReceiptItem[] {
  const missingCents = subtotalCents === null ? 0 : subtotalCents - getPaidTotal(items);
  const unreadItems = items.filter(
    item => missingCents > 0 && item.cents === null && isProduct(item.description),
  );

  const resolvedItems: ReceiptItem[] = [];
  for (const item of items) {
    const previousItem = resolvedItems.at(-1);
    if (item.cents !== null) {
      resolvedItems.push({ ...item });
    } else if (unreadItems.includes(item)) {
      resolvedItems.push({ ...item, cents: unreadItems.length === 1 ? missingCents : null });
    } else if (previousItem?.rowIndex === item.rowIndex - 1) {
      previousItem.continuation = item.description;
    }
  }
  return resolvedItems;
}
