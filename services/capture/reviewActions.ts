import { capturesTable } from '../../database/captures';
import { reviewLinesTable } from '../../database/reviewLines';
import { getExcessLines } from '../../domain/capture/review';
import {
  applyInclusion,
  applyLineEdit,
  applyPurchaseDate,
  createManualLine,
} from '../../domain/capture/reviewLine';
import type { ItemDraft } from '../../domain/inventory/item';
import type { CalendarDate } from '../../shared/dates';
import type { AppServices } from '../appServices';
import { createId } from '../createId';

type Services = Pick<AppServices, 'database'>;

export function setLineInclusion(
  { database }: Services,
  { lineId, isIncluded }: { lineId: string; isIncluded: boolean },
): Promise<void> {
  return database.transact(async transaction => {
    const line = await reviewLinesTable.find(transaction, lineId);
    if (line) reviewLinesTable.update(transaction, [applyInclusion(line, isIncluded)]);
  });
}

/** Saves `draft` over the line `lineId`, or as a new line of the capture. */
export function saveLine(
  { database }: Services,
  { captureId, lineId, draft }: { captureId: string; lineId?: string; draft: ItemDraft },
): Promise<void> {
  return database.transact(async transaction => {
    const line = lineId === undefined ? null : await reviewLinesTable.find(transaction, lineId);
    if (line) reviewLinesTable.update(transaction, [applyLineEdit(line, draft)]);
    else reviewLinesTable.insert(transaction, [createManualLine(createId(), captureId, draft)]);
  });
}

export function setPurchaseDate(
  { database }: Services,
  { captureId, purchasedAt }: { captureId: string; purchasedAt: CalendarDate },
): Promise<void> {
  return database.transact(async transaction => {
    const capture = await capturesTable.find(transaction, captureId);
    if (!capture) return;
    const lines = await reviewLinesTable.getAllBy(transaction, 'captureId', captureId);
    capturesTable.update(transaction, [{ ...capture, purchasedAt }]);
    reviewLinesTable.update(
      transaction,
      lines.map(line => applyPurchaseDate(line, purchasedAt)),
    );
  });
}

/** Moves the checked lines past the limit of one review into a new review. */
export function splitReview({ database }: Services, captureId: string): Promise<void> {
  return database.transact(async transaction => {
    const capture = await capturesTable.find(transaction, captureId);
    const lines = await reviewLinesTable.getAllBy(transaction, 'captureId', captureId);
    const excessLines = getExcessLines(lines);
    if (!capture || excessLines.length === 0) return;

    // Neither part matches the subtotal or the transcript any more.
    const firstPart = { ...capture, subtotal: null, transcript: null };
    const secondPart = { ...firstPart, id: createId(), media: null };
    capturesTable.update(transaction, [firstPart]);
    capturesTable.insert(transaction, [secondPart]);
    reviewLinesTable.update(
      transaction,
      excessLines.map(line => ({ ...line, captureId: secondPart.id })),
    );
  });
}
