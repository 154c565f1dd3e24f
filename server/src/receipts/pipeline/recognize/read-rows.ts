import type { GrayImage } from '../decode/gray-image.js';
import { detectText } from '../detect/detect-text.js';
import { groupRows } from '../group/group-rows.js';
import type { RecognizedText } from './decode-characters.js';
import { orientBoxes } from './orient-boxes.js';
import { recognizeBox } from './recognize-box.js';

export async function readRows(photo: GrayImage): Promise<RecognizedText[]> {
  const detectedText = await detectText(photo);
  const rows: RecognizedText[] = [];
  for (const boxes of groupRows(await orientBoxes(detectedText))) {
    const cells = await Promise.all(boxes.map(box => recognizeBox(detectedText.image, box)));
    rows.push({
      text: cells.map(cell => cell.text).join('  '),
      confidence: Math.min(...cells.map(cell => cell.confidence)),
    });
  }
  return rows;
}
