import { useMemo } from 'react';
import { capturesTable } from '../../database/captures';
import { reviewLinesTable } from '../../database/reviewLines';
import type { Capture } from '../../domain/capture/capture';
import type { ReviewLine } from '../../domain/capture/reviewLine';
import { useTable } from '../useTable';

export interface Review {
  capture: Capture;
  lines: ReviewLine[];
}

/** Returns every unfinished capture with its lines, oldest first; undefined while they load. */
export function useReviews(): Review[] | undefined {
  const captures = useTable(capturesTable);
  const lines = useTable(reviewLinesTable);
  return useMemo(
    () =>
      lines &&
      captures
        ?.filter(capture => capture.status !== 'done')
        .map(capture => ({ capture, lines: lines.filter(line => line.captureId === capture.id) })),
    [captures, lines],
  );
}

/** Returns undefined while loading, and null if there is no such unfinished capture. */
export function useReview(captureId: string | undefined): Review | null | undefined {
  const reviews = useReviews();
  return reviews && (reviews.find(review => review.capture.id === captureId) ?? null);
}
