import type { ReceiptRow, RowKind } from '../classify/receipt-row.js';
import { findNamedItem } from './find-named-item.js';
import { getPaidCents, type ReceiptItem } from './receipt-item.js';
import type { Purchases } from './remove-voids.js';

/** Returns the items with the body's rows of the given kinds subtracted from their prices. */
export function applyDiscounts(
  { items, body }: Purchases,
  kinds: readonly RowKind[],
): ReceiptItem[] {
  const discountedItems = items.map(item => ({ ...item }));
  body.forEach((row, rowIndex) => {
    if (!kinds.includes(row.kind) || row.cents === null) return;
    const earlierItems = discountedItems.filter(item => item.rowIndex < rowIndex);
    const namedItem = findNamedItem(row, earlierItems);

    // A multi-buy saving can exceed one item's price; the rest goes to the items above it.
    let remainingCents = row.cents;
    for (const item of [...(namedItem ? [namedItem] : []), ...earlierItems.reverse()]) {
      const cents = Math.min(remainingCents, getPaidCents(item));
      item.discountCents += cents;
      remainingCents -= cents;
    }
  });
  return discountedItems;
}

/**
 * Returns the items with the discounts printed between the subtotal and the total. One that names
 * no item is for the whole basket, and is left out.
 */
export function applySummaryDiscounts(
  items: readonly ReceiptItem[],
  summary: readonly ReceiptRow[],
): ReceiptItem[] {
  const discountedItems = items.map(item => ({ ...item }));
  const totalIndex = summary.findIndex(row => row.kind === 'total');
  for (const row of summary.slice(0, Math.max(totalIndex, 0))) {
    const item = row.kind === 'discount' ? findNamedItem(row, discountedItems) : undefined;
    if (item && row.cents !== null && row.cents <= getPaidCents(item))
      item.discountCents += row.cents;
  }
  return discountedItems;
}
