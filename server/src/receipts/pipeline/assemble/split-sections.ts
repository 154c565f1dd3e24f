import type { ReceiptRow, RowKind } from '../classify/receipt-row.js';

export interface ReceiptSections {
  /** The shop's header and the purchases. */
  body: ReceiptRow[];
  /** The totals, the payment and all that follows. */
  summary: ReceiptRow[];
}

export function splitSections(rows: readonly ReceiptRow[]): ReceiptSections {
  const summaryIndex = findSummaryIndex(rows);
  return { body: rows.slice(0, summaryIndex), summary: rows.slice(summaryIndex) };
}

export function isPricedRow(row: ReceiptRow): boolean {
  return row.cents !== null && (row.kind === 'item' || row.kind === 'detail');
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
