import { isElongated } from '../detect/text-box.js';
import { getQuantile } from '../statistics.js';
import type { LevelledBox } from './level-boxes.js';

/** The share of the text's width that lies left of the price column. */
const PRICE_COLUMN_START = 0.62;
/** Shifts and distances are in box heights. Costs are relative to a price that lines up with no row. */
const SHIFTS = Array.from({ length: 25 }, (_, index) => (index - 12) / 10);
const MAX_MATCH_DISTANCE = 0.4;
const SHIFT_COST = 0.08;
const SHIFT_CHANGE_COST = 1.5;

interface Alignment {
  cost: number;
  shift: number;
  previous: Alignment | null;
}

/**
 * Blank paper between descriptions and prices gives no slope to follow, so on a curled receipt the
 * prices can land between rows. This shifts them, by an amount that changes slowly down the page,
 * to where most of them line up with a row (a Viterbi search over the shifts).
 */
export function alignPriceColumn(boxes: readonly LevelledBox[], boxHeight: number): LevelledBox[] {
  const wordBoxes = boxes.filter(({ box }) => isElongated(box));
  const textLeft = getQuantile(
    wordBoxes.map(box => box.left),
    0.1,
  );
  const textRight = getQuantile(
    wordBoxes.map(box => box.right),
    0.9,
  );
  const isInPriceColumn = (box: LevelledBox) =>
    box.left > textLeft + PRICE_COLUMN_START * (textRight - textLeft);
  const rowLevels = wordBoxes
    .filter(box => !isInPriceColumn(box))
    .map(box => box.level / boxHeight);
  const priceBoxes = boxes.filter(isInPriceColumn).sort((a, b) => a.level - b.level);

  let alignments: Alignment[] = SHIFTS.map(shift => ({ cost: 0, shift, previous: null }));
  for (const { box, level } of priceBoxes) {
    alignments = SHIFTS.map(shift => {
      const best = findLowestCostAlignment(
        alignments.map(previous => ({
          cost: previous.cost + SHIFT_CHANGE_COST * Math.abs(shift - previous.shift),
          shift,
          previous,
        })),
      );
      const boxCost =
        getMismatchCost(level / boxHeight + shift, rowLevels) + SHIFT_COST * Math.abs(shift);
      return { ...best, cost: best.cost + (isElongated(box) ? boxCost : 0) };
    });
  }

  const alignedBoxes = boxes.filter(box => !isInPriceColumn(box));
  let alignment = findLowestCostAlignment(alignments);
  for (const box of priceBoxes.toReversed()) {
    alignedBoxes.push({ ...box, level: box.level + alignment.shift * boxHeight });
    alignment = alignment.previous ?? alignment;
  }
  return alignedBoxes;
}

function findLowestCostAlignment(alignments: readonly Alignment[]): Alignment {
  return alignments.reduce((best, alignment) => (alignment.cost < best.cost ? alignment : best));
}

function getMismatchCost(level: number, rowLevels: readonly number[]): number {
  const distance = Math.min(
    MAX_MATCH_DISTANCE,
    ...rowLevels.map(rowLevel => Math.abs(rowLevel - level)),
  );
  return (distance / MAX_MATCH_DISTANCE) ** 2;
}
