import { rotatePoint, type Point, type TextBox } from '../detect/text-box.js';
import { getMedian, getSum } from '../statistics.js';

/** In box heights: how far two boxes of one row may be out of line, and may overlap. */
const MAX_VERTICAL_OFFSET = 0.6;
const MAX_OVERLAP = 1;
/** The distances, in box heights, over which a box influences the slope around it. */
const SLOPE_RADIUS = { x: 6, y: 3 };
const TRACE_STEP_COUNT = 6;

/** A box in the frame of the page, where text reads left to right. */
interface PlacedBox {
  box: TextBox;
  center: Point;
  left: number;
  right: number;
  slope: number;
}

/** Groups boxes into printed rows, top to bottom and each left to right. */
export function groupRows(boxes: readonly TextBox[]): TextBox[][] {
  const pageAngle = Math.atan2(
    getSum(boxes.map(box => box.width * Math.sin(box.angle))),
    getSum(boxes.map(box => box.width * Math.cos(box.angle))),
  );
  const placedBoxes = boxes.map(box => placeBox(box, pageAngle));
  const boxHeight = getMedian(boxes.map(box => box.height));

  // Each box is followed along the paper's curve to one vertical line, where rows are comparable.
  const middleX = getMedian(placedBoxes.map(({ center }) => center.x));
  const levelledBoxes = placedBoxes
    .map(placed => ({ ...placed, level: traceRow(placed.center, middleX, placedBoxes, boxHeight) }))
    .sort((a, b) => a.level - b.level);

  const rows = levelledBoxes.map(box => [box]);
  for (;;) {
    let best = { index: -1, offset: MAX_VERTICAL_OFFSET * boxHeight };
    rows.forEach((row, index) => {
      const nextRow = rows[index + 1];
      if (!nextRow || row.some(a => nextRow.some(b => getOverlap(a, b) > MAX_OVERLAP * boxHeight)))
        return;
      const offset =
        getSum(nextRow.map(b => b.level)) / nextRow.length -
        getSum(row.map(b => b.level)) / row.length;
      if (offset < best.offset) best = { index, offset };
    });
    if (best.index < 0) break;
    rows.splice(best.index, 2, rows.slice(best.index, best.index + 2).flat());
  }
  return rows.map(row => row.sort((a, b) => a.center.x - b.center.x).map(({ box }) => box));
}

function placeBox(box: TextBox, pageAngle: number): PlacedBox {
  const center = rotatePoint(box.center, -pageAngle);
  const slope = Math.tan(box.angle - pageAngle);
  return { box, center, slope, left: center.x - box.width / 2, right: center.x + box.width / 2 };
}

function getOverlap(a: PlacedBox, b: PlacedBox): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

function traceRow(
  start: Point,
  endX: number,
  boxes: readonly PlacedBox[],
  boxHeight: number,
): number {
  const stepX = (endX - start.x) / TRACE_STEP_COUNT;
  let y = start.y;
  for (let step = 0.5; step < TRACE_STEP_COUNT; step++) {
    y += stepX * getLocalSlope({ x: start.x + step * stepX, y }, boxes, boxHeight);
  }
  return y;
}

function getLocalSlope(point: Point, boxes: readonly PlacedBox[], boxHeight: number): number {
  let weightSum = Number.MIN_VALUE;
  let slopeSum = 0;
  for (const { box, center, left, right, slope } of boxes) {
    const nearestX = Math.max(left, Math.min(right, point.x));
    const distanceX = (point.x - nearestX) / (SLOPE_RADIUS.x * boxHeight);
    const distanceY = (point.y - center.y) / (SLOPE_RADIUS.y * boxHeight);
    const weight =
      Math.min(box.width / box.height, 10) ** 2 / (1 + distanceX ** 2 + distanceY ** 2) ** 2;
    weightSum += weight;
    slopeSum += weight * (slope + 2 * box.curvature * (nearestX - center.x));
  }
  return slopeSum / weightSum;
}
