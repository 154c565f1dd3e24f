import type { ReceiptRow, RowKind } from '../classify/receipt-row.js';

/** A product can cost as much as two or three others by chance. */
const MIN_SUMMED_PRICE_COUNT = 4;

export interface ReceiptSections {
  /** The shop's header and the purchases. */
  body: ReceiptRow[];
  /** The totals, the payment and all that follows. */
  summary: ReceiptRow[];
}

export function splitSections(
  classifiedRows: readonly ReceiptRow[],
  isProduct: (description: string) => boolean,
): ReceiptSections {
  const rows = markMisreadSubtotal(classifiedRows, isProduct);
  const summaryIndex = findSummaryIndex(rows);
  return { body: rows.slice(0, summaryIndex), summary: rows.slice(summaryIndex) };
}

export function isPricedRow(row: ReceiptRow): boolean {
  return row.cents !== null && (row.kind === 'item' || row.kind === 'detail');
}

/** A price that equals the sum of several prices above it is a subtotal, unless it names a product. */
function markMisreadSubtotal(
  rows: readonly ReceiptRow[],
  isProduct: (description: string) => boolean,
): readonly ReceiptRow[] {
  let sumCents = 0;
  let priceCount = 0;
  for (const [index, row] of rows.slice(0, findSummaryIndex(rows)).entries()) {
    if (row.kind === 'discount') sumCents -= row.cents ?? 0;
    if (!isPricedRow(row)) continue;
    if (
      priceCount >= MIN_SUMMED_PRICE_COUNT &&
      row.cents === sumCents &&
      !isProduct(row.description)
    )
      return rows.with(index, { ...row, kind: 'subtotal' });
    sumCents += row.cents ?? 0;
    priceCount++;
  }
  return rows;
}

function findSummaryIndex(rows: readonly ReceiptRow[]): number {
  const firstItemIndex = rows.findIndex(isPricedRow);
  const findIndex = (kinds: RowKind[], startIndex = firstItemIndex) => {
    const index = rows.findIndex(
      (row, rowIndex) => rowIndex > startIndex && kinds.includes(row.kind),
    );
    return index < 0 ? rows.length : index;
  };

  let index = findIndex(['subtotal', 'total']);
  if (index === rows.length) return findIndex(['tax', 'payment']);

  // A cashier can print a subtotal and then scan more items.
  while (rows[index]?.kind === 'subtotal') {
    const nextIndex = findIndex(['subtotal', 'total', 'tax', 'payment'], index);
    const hasMoreItems = rows.slice(index, nextIndex).some(isPricedRow);
    if (rows[nextIndex]?.kind !== 'subtotal' || !hasMoreItems) break;
    index = nextIndex;
  }
  return index;
}
