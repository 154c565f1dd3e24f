import { getMedian, getSum } from '../statistics.js';

export interface Point {
  x: number;
  y: number;
}

/** A rectangle, rotated by `angle` radians clockwise around its center. */
export interface OrientedRectangle {
  center: Point;
  angle: number;
  width: number;
  height: number;
}

/** A run of text, which reads along `angle`. */
export interface TextBox extends OrientedRectangle {
  /** The text's center line lies `curvature × u²` below the box's axis at distance u from the center. */
  curvature: number;
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Converts `offset`, measured from the rectangle's center along its own axes, to an image point. */
export function toImagePoint(rectangle: OrientedRectangle, offset: Point): Point {
  const { x, y } = rotatePoint(offset, rectangle.angle);
  return { x: rectangle.center.x + x, y: rectangle.center.y + y };
}

/** True for a box of three characters or more, whose size and angle are those of the print. */
export function isElongated(box: OrientedRectangle): boolean {
  return box.width >= 1.7 * box.height;
}

/** Returns the same box for text that reads in the opposite direction. */
export function flipBox(box: TextBox): TextBox {
  return { ...box, angle: box.angle + Math.PI, curvature: -box.curvature };
}

/** Returns the mean axis of the boxes, between -π/2 and π/2. Long boxes weigh most. */
export function getDominantAngle(boxes: readonly OrientedRectangle[]): number {
  // Doubling the angles makes opposite directions agree.
  const sine = getSum(boxes.map(box => (box.width - box.height) * Math.sin(2 * box.angle)));
  const cosine = getSum(boxes.map(box => (box.width - box.height) * Math.cos(2 * box.angle)));
  return Math.atan2(sine, cosine) / 2;
}

export function getMedianHeight(boxes: readonly OrientedRectangle[]): number {
  return getMedian(boxes.map(box => box.height));
}
