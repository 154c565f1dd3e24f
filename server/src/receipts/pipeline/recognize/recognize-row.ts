import type { GrayImage } from '../decode/gray-image.js';
import type { TextBox } from '../detect/text-box.js';
import { getSum } from '../statistics.js';
import type { RecognizedText } from './decode-characters.js';
import { recognizeBox } from './recognize-box.js';

export interface RecognitionContext {
  image: GrayImage;
  widthScale: number;
  /** Returns the amount of a price, true for other text that makes sense on a receipt, else false. */
  interpretText: (text: string) => number | boolean;
}

/** Less confident readings are of logos, barcodes and print that shows through from the back. */
const MIN_CONFIDENCE = 0.5;
const CERTAIN_CONFIDENCE = 0.95;
/** The recognizer's mistakes change with the scale of the print. */
const RETRY_SCALES = [
  { width: 1.35, height: 1 },
  { width: 1.3, height: 1.25 },
  { width: 1, height: 0.85 },
  { width: 1.7, height: 1.1 },
];
/** Prices are short, and so cheap to read again. */
const MAX_PRICE_ASPECT_RATIO = 4.5;
const DESCRIPTION_RETRY_COUNT = 2;

/** Reads the boxes of one row, and joins their texts with two spaces. */
export async function recognizeRow(
  boxes: readonly TextBox[],
  context: RecognitionContext,
): Promise<RecognizedText> {
  const cells: RecognizedText[] = [];
  for (const box of boxes) {
    const cell = await recognizeCell(box, context);
    if (cell.confidence >= MIN_CONFIDENCE) cells.push(cell);
  }
  const characterCount = getSum(cells.map(cell => cell.text.length));
  return {
    text: cells.map(cell => cell.text).join('  '),
    confidence: getSum(cells.map(cell => (cell.confidence * cell.text.length) / characterCount)),
  };
}

/** Reads a doubtful box again: text until it makes sense, and a price for a vote among the readings. */
async function recognizeCell(
  box: TextBox,
  { image, widthScale, interpretText }: RecognitionContext,
): Promise<RecognizedText> {
  const first = await recognizeBox(image, box, widthScale);
  if (first.confidence >= CERTAIN_CONFIDENCE || first.text.length <= 1) return first;

  const isShort = box.width <= MAX_PRICE_ASPECT_RATIO * box.height;
  const readings = [{ ...first, meaning: interpretText(first.text) }];
  for (const { width, height } of RETRY_SCALES.slice(
    0,
    isShort ? undefined : DESCRIPTION_RETRY_COUNT,
  )) {
    if (readings.some(({ meaning }) => meaning === true || (meaning !== false && !isShort))) break;
    const retry = await recognizeBox(
      image,
      { ...box, height: box.height * height },
      widthScale * width,
    );
    readings.push({ ...retry, meaning: interpretText(retry.text) });
  }

  const getVotes = (meaning: number | boolean) =>
    getSum(
      readings.map(reading =>
        meaning !== false && reading.meaning === meaning ? reading.confidence : 0,
      ),
    );
  return readings.reduce((best, reading) =>
    getVotes(reading.meaning) > getVotes(best.meaning) ? reading : best,
  );
}
