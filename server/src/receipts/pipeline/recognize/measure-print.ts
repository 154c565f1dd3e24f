import type { GrayImage } from '../decode/gray-image.js';
import { flipBox, type TextBox } from '../detect/text-box.js';
import { clamp, getMean, getMedian } from '../statistics.js';
import { recognizeBox } from './recognize-box.js';

const SAMPLE_COUNT = 4;
/** Long enough to hold a word, short enough to be read quickly. */
const SAMPLE_ASPECT_RATIO = 6;
/** Upside-down text never reads this well. */
const UPRIGHT_CONFIDENCE = 0.93;
/** In box heights. Recognition time grows with width, so wider print is condensed to this. */
const CHARACTER_WIDTH = 0.34;
const MIN_WIDTH_SCALE = 0.65;
const MAX_WIDTH_SCALE = 1;

export interface PrintProperties {
  isUpsideDown: boolean;
  /** The horizontal scale at which to recognize the print. */
  widthScale: number;
}

/** Reads a few boxes to learn which way up the print is, and how wide its characters are. */
export async function measurePrint(
  image: GrayImage,
  boxes: readonly TextBox[],
): Promise<PrintProperties> {
  const getDistance = (box: TextBox) => Math.abs(box.width / box.height - SAMPLE_ASPECT_RATIO);
  const sample = boxes.toSorted((a, b) => getDistance(a) - getDistance(b)).slice(0, SAMPLE_COUNT);

  async function readSample(isUpsideDown: boolean) {
    const confidences: number[] = [];
    const characterWidths: number[] = [];
    for (const box of sample) {
      const { text, confidence } = await recognizeBox(image, isUpsideDown ? flipBox(box) : box, 1);
      confidences.push(confidence);
      characterWidths.push(box.width / box.height / (text.length + 1));
    }
    const widthScale = clamp(
      CHARACTER_WIDTH / getMedian(characterWidths),
      MIN_WIDTH_SCALE,
      MAX_WIDTH_SCALE,
    );
    return { isUpsideDown, widthScale, confidence: getMean(confidences) };
  }

  const upright = await readSample(false);
  if (upright.confidence >= UPRIGHT_CONFIDENCE) return upright;
  const flipped = await readSample(true);
  return flipped.confidence > upright.confidence ? flipped : upright;
}
