import type { ReceiptRow } from '../classify/receipt-row.js';
import { findNamedItem } from './find-named-item.js';
import type { ReceiptItem } from './receipt-item.js';

export interface Purchases {
  items: ReceiptItem[];
  body: ReceiptRow[];
}

/** Removes each cancelled item, and blanks the row that cancels it so that it is no discount. */
export function removeVoids({ items, body }: Purchases): Purchases {
  let remainingItems = items;
  const remainingBody = body.map((row, rowIndex): ReceiptRow => {
    const previousRow = body[rowIndex - 1];
    const followsVoidNotice = previousRow?.kind === 'void' && previousRow.cents === null;
    const isVoid = row.kind === 'void' || followsVoidNotice;
    if (row.cents === null || !(isVoid || row.kind === 'discount')) return row;

    const candidates = remainingItems.filter(
      item => item.rowIndex < rowIndex && item.cents === row.cents,
    );
    const cancelledItem =
      isVoid && row.kind !== 'item'
        ? (findNamedItem(row, candidates) ?? candidates.at(-1))
        : candidates.filter(item => item.description === row.description).at(-1);
    if (!cancelledItem) return row;
    remainingItems = remainingItems.filter(
      item => item !== cancelledItem && item.rowIndex !== rowIndex,
    );
    return { ...row, kind: 'other' };
  });
  return { items: remainingItems, body: remainingBody };
}
