import { capturesTable } from '../../database/captures';
import { reviewLinesTable } from '../../database/reviewLines';
import { createCapture, type Capture } from '../../domain/capture/capture';
import { mergeReparsedLines } from '../../domain/capture/review';
import type { ParsedTranscript } from '../../domain/capture/transcript';
import type { AppServices } from '../appServices';
import { createId } from '../createId';
import { createReviewLines } from './createReview';

/**
 * Makes typed text the content of the capture `captureId`, or of a new list, which is then ready
 * for review. Returns the capture id.
 */
export function saveTranscript(
  { database, device }: Pick<AppServices, 'database' | 'device'>,
  { captureId, transcript, lines }: ParsedTranscript & { captureId?: string },
): Promise<string> {
  return database.transact(async transaction => {
    const storedCapture =
      captureId === undefined ? null : await capturesTable.find(transaction, captureId);
    const capture: Capture = {
      ...(storedCapture ?? createCapture(createId(), 'list', null, device.clock.now())),
      status: 'review',
      error: null,
      subtotal: null,
      transcript,
    };
    const mergedLines = mergeReparsedLines(
      await reviewLinesTable.getAllBy(transaction, 'captureId', capture.id),
      await createReviewLines(transaction, capture, lines),
    );

    if (storedCapture) capturesTable.update(transaction, [capture]);
    else capturesTable.insert(transaction, [capture]);
    reviewLinesTable.deleteAllBy(transaction, 'captureId', capture.id);
    reviewLinesTable.insert(transaction, mergedLines);
    return capture.id;
  });
}
