import { getExpectedCents, isSameAmount, type ReceiptRow } from '../classify/receipt-row.js';
import type { ReceiptItem } from './receipt-item.js';

const MAX_ROW_DISTANCE = 3;
const USUAL_COUNTS = [2, 3, 4, 5, 6];

interface Detail {
  row: ReceiptRow;
  previousItem: ReceiptItem | undefined;
  nextItem: ReceiptItem | undefined;
}

/**
 * Gives each weight, multiplier or lone price to the item above or below it, updating `items`.
 * Shops print them on either side, so the arithmetic decides, and failing that the majority of rows.
 */
export function attachDetails(items: readonly ReceiptItem[], body: readonly ReceiptRow[]): void {
  const details = body.flatMap((row, rowIndex) =>
    row.kind === 'detail' ? createDetail(row, rowIndex, items) : [],
  );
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

function createDetail(row: ReceiptRow, rowIndex: number, items: readonly ReceiptItem[]): Detail {
  const nearbyItems = items.filter(item => Math.abs(item.rowIndex - rowIndex) <= MAX_ROW_DISTANCE);
  const lastItem = nearbyItems.findLast(item => item.rowIndex < rowIndex);
  const nextItem = nearbyItems.find(item => item.rowIndex > rowIndex);
  // The second row of a wrapped description can stand between an item and its detail.
  const lastPricedItem = nearbyItems.findLast(
    item => item.rowIndex < rowIndex && item.cents !== null,
  );
  const previousItem = row.cents === null ? lastPricedItem : lastItem;

  const reading = listReadings(row).find(
    candidate => hasSamePrice(candidate, previousItem) || hasSamePrice(candidate, nextItem),
  );
  return reading && hasSamePrice(reading, previousItem)
    ? { row: reading, previousItem, nextItem }
    : { row: reading ?? row, previousItem: lastItem, nextItem };
}

/** Returns what `row` may say. The "@" of "3 @ 4.29" is often lost or read as a digit. */
function listReadings(row: ReceiptRow): ReceiptRow[] {
  const { measure, cents } = row;
  if (!measure) {
    // "34.29" or "384.29".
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
  // "4.29 each" gives no count, and "30 4.29" one digit too many.
  const otherCounts = measure.quantity === 1 ? USUAL_COUNTS : [Math.floor(measure.quantity / 10)];
  const quantities = [measure.quantity, ...(measure.unit === 'pcs' ? otherCounts : [])];
  return quantities.map(quantity => ({ ...row, measure: { ...measure, quantity } }));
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
  return isSameAmount(rowCents, item.cents);
}
