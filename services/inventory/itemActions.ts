import { inventoryItemsTable } from '../../database/inventoryItems';
import {
  applyItemDraft,
  createItem,
  type InventoryItem,
  type ItemDraft,
  type ItemSource,
} from '../../domain/inventory/item';
import type { AppServices } from '../appServices';
import { createId } from '../createId';

type Services = Pick<AppServices, 'database' | 'device'>;

export async function addItems(
  { database, device }: Services,
  { drafts, source }: { drafts: readonly ItemDraft[]; source: ItemSource },
): Promise<InventoryItem[]> {
  const now = device.clock.now().toISOString();
  const items = drafts.map(draft => createItem(draft, createId(), source, now));
  await database.transact(transaction => {
    inventoryItemsTable.insert(transaction, items);
  });
  return items;
}

export function updateItem(
  { database, device }: Services,
  { itemId, draft }: { itemId: string; draft: ItemDraft },
): Promise<void> {
  return database.transact(async transaction => {
    const item = await inventoryItemsTable.find(transaction, itemId);
    if (!item) throw new Error(`No inventory item has id ${itemId}`);
    inventoryItemsTable.update(transaction, [
      applyItemDraft(item, draft, device.clock.now().toISOString()),
    ]);
  });
}
