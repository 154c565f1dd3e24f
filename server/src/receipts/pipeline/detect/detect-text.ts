import type { GrayImage } from '../decode/gray-image.js';
import { clamp, getMedian } from '../statistics.js';
import { cropBox } from './crop-box.js';
import { runDetector } from './run-detector.js';
import { getDominantAngle, rotatePoint, toImagePoint, type TextBox } from './text-box.js';

const COARSE_PIXEL_COUNT = Number(process.env.C ?? 200_000);
const MIN_FINE_PIXEL_COUNT = 150_000;
const MAX_FINE_PIXEL_COUNT = 1_200_000;
/** The box height, in input pixels, at which the detector separates rows reliably. */
const TARGET_BOX_HEIGHT = Number(process.env.H ?? 22);
const MIN_COARSE_BOX_COUNT = 3;
/** In box heights. The coarse pass misses short runs, such as a column of prices. */
const TEXT_AREA_MARGIN = 6;
const MAX_BOX_COUNT = 800;

export interface DetectedText {
  /** The part of the photo that holds text, rotated so that rows are level or upside down. */
  image: GrayImage;
  boxes: TextBox[];
}

/**
 * Finds text in two passes. A coarse pass measures its position, angle and size, so that the fine
 * pass spends no time on the background and sees the text at the size that suits it.
 */
export async function detectText(photo: GrayImage): Promise<DetectedText> {
  const coarseBoxes = await runDetector(photo, COARSE_PIXEL_COUNT);
  // Print that is too small for the coarse pass may still be legible.
  const layoutBoxes =
    coarseBoxes.length >= MIN_COARSE_BOX_COUNT
      ? coarseBoxes
      : await runDetector(photo, MAX_FINE_PIXEL_COUNT);
  if (layoutBoxes.length === 0) return { image: photo, boxes: [] };

  const boxHeight = getMedian(layoutBoxes.map(box => box.height));
  const area = getTextArea(photo, layoutBoxes, TEXT_AREA_MARGIN * boxHeight);
  const image = cropBox(photo, area, Math.ceil(area.width), Math.ceil(area.height));
  const pixelCount = area.width * area.height * (TARGET_BOX_HEIGHT / boxHeight) ** 2;
  const boxes = await runDetector(
    image,
    clamp(pixelCount, MIN_FINE_PIXEL_COUNT, MAX_FINE_PIXEL_COUNT),
  );
  return { image, boxes: boxes.slice(0, MAX_BOX_COUNT) };
}

/** Returns the rectangle around `boxes` along their dominant angle, limited to the photo's extent. */
function getTextArea(photo: GrayImage, boxes: readonly TextBox[], margin: number): TextBox {
  const angle = getDominantAngle(boxes);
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
