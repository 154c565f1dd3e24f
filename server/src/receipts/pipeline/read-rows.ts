import { isPricedRow } from './assemble/split-sections.js';
import { classifyRow } from './classify/classify-row.js';
import { containsDate } from './classify/find-purchase-date.js';
import type { GrayImage } from './decode/gray-image.js';
import { detectText } from './detect/detect-text.js';
import { flipBox } from './detect/text-box.js';
import { groupRows } from './group/group-rows.js';
import type { RecognizedText } from './recognize/decode-characters.js';
import { measurePrint } from './recognize/measure-print.js';
import { recognizeRow } from './recognize/recognize-row.js';
import { isProductName } from './resolve/resolve-line.js';

/** A page with this much text before any price is no receipt. */
const MAX_HEADER_BOX_COUNT = 120;

/**
 * Returns the printed rows, top to bottom. Recognition takes most of a receipt's time, so it stops
 * once the total and the date have been read.
 */
export async function readRows(image: GrayImage): Promise<RecognizedText[]> {
  const boxes = await detectText(image);
  const { isUpsideDown, widthScale } = await measurePrint(image, boxes);

  const rows: RecognizedText[] = [];
  let boxCount = 0;
  let hasItem = false;
  let hasTotal = false;
  let hasDate = false;
  for (const rowBoxes of groupRows(isUpsideDown ? boxes.map(flipBox) : boxes)) {
    const row = await recognizeRow(rowBoxes, {
      image,
      widthScale,
      interpretText: text => hasTotal || interpretText(text),
    });
    if (row.text === '') continue;
    rows.push(row);

    const classifiedRow = classifyRow(row);
    hasItem ||= isPricedRow(classifiedRow);
    hasTotal ||= hasItem && classifiedRow.kind === 'total' && classifiedRow.cents !== null;
    hasDate ||= containsDate(row.text);
    boxCount += rowBoxes.length;
    if ((hasTotal && hasDate) || (!hasItem && boxCount > MAX_HEADER_BOX_COUNT)) break;
  }
  return rows;
}

/** See `RecognitionContext.interpretText`. */
function interpretText(text: string): number | boolean {
  const { kind, description, code, cents } = classifyRow({ text, confidence: 1 });
  if (kind === 'item') return isProductName(description);
  return cents ?? (kind !== 'other' || code !== null || !/\d/.test(text));
}
