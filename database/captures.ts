import type { Capture } from '../domain/capture/capture';
import { Table } from './table';

export const capturesTable = new Table<Capture>('captures', {
  id: 'plain',
  kind: 'plain',
  status: 'plain',
  media: 'json',
  failedAttemptCount: 'plain',
  error: 'plain',
  transcript: 'plain',
  subtotal: 'plain',
  purchasedAt: 'plain',
  createdAt: 'plain',
});
