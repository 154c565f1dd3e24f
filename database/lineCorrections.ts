import type { LineCorrection } from '../domain/capture/lineCorrection';
import { Table } from './table';

export const lineCorrectionsTable = new Table<LineCorrection>('lineCorrections', {
  id: 'plain',
  name: 'plain',
  category: 'plain',
  location: 'plain',
  amountChange: 'json',
});
