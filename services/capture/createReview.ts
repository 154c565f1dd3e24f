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

interface ReviewInput {
  kind: 'list' | 'shopping';
  lines: readonly ParsedLine[];
  /** The text that `lines` were parsed from, if the user can edit it. */
  transcript?: string;
}

/** Creates a review that needs no upload. Returns the `captureId` of the Review screen. */
export function createReview(
  { database, device }: Pick<AppServices, 'database' | 'device'>,
  input: ReviewInput,
): Promise<string> {
  return database.transact(transaction => insertReview(transaction, input, device.clock.now()));
}

/** Like `createReview`, as part of the caller's transaction. */
export async function insertReview(
  transaction: Transaction,
  { kind, lines, transcript }: ReviewInput,
  now: Date,
): Promise<string> {
  const capture = { ...createCapture(createId(), kind, null, now), transcript: transcript ?? null };
  capturesTable.insert(transaction, [capture]);
  reviewLinesTable.insert(transaction, await createReviewLines(transaction, capture, lines));
  return capture.id;
}

export async function createReviewLines(
  transaction: Transaction,
  capture: Capture,
  parsedLines: readonly ParsedLine[],
): Promise<ReviewLine[]> {
  const corrections = hasPrintedLines(capture)
    ? await lineCorrectionsTable.getAll(transaction)
    : [];
  const correctionsById = new Map(corrections.map(correction => [correction.id, correction]));
  return parsedLines.map(parsed => ({
    id: createId(),
    captureId: capture.id,
    ...proposeLine(
      parsed,
      capture.purchasedAt,
      correctionsById.get(toCorrectionId(parsed.rawText)),
    ),
  }));
}
