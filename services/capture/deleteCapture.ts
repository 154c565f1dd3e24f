import type { Transaction } from '../../database';
import { capturesTable } from '../../database/captures';
import { reviewLinesTable } from '../../database/reviewLines';

/** The lines are deleted explicitly because a cascade would not refresh their queries. */
export function deleteCapture(transaction: Transaction, captureId: string): void {
  reviewLinesTable.deleteAllBy(transaction, 'captureId', captureId);
  capturesTable.delete(transaction, [captureId]);
}
