import { inventoryItemsTable } from '../../database/inventoryItems';
import { removalsTable } from '../../database/removals';
import type { InventoryItem } from '../../domain/inventory/item';
import { createRemoval, type RemovalOutcome } from '../../domain/inventory/removal';
import type { AppServices } from '../appServices';
import { createId } from '../createId';

export interface RemovalRequest {
  itemId: string;
  /** Null is a plain delete, which leaves no record. */
  outcome: RemovalOutcome | null;
}

export interface RemovedItem {
  item: InventoryItem;
  removalId: string;
}

/** Returns what `restoreItem` needs, or null if the item was already gone. */
export function removeItem(
  { database, device }: AppServices,
  { itemId, outcome }: RemovalRequest,
): Promise<RemovedItem | null> {
  return database.transact(async transaction => {
    const item = await inventoryItemsTable.find(transaction, itemId);
    if (!item) return null;
    const removalId = createId();
    inventoryItemsTable.delete(transaction, [itemId]);
    if (outcome) {
      removalsTable.insert(transaction, [
        createRemoval(item, removalId, outcome, device.clock.now().toISOString()),
      ]);
    }
    return { item, removalId };
  });
}

export function restoreItem(
  { database }: AppServices,
  { item, removalId }: RemovedItem,
): Promise<void> {
  return database.transact(transaction => {
    inventoryItemsTable.replace(transaction, [item]);
    removalsTable.delete(transaction, [removalId]);
  });
}
