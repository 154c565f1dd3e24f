import { inventoryItemsTable } from '../../database/inventoryItems';
import type { InventoryItem } from '../../domain/inventory/item';
import { useTable } from '../useTable';

const NO_ITEMS: InventoryItem[] = [];

/** The items are read at startup, so they have no loading state. */
export function useInventoryItems(): InventoryItem[] {
  return useTable(inventoryItemsTable) ?? NO_ITEMS;
}
