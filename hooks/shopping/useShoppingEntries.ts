import { shoppingEntriesTable } from '../../database/shoppingEntries';
import type { ShoppingEntry } from '../../domain/shopping/shoppingEntry';
import { useTable } from '../useTable';

export function useShoppingEntries(): ShoppingEntry[] | undefined {
  return useTable(shoppingEntriesTable);
}
