import type { Database } from '../../database';
import { capturesTable } from '../../database/captures';
import { reviewLinesTable } from '../../database/reviewLines';
import { applyUploadError, type Capture } from '../../domain/capture/capture';
import { createReviewLines } from './createReview';
import type { UploadOutcome } from './uploadCapture';

/**
 * Marks the oldest waiting capture as `parsing` and returns it. Uploads run one at a time, so a
 * capture that is already `parsing` is one whose outcome could not be written.
 */
export function claimNextCapture(database: Database): Promise<Capture | null> {
  return database.transact(async transaction => {
    const captures = await capturesTable.getAll(transaction);
    const capture = captures.find(({ status }) => status === 'queued' || status === 'parsing');
    if (!capture) return null;
    capturesTable.update(transaction, [{ ...capture, status: 'parsing' }]);
    return capture;
  });
}

/** Writes nothing if the capture was deleted, or filled in by hand, during the upload. */
export function recordOutcome(
  database: Database,
  captureId: string,
  outcome: UploadOutcome,
): Promise<void> {
  return database.transact(async transaction => {
    const capture = await capturesTable.find(transaction, captureId);
    if (capture?.status !== 'parsing') return;

    if (outcome.status === 'parsed') {
      // Tables refresh in the order written: the review must not open before its lines load.
      const lines = await createReviewLines(transaction, outcome.capture, outcome.lines);
      reviewLinesTable.insert(transaction, lines);
      capturesTable.update(transaction, [{ ...outcome.capture, status: 'review' }]);
    } else if (outcome.status === 'failed') {
      capturesTable.update(transaction, [applyUploadError(capture, outcome.error)]);
    } else {
      capturesTable.update(transaction, [{ ...capture, status: 'queued' }]);
    }
  });
}
