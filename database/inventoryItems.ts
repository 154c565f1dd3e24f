import type { InventoryItem } from '../domain/inventory/item';
import { Table } from './table';

export const inventoryItemsTable = new Table<InventoryItem>('inventoryItems', {
  id: 'plain',
  name: 'plain',
  normalizedName: 'plain',
  quantity: 'plain',
  initialQuantity: 'plain',
  unit: 'plain',
  category: 'plain',
  location: 'plain',
  purchasedAt: 'plain',
  useBy: 'plain',
  isUseByEstimated: 'boolean',
  pricePaid: 'plain',
  countedValue: 'plain',
  source: 'plain',
  createdAt: 'plain',
  updatedAt: 'plain',
});
