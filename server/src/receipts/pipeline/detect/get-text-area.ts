import type { GrayImage } from '../decode/gray-image.js';
import {
  getDominantAngle,
  getMedianHeight,
  rotatePoint,
  toImagePoint,
  type TextBox,
} from './text-box.js';

/** In box heights. The coarse pass can miss the whole price column, so narrow text gets wide margins. */
const MIN_MARGIN = 6;
const RECEIPT_WIDTH = 28;
/** A long, thin image would otherwise rotate into a huge square. */
const MAX_AREA_RATIO = 4;

/** Returns the rectangle around `boxes` along their dominant angle, limited to the photo's extent. */
export function getTextArea(photo: GrayImage, boxes: readonly TextBox[]): TextBox {
  const area = getAreaAtAngle(photo, boxes, getDominantAngle(boxes));
  const isTooLarge = area.width * area.height > MAX_AREA_RATIO * photo.pixels.length;
  return isTooLarge ? getAreaAtAngle(photo, boxes, 0) : area;
}

function getAreaAtAngle(photo: GrayImage, boxes: readonly TextBox[], angle: number): TextBox {
  const boxHeight = getMedianHeight(boxes);
  const boxEnds = boxes
    .flatMap(box => [-0.5, 0.5].map(side => toImagePoint(box, { x: side * box.width, y: 0 })))
    .map(point => rotatePoint(point, -angle));
  const photoCorners = [0, photo.width]
    .flatMap(x => [0, photo.height].map(y => ({ x, y })))
    .map(point => rotatePoint(point, -angle));

  function getRange(axis: 'x' | 'y', expectedLength: number): { middle: number; length: number } {
    const ends = boxEnds.map(point => point[axis]);
    const limits = photoCorners.map(point => point[axis]);
    const textLength = Math.max(...ends) - Math.min(...ends);
    const margin = Math.max(MIN_MARGIN * boxHeight, expectedLength - textLength);
    const start = Math.max(Math.min(...ends) - margin, Math.min(...limits));
    const end = Math.min(Math.max(...ends) + margin, Math.max(...limits));
    return { middle: (start + end) / 2, length: end - start };
  }

  const horizontal = getRange('x', RECEIPT_WIDTH * boxHeight);
  const vertical = getRange('y', 0);
  return {
    center: rotatePoint({ x: horizontal.middle, y: vertical.middle }, angle),
    angle,
    width: horizontal.length,
    height: vertical.length,
    curvature: 0,
  };
}
