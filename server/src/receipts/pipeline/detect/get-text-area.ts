import type { GrayImage } from '../decode/gray-image.js';
import { getDominantAngle, rotatePoint, toImagePoint, type TextBox } from './text-box.js';

/** In box heights. The coarse pass misses short runs, such as a column of prices. */
const MARGIN = 7;
/** A thin diagonal image would otherwise rotate into a huge square. */
const MAX_AREA_RATIO = 4;

/** Returns the rectangle around `boxes` along their dominant angle, limited to the photo's extent. */
export function getTextArea(
  photo: GrayImage,
  boxes: readonly TextBox[],
  boxHeight: number,
): TextBox {
  const area = getAreaAtAngle(photo, boxes, MARGIN * boxHeight, getDominantAngle(boxes));
  return area.width * area.height <= MAX_AREA_RATIO * photo.pixels.length
    ? area
    : getAreaAtAngle(photo, boxes, MARGIN * boxHeight, 0);
}

function getAreaAtAngle(
  photo: GrayImage,
  boxes: readonly TextBox[],
  margin: number,
  angle: number,
): TextBox {
  const boxEnds = boxes
    .flatMap(box => [-0.5, 0.5].map(side => toImagePoint(box, { x: side * box.width, y: 0 })))
    .map(point => rotatePoint(point, -angle));
  const photoCorners = [0, photo.width]
    .flatMap(x => [0, photo.height].map(y => ({ x, y })))
    .map(point => rotatePoint(point, -angle));

  function getRange(axis: 'x' | 'y'): { middle: number; length: number } {
    const ends = boxEnds.map(point => point[axis]);
    const limits = photoCorners.map(point => point[axis]);
    const start = Math.max(Math.min(...ends) - margin, Math.min(...limits));
    const end = Math.min(Math.max(...ends) + margin, Math.max(...limits));
    return { middle: (start + end) / 2, length: end - start };
  }

  const horizontal = getRange('x');
  const vertical = getRange('y');
  return {
    center: rotatePoint({ x: horizontal.middle, y: vertical.middle }, angle),
    angle,
    width: horizontal.length,
    height: vertical.length,
    curvature: 0,
  };
}
