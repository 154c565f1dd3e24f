import type { DetectedText } from '../detect/detect-text.js';
import { flipBox, type TextBox } from '../detect/text-box.js';
import { getMean } from '../statistics.js';
import { recognizeBox } from './recognize-box.js';

const SAMPLE_COUNT = 4;
/** Long enough to hold a word, short enough to be read quickly. */
const SAMPLE_ASPECT_RATIO = 7;
/** Upside-down text never reads this well. */
const UPRIGHT_CONFIDENCE = 0.93;

/** Returns the boxes, flipped if a sample of them reads better upside down. */
export async function orientBoxes({ image, boxes }: DetectedText): Promise<TextBox[]> {
  const getDistance = (box: TextBox) => Math.abs(box.width / box.height - SAMPLE_ASPECT_RATIO);
  const sample = [...boxes].sort((a, b) => getDistance(a) - getDistance(b)).slice(0, SAMPLE_COUNT);

  async function getConfidence(sampleBoxes: TextBox[]): Promise<number> {
    const readings = await Promise.all(sampleBoxes.map(box => recognizeBox(image, box)));
    return getMean(readings.map(reading => reading.confidence));
  }

  const confidence = await getConfidence(sample);
  const isUpright =
    confidence >= UPRIGHT_CONFIDENCE || confidence >= (await getConfidence(sample.map(flipBox)));
  return isUpright ? boxes : boxes.map(flipBox);
}
