import { getExpectedCents, type ReceiptRow } from '../classify/receipt-row.js';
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
    const previousItem = nearbyItems.findLast(item => item.rowIndex < rowIndex);
    const nextItem = nearbyItems.find(item => item.rowIndex > rowIndex);
    const repairedRow = listReadings(row).find(
      reading => hasSamePrice(reading, previousItem) || hasSamePrice(reading, nextItem),
    );
    return [{ row: repairedRow ?? row, previousItem, nextItem }];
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
  for (const item of items) item.cents ??= getExpectedCents(item.measure);
}

/** The "@" of "3 @ 4.29" is often lost or read as a digit, which gives "34.29" or "30 4.29". */
function listReadings(row: ReceiptRow): ReceiptRow[] {
  const { measure, cents } = row;
  if (measure)
    return [row, { ...row, measure: { ...measure, quantity: Math.floor(measure.quantity / 10) } }];
  const digits = String(cents ?? '');
  return [1, 2].map(rateIndex => ({
    ...row,
    cents: null,
    measure: {
      quantity: Number(digits.charAt(0)),
      unit: 'pcs',
      rateCents: Number(digits.slice(rateIndex)),
    },
  }));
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
  const rowCents = row.cents ?? getExpectedCents(row.measure);
  if (!row.measure || !rowCents || !item?.cents) return false;
  return Math.abs(rowCents - item.cents) <= MAX_ROUNDING_CENTS;
}
