import type { Removal } from '../domain/inventory/removal';
import { Table } from './table';

export const removalsTable = new Table<Removal>('removals', {
  id: 'plain',
  outcome: 'plain',
  name: 'plain',
  normalizedName: 'plain',
  quantity: 'plain',
  unit: 'plain',
  value: 'plain',
  removedAt: 'plain',
});
