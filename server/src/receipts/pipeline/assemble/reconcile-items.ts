import type { ReceiptRow, RowKind } from '../classify/receipt-row.js';
import { getSum } from '../statistics.js';
import { applyDiscounts } from './apply-discounts.js';
import { getPaidTotal, type ReceiptItem } from './receipt-item.js';
import type { Purchases } from './remove-voids.js';
import { repairPrices } from './repair-prices.js';

export interface ReconciledItems {
  items: ReceiptItem[];
  /** The printed amount that the items should add up to. */
  subtotalCents: number | null;
}

/**
 * Chooses the reading of the discounts, and if need be a correction of one price, under which the
 * items add up to a printed amount. If there is none, returns the most usual reading.
 */
export function reconcileItems(
  purchases: Purchases,
  summary: readonly ReceiptRow[],
): ReconciledItems {
  const printedAmounts = getPrintedAmounts([
    ...purchases.body.filter(row => row.kind === 'tax'),
    ...summary,
  ]);
  const readings = getDiscountKinds(purchases.body).map(kinds => applyDiscounts(purchases, kinds));

  for (const items of readings) {
    const subtotalCents = getPaidTotal(items);
    if (printedAmounts.includes(subtotalCents)) return { items, subtotalCents };
  }

  const [usualReading = []] = readings;
  const [subtotalCents = null] = printedAmounts;
  const repairedItems = subtotalCents === null ? null : repairPrices(usualReading, subtotalCents);
  return { items: repairedItems ?? usualReading, subtotalCents };
}

/** Returns the sets of rows that may have to be subtracted from the prices, the most usual first. */
function getDiscountKinds(body: readonly ReceiptRow[]): RowKind[][] {
  // A till that prints the regular price below an item has already reduced the item's own price.
  const hasReducedPrices = body.some(
    (row, index) => row.kind === 'regular_price' && body[index + 1]?.kind === 'discount',
  );
  return hasReducedPrices ? [[], ['discount']] : [['discount'], [], ['discount', 'saving']];
}

/** Returns the amounts that may be the sum of the items, the most likely first. */
function getPrintedAmounts(rows: readonly ReceiptRow[]): number[] {
  // A subtotal and tax after the total are a breakdown of prices that include the tax.
  const totalIndex = rows.findIndex(row => row.kind === 'total');
  const rowsBeforeTotal = totalIndex < 0 ? rows : rows.slice(0, totalIndex);
  const addedTaxCents = getSum(getAmounts(rowsBeforeTotal, 'tax'));
  const totals = getAmounts(rows, 'total');
  return [
    ...getAmounts(rowsBeforeTotal, 'subtotal'),
    ...totals.map(cents => cents - addedTaxCents),
    ...totals,
  ].filter(cents => cents > 0);
}

function getAmounts(rows: readonly ReceiptRow[], kind: RowKind): number[] {
  return rows.flatMap(row => (row.kind === kind ? (row.cents ?? []) : []));
}
