import type { Transaction } from '../../database';
import { capturesTable } from '../../database/captures';
import { lineCorrectionsTable } from '../../database/lineCorrections';
import { reviewLinesTable } from '../../database/reviewLines';
import { createCapture, hasPrintedLines, type Capture } from '../../domain/capture/capture';
import { toCorrectionId } from '../../domain/capture/lineCorrection';
import { proposeLine } from '../../domain/capture/proposeLine';
import type { ReviewLine } from '../../domain/capture/reviewLine';
import type { ParsedLine } from '../../shared/parsedLine';
import type { AppServices } from '../appServices';
import { createId } from '../createId';
import { deleteCapture } from './deleteCapture';

type SourceLine = ParsedLine & { shoppingEntryId?: string };

/** Replaces any unfinished shopping review, so that no entry is added twice. Returns the capture id. */
export function createShoppingReview(
  { database, device }: Pick<AppServices, 'database' | 'device'>,
  lines: readonly Required<SourceLine>[],
): Promise<string> {
  return database.transact(async transaction => {
    for (const { id } of await capturesTable.getAllBy(transaction, 'kind', 'shopping')) {
      deleteCapture(transaction, id);
    }
    const capture = createCapture(createId(), 'shopping', null, device.clock.now());
    capturesTable.insert(transaction, [capture]);
    reviewLinesTable.insert(transaction, await createReviewLines(transaction, capture, lines));
    return capture.id;
  });
}

/** Proposes an item for each of `sourceLines`, with the user's earlier corrections applied. */
export async function createReviewLines(
  transaction: Transaction,
  capture: Capture,
  sourceLines: readonly SourceLine[],
): Promise<ReviewLine[]> {
  const corrections = hasPrintedLines(capture)
    ? await lineCorrectionsTable.getAll(transaction)
    : [];
  const correctionsById = new Map(corrections.map(correction => [correction.id, correction]));
  return sourceLines.map(({ shoppingEntryId = null, ...parsed }) => {
    const correction = correctionsById.get(toCorrectionId(parsed.rawText));
    return {
      id: createId(),
      captureId: capture.id,
      shoppingEntryId,
      ...proposeLine(parsed, capture.purchasedAt, correction),
    };
  });
}
