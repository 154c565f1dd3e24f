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

/**
 * Returns the printed rows, top to bottom. Recognition takes most of a receipt's time, so it stops
 * once the total and the date have been read.
 */
export async function readRows(photo: GrayImage): Promise<RecognizedText[]> {
  const { image, boxes } = await detectText(photo);
  const { isUpsideDown, widthScale } = await measurePrint({ image, boxes });

  const rows: RecognizedText[] = [];
  let hasItem = false;
  let hasTotal = false;
  let hasDate = false;
  for (const rowBoxes of groupRows(isUpsideDown ? boxes.map(flipBox) : boxes)) {
    const row = await recognizeRow(rowBoxes, {
      image,
      widthScale,
      isPlausibleText: text => hasTotal || isPlausibleText(text),
    });
    if (row.text === '') continue;
    rows.push(row);

    const classifiedRow = classifyRow(row);
    hasItem ||= isPricedRow(classifiedRow);
    hasTotal ||= hasItem && classifiedRow.kind === 'total' && classifiedRow.cents !== null;
    hasDate ||= containsDate(row.text);
    if (hasTotal && hasDate) break;
  }
  return rows;
}

function isPlausibleText(text: string): boolean {
  const { kind, description, code } = classifyRow({ text, confidence: 1 });
  if (kind === 'item') return isProductName(description);
  return kind !== 'other' || code !== null || !/\d/.test(text);
}
