import type { Transaction } from '../../database';
import { shoppingEntriesTable } from '../../database/shoppingEntries';
import { markPurchased } from '../../domain/shopping/listEdits';
import { editRows } from '../rowEdits';

/** Ticks the entries that a receipt's items cover, as already in the inventory. */
export async function tickPurchasedEntries(
  transaction: Transaction,
  purchasedNames: readonly string[],
): Promise<void> {
  await editRows(transaction, shoppingEntriesTable, entries =>
    markPurchased(entries, purchasedNames),
  );
}

/** Removes the entries that a review has moved into the inventory. */
export function removeStockedEntries(transaction: Transaction, entryIds: readonly string[]): void {
  shoppingEntriesTable.delete(transaction, entryIds);
}
