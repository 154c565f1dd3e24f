import type { GrayImage } from '../decode/gray-image.js';
import type { TextBox } from '../detect/text-box.js';
import { getSum } from '../statistics.js';
import type { RecognizedText } from './decode-characters.js';
import { recognizeBox } from './recognize-box.js';

export interface RecognitionContext {
  image: GrayImage;
  widthScale: number;
  /** Returns true for text that makes sense on a receipt. */
  isPlausibleText: (text: string) => boolean;
}

/** Less confident readings are of logos, barcodes and print that shows through from the back. */
const MIN_CONFIDENCE = 0.5;
const CERTAIN_CONFIDENCE = 0.95;
/** The recognizer's mistakes change with the scale of the print. */
const RETRY_SCALES = [
  { width: 1.35, height: 1 },
  { width: 1.2, height: 1.25 },
];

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

async function recognizeCell(
  box: TextBox,
  { image, widthScale, isPlausibleText }: RecognitionContext,
): Promise<RecognizedText> {
  const reading = await recognizeBox(image, box, widthScale);
  const isDoubtful = reading.confidence < CERTAIN_CONFIDENCE && reading.text.length > 1;
  if (!isDoubtful || isPlausibleText(reading.text)) return reading;

  for (const { width, height } of RETRY_SCALES) {
    const retry = await recognizeBox(
      image,
      { ...box, height: box.height * height },
      widthScale * width,
    );
    if (isPlausibleText(retry.text)) return retry;
  }
  return reading;
}
