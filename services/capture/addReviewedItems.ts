import { capturesTable } from '../../database/captures';
import { inventoryItemsTable } from '../../database/inventoryItems';
import { lineCorrectionsTable } from '../../database/lineCorrections';
import { reviewLinesTable } from '../../database/reviewLines';
import { hasPrintedLines, ITEM_SOURCE_BY_KIND } from '../../domain/capture/capture';
import { toLineCorrection, type LineCorrection } from '../../domain/capture/lineCorrection';
import { getIncludedLines } from '../../domain/capture/review';
import type { ReviewLine } from '../../domain/capture/reviewLine';
import { createItem, type InventoryItem } from '../../domain/inventory/item';
import { MAX_REVIEW_ITEMS } from '../../shared/limits';
import type { AppServices } from '../appServices';
import { createId } from '../createId';
import { removeStockedEntries, tickPurchasedEntries } from '../shopping/purchases';
import { deleteMedia } from './deleteMedia';

/** Adds the checked lines and ends the review. Returns no items if it has already ended. */
export async function addReviewedItems(
  { database, device }: Pick<AppServices, 'database' | 'device'>,
  captureId: string,
): Promise<InventoryItem[]> {
  const now = device.clock.now().toISOString();
  const result = await database.transact(async transaction => {
    const capture = await capturesTable.find(transaction, captureId);
    if (capture?.status !== 'review') return null;

    const lines = getIncludedLines(
      await reviewLinesTable.getAllBy(transaction, 'captureId', captureId),
    );
    if (lines.length > MAX_REVIEW_ITEMS)
      throw new Error(`${lines.length} lines are checked; the maximum is ${MAX_REVIEW_ITEMS}`);

    const source = ITEM_SOURCE_BY_KIND[capture.kind];
    const items = lines.map(line => createItem(line.draft, createId(), source, now));
    inventoryItemsTable.insert(transaction, items);
    removeStockedEntries(
      transaction,
      lines.flatMap(({ shoppingEntryId }) => shoppingEntryId ?? []),
    );
    if (capture.kind === 'receipt') {
      await tickPurchasedEntries(
        transaction,
        items.map(({ name }) => name),
      );
    }
    if (hasPrintedLines(capture)) lineCorrectionsTable.replace(transaction, getCorrections(lines));
    reviewLinesTable.deleteAllBy(transaction, 'captureId', captureId);
    capturesTable.update(transaction, [
      { ...capture, status: 'done', media: null, transcript: null },
    ]);
    return { capture, items };
  });

  if (!result) return [];
  await deleteMedia(device.mediaFiles, result.capture);
  return result.items;
}

/** Of two corrections to the same printed text, the later one is kept. */
function getCorrections(lines: readonly ReviewLine[]): LineCorrection[] {
  const corrections = lines.flatMap(line => toLineCorrection(line) ?? []);
  return [...new Map(corrections.map(correction => [correction.id, correction])).values()];
}
