import type { CalendarDate } from '../../../../shared/dates.js';
import type { ParsedLine, ParsedReceipt } from '../../../../shared/parsedLine.js';
import type { RecognizedText } from './recognize/decode-characters.js';

export function parseRows(rows: readonly RecognizedText[], _today: CalendarDate): ParsedReceipt {
  const lines: ParsedLine[] = [];
  for (const { text, confidence } of rows) {
    const [, rawText, price] = /^(.*[a-z].*?)\s+[$£€]?(\d+\.\d\d)\b/i.exec(text) ?? [];
    if (!rawText) continue;
    if (/total/i.test(rawText)) return { lines, subtotal: Number(price), purchasedAt: null };
    lines.push({
      rawText,
      name: rawText.charAt(0) + rawText.slice(1, 60).toLowerCase(),
      quantity: 1,
      unit: 'pcs',
      isPackCount: true,
      price: Number(price),
      discount: 0,
      confidence,
      isFood: !/\b(bag|fee)\b/i.test(rawText),
      location: null,
      useBy: null,
    });
  }
  return { lines, subtotal: null, purchasedAt: null };
}
