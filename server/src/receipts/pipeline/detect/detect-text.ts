import type { GrayImage } from '../decode/gray-image.js';
import { clamp } from '../statistics.js';
import { cropBox } from './crop-box.js';
import { getTextArea } from './get-text-area.js';
import { runDetector } from './run-detector.js';
import {
  getDominantAngle,
  getMedianHeight,
  isElongated,
  toImagePoint,
  type TextBox,
} from './text-box.js';

/** The detector's time and memory grow with its input's pixel count. */
const MIN_PIXEL_COUNT = 200_000;
const MAX_PIXEL_COUNT = 1_400_000;
/** Keeps the print of a long, narrow image visible to the coarse pass. */
const MIN_COARSE_SIDE = 320;
/** The box height, in input pixels, at which the detector separates rows reliably. */
const TARGET_BOX_HEIGHT = 22;
const MIN_COARSE_BOX_COUNT = 8;
/** A fine pass is repeated if it finds the text this much more tilted or smaller than expected. */
const MAX_TILT = Math.PI / 30;
const MIN_HEIGHT_RATIO = 0.65;
const MAX_BOX_COUNT = 800;

/**
 * A coarse pass measures the text's position, angle and size, so that the fine pass spends no time
 * on the background, and sees the text level and at the size that suits it.
 */
export async function detectText(photo: GrayImage): Promise<TextBox[]> {
  const layoutBoxes = await detectLayout(photo);
  const boxes = await detectInArea(photo, layoutBoxes);

  const wordBoxes = boxes.filter(isElongated);
  const tilt = Math.atan(Math.tan(getDominantAngle(wordBoxes) - getDominantAngle(layoutBoxes)));
  const heightRatio = getMedianHeight(wordBoxes) / getMedianHeight(layoutBoxes);
  const wasLayoutWrong = Math.abs(tilt) > MAX_TILT || heightRatio < MIN_HEIGHT_RATIO;
  return wasLayoutWrong ? detectInArea(photo, wordBoxes) : boxes;
}

async function detectInArea(photo: GrayImage, layoutBoxes: readonly TextBox[]): Promise<TextBox[]> {
  if (layoutBoxes.length === 0) return [];
  const area = getTextArea(photo, layoutBoxes);
  const image = cropBox(photo, area, Math.ceil(area.width), Math.ceil(area.height));
  const pixelCount =
    area.width * area.height * (TARGET_BOX_HEIGHT / getMedianHeight(layoutBoxes)) ** 2;
  const boxes = await runDetector(image, clamp(pixelCount, MIN_PIXEL_COUNT, MAX_PIXEL_COUNT));
  return keepWidestBoxes(boxes).map(box => toPhotoBox(box, area));
}

async function detectLayout(photo: GrayImage): Promise<TextBox[]> {
  const aspectRatio = Math.max(photo.width / photo.height, photo.height / photo.width);
  const pixelCount = clamp(MIN_COARSE_SIDE ** 2 * aspectRatio, MIN_PIXEL_COUNT, MAX_PIXEL_COUNT);
  const coarseBoxes = (await runDetector(photo, pixelCount)).filter(isElongated);
  if (coarseBoxes.length >= MIN_COARSE_BOX_COUNT) return coarseBoxes;
  // Print that is too small for the coarse pass may still be legible.
  return (await runDetector(photo, MAX_PIXEL_COUNT)).filter(isElongated);
}

/** Converts a box found in the crop of `area` to the photo's coordinates. */
function toPhotoBox(box: TextBox, area: TextBox): TextBox {
  const offset = { x: box.center.x - area.width / 2, y: box.center.y - area.height / 2 };
  return { ...box, center: toImagePoint(area, offset), angle: box.angle + area.angle };
}

/** A patterned background can give thousands of specks. */
function keepWidestBoxes(boxes: readonly TextBox[]): TextBox[] {
  return boxes.toSorted((a, b) => b.width - a.width).slice(0, MAX_BOX_COUNT);
}
