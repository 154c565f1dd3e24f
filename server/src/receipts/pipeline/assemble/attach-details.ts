import type { ReceiptRow } from '../classify/receipt-row.js';
import type { ReceiptItem } from './receipt-item.js';

/** Tills round a weight times a rate in different ways. */
const MAX_ROUNDING_CENTS = 1;
const MAX_ROW_DISTANCE = 3;

interface Detail {
  row: ReceiptRow;
  previousItem: ReceiptItem | undefined;
  nextItem: ReceiptItem | undefined;
}

/**
 * Gives each weight, multiplier or lone price to the item above or below it, updating `items`.
 * Shops print them on either side, so the arithmetic decides, and failing that the receipt's habit.
 */
export function attachDetails(items: readonly ReceiptItem[], body: readonly ReceiptRow[]): void {
  const details = body.flatMap((row, rowIndex): Detail[] => {
    if (row.kind !== 'detail') return [];
    const nearbyItems = items.filter(
      item => Math.abs(item.rowIndex - rowIndex) <= MAX_ROW_DISTANCE,
    );
    const previousItem = nearbyItems.filter(item => item.rowIndex < rowIndex).at(-1);
    return [{ row, previousItem, nextItem: nearbyItems.find(item => item.rowIndex > rowIndex) }];
  });
  const isPrintedFirst =
    details.filter(({ row, nextItem }) => hasSamePrice(row, nextItem)).length >
    details.filter(({ row, previousItem }) => hasSamePrice(row, previousItem)).length;

  for (const { row, previousItem, nextItem } of details) {
    const candidates = (
      isPrintedFirst ? [nextItem, previousItem] : [previousItem, nextItem]
    ).filter(item => item && !(item.measure && row.measure));
    const item = chooseItem(row, candidates);
    if (!item) continue;
    item.measure ??= row.measure;
    item.cents ??= row.cents;
  }
  for (const item of items) item.cents ??= item.measure?.expectedCents ?? null;
}

function chooseItem(
  row: ReceiptRow,
  candidates: (ReceiptItem | undefined)[],
): ReceiptItem | undefined {
  const matchingItem = candidates.find(item => hasSamePrice(row, item));
  if (row.cents === null) return matchingItem ?? candidates[0];
  const unpricedItem = candidates.find(item => item?.cents === null);
  return unpricedItem === candidates[0] ? unpricedItem : (matchingItem ?? unpricedItem);
}

function hasSamePrice(row: ReceiptRow, item: ReceiptItem | undefined): boolean {
  const rowCents = row.cents ?? row.measure?.expectedCents;
  if (!row.measure || typeof rowCents !== 'number' || typeof item?.cents !== 'number') return false;
  return Math.abs(rowCents - item.cents) <= MAX_ROUNDING_CENTS;
}
