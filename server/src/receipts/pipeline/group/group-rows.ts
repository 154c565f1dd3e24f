import { getMedianHeight, isElongated, toImagePoint, type TextBox } from '../detect/text-box.js';
import { getMean } from '../statistics.js';
import { alignPriceColumn } from './align-price-column.js';
import { levelBoxes, type LevelledBox } from './level-boxes.js';

/** In box heights. */
const MAX_VERTICAL_OFFSET = 0.6;
const MAX_OVERLAP = 1.2;
const MAX_DISTANCE_FROM_TEXT = 3;
const MAX_SPECK_WIDTH = 1.3;
const MAX_FRAGMENT_WIDTH = 3;

/** Groups boxes into printed rows, top to bottom and each left to right. */
export function groupRows(boxes: readonly TextBox[]): TextBox[][] {
  const boxHeight = getMedianHeight(boxes.filter(isElongated));
  if (boxHeight === 0) return [];
  const rows = alignPriceColumn(removeSpecks(levelBoxes(boxes, boxHeight), boxHeight), boxHeight)
    .sort((a, b) => a.level - b.level)
    .map(box => [box]);

  // Neighbouring rows merge, the closest pair first.
  while (rows.length > 1) {
    const offsets = rows.slice(1).map((row, index) => getOffset(rows[index] ?? [], row, boxHeight));
    const minOffset = Math.min(...offsets);
    if (minOffset > MAX_VERTICAL_OFFSET * boxHeight) break;
    const index = offsets.indexOf(minOffset);
    rows.splice(index, 2, rows.slice(index, index + 2).flat());
  }
  return rows.map(row => joinFragments(row.sort((a, b) => a.center.x - b.center.x)));
}

/** Removes the short boxes beside the text, which come from the background. */
function removeSpecks(boxes: readonly LevelledBox[], boxHeight: number): LevelledBox[] {
  const wordBoxes = boxes.filter(({ box }) => isElongated(box));
  const left = Math.min(...wordBoxes.map(box => box.left)) - MAX_DISTANCE_FROM_TEXT * boxHeight;
  const right = Math.max(...wordBoxes.map(box => box.right)) + MAX_DISTANCE_FROM_TEXT * boxHeight;
  return boxes.filter(
    ({ box, center }) =>
      box.width > MAX_SPECK_WIDTH * box.height || (center.x > left && center.x < right),
  );
}

/** Returns Infinity for rows with boxes above one another, which cannot be one row. */
function getOffset(
  upperRow: readonly LevelledBox[],
  lowerRow: readonly LevelledBox[],
  boxHeight: number,
): number {
  const hasOverlap = upperRow.some(a =>
    lowerRow.some(
      b => Math.min(a.right, b.right) - Math.max(a.left, b.left) > MAX_OVERLAP * boxHeight,
    ),
  );
  return hasOverlap
    ? Infinity
    : getMean(lowerRow.map(box => box.level)) - getMean(upperRow.map(box => box.level));
}

/** The detector can cut a word or a price in two, and the halves read worse than the whole. */
function joinFragments(row: readonly LevelledBox[]): TextBox[] {
  const boxes: TextBox[] = [];
  row.forEach(({ box, left }, index) => {
    const previousBox = boxes.at(-1);
    const isTouching = left < (row[index - 1]?.right ?? -Infinity);
    if (
      previousBox &&
      isTouching &&
      Math.min(previousBox.width, box.width) < MAX_FRAGMENT_WIDTH * box.height
    ) {
      boxes.splice(-1, 1, joinBoxes(previousBox, box));
    } else {
      boxes.push(box);
    }
  });
  return boxes;
}

/** Extends the wider box along its own axis to cover the other. */
function joinBoxes(leftBox: TextBox, rightBox: TextBox): TextBox {
  const isLeftWider = leftBox.width >= rightBox.width;
  const widerBox = isLeftWider ? leftBox : rightBox;
  const centerDistance = Math.hypot(
    rightBox.center.x - leftBox.center.x,
    rightBox.center.y - leftBox.center.y,
  );
  const width = Math.max(widerBox.width, centerDistance + (leftBox.width + rightBox.width) / 2);
  const shift = ((isLeftWider ? 1 : -1) * (width - widerBox.width)) / 2;
  return { ...widerBox, width, center: toImagePoint(widerBox, { x: shift, y: 0 }) };
}
