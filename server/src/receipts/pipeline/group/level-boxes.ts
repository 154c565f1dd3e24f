import { isElongated, rotatePoint, type Point, type TextBox } from '../detect/text-box.js';
import { clamp, getMedian, getSum } from '../statistics.js';

/** The distances, in box heights, over which a box influences the slope around it. */
const SLOPE_RADIUS = { x: 6, y: 3 };
/** The angle of a longer box is more exact, up to this length. */
const MAX_WEIGHTED_ASPECT_RATIO = 10;
const TRACE_STEP_COUNT = 6;

/** A box in the frame of the page, where text reads left to right. */
interface PageBox {
  box: TextBox;
  center: Point;
  left: number;
  right: number;
  slope: number;
}

export interface LevelledBox extends PageBox {
  /** The height at which the box's row crosses the middle of the page. */
  level: number;
}

/** Follows each box along the paper's curve to one vertical line, where rows can be compared. */
export function levelBoxes(boxes: readonly TextBox[], boxHeight: number): LevelledBox[] {
  const pageAngle = Math.atan2(
    getSum(boxes.map(box => box.width * Math.sin(box.angle))),
    getSum(boxes.map(box => box.width * Math.cos(box.angle))),
  );
  const pageBoxes = boxes.map(box => toPageBox(box, pageAngle));
  const wordBoxes = pageBoxes.filter(({ box }) => isElongated(box));
  const middleX = getMedian(wordBoxes.map(({ center }) => center.x));
  return pageBoxes.map(pageBox => ({
    ...pageBox,
    level: traceRow(pageBox.center, middleX, wordBoxes, boxHeight),
  }));
}

function toPageBox(box: TextBox, pageAngle: number): PageBox {
  const center = rotatePoint(box.center, -pageAngle);
  const slope = Math.tan(box.angle - pageAngle);
  return { box, center, slope, left: center.x - box.width / 2, right: center.x + box.width / 2 };
}

function traceRow(
  start: Point,
  endX: number,
  boxes: readonly PageBox[],
  boxHeight: number,
): number {
  const stepX = (endX - start.x) / TRACE_STEP_COUNT;
  let y = start.y;
  for (let step = 0.5; step < TRACE_STEP_COUNT; step++) {
    y += stepX * getLocalSlope({ x: start.x + step * stepX, y }, boxes, boxHeight);
  }
  return y;
}

function getLocalSlope(point: Point, boxes: readonly PageBox[], boxHeight: number): number {
  let weightSum = Number.MIN_VALUE;
  let slopeSum = 0;
  for (const { box, center, left, right, slope } of boxes) {
    const nearestX = clamp(point.x, left, right);
    const distanceX = (point.x - nearestX) / (SLOPE_RADIUS.x * boxHeight);
    const distanceY = (point.y - center.y) / (SLOPE_RADIUS.y * boxHeight);
    const aspectRatio = Math.min(box.width / box.height, MAX_WEIGHTED_ASPECT_RATIO);
    const weight = (aspectRatio / (1 + distanceX ** 2 + distanceY ** 2)) ** 2;
    weightSum += weight;
    slopeSum += weight * (slope + 2 * box.curvature * (nearestX - center.x));
  }
  return slopeSum / weightSum;
}
