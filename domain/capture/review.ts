import { MAX_REVIEW_ITEMS } from '../../shared/limits';
import { toMinorUnits, type MinorUnits } from '../money';
import type { ReviewLine } from './reviewLine';

export function getIncludedLines(lines: readonly ReviewLine[]): ReviewLine[] {
  return lines.filter(line => line.isIncluded);
}

/** Returns the checked lines that are past the limit of one review. */
export function getExcessLines(lines: readonly ReviewLine[]): ReviewLine[] {
  return getIncludedLines(lines).slice(MAX_REVIEW_ITEMS);
}

/** Sums every line, checked or not. A refund is no item's price, but it is part of the sum. */
export function sumLinePrices(lines: readonly ReviewLine[]): MinorUnits {
  return lines.reduce(
    (sum, { draft, parsed }) =>
      sum + (draft.pricePaid ?? toMinorUnits(Math.min(0, parsed?.price ?? 0))),
    0,
  );
}

/**
 * Returns the lines of an edited transcript. A line whose words are unchanged keeps its edits,
 * and lines that the user added stay.
 */
export function mergeReparsedLines(
  previousLines: readonly ReviewLine[],
  reparsedLines: readonly ReviewLine[],
): ReviewLine[] {
  const remainingLines = [...previousLines];
  const mergedLines = reparsedLines.map(line => {
    const index = remainingLines.findIndex(previous => hasSameWords(previous, line));
    return (index === -1 ? undefined : remainingLines.splice(index, 1)[0]) ?? line;
  });
  return [...mergedLines, ...remainingLines.filter(line => line.parsed === null)];
}

/** The location is compared too, since a heading such as "Freezer:" can state it. */
function hasSameWords({ parsed: first }: ReviewLine, { parsed: second }: ReviewLine): boolean {
  return first?.rawText === second?.rawText && first?.location === second?.location;
}
