import type { ReviewLine } from '../domain/capture/reviewLine';
import { Table } from './table';

export const reviewLinesTable = new Table<ReviewLine>('reviewLines', {
  id: 'plain',
  captureId: 'plain',
  shoppingEntryId: 'plain',
  parsed: 'json',
  draft: 'json',
  packCount: 'plain',
  doubt: 'plain',
  isIncluded: 'boolean',
  isCorrected: 'boolean',
});
