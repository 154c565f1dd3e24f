import type { ShoppingEntry } from '../domain/shopping/shoppingEntry';
import { Table } from './table';

export const shoppingEntriesTable = new Table<ShoppingEntry>('shoppingEntries', {
  id: 'plain',
  name: 'plain',
  needs: 'json',
  status: 'plain',
});
