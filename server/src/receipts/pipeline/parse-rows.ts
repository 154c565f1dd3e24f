import type { CalendarDate } from '../../../../shared/dates.js';
import type { ParsedReceipt } from '../../../../shared/parsedLine.js';
import { assembleItems } from './assemble/assemble-items.js';
import { classifyRow, splitSummaryRow } from './classify/classify-row.js';
import { findPurchaseDate } from './classify/find-purchase-date.js';
import type { RecognizedText } from './recognize/decode-characters.js';
import { isProductName, resolveLine } from './resolve/resolve-line.js';

/** Both are beyond any receipt. They bound the time of the patterns and of the searches between rows. */
const MAX_ROW_COUNT = 800;
const MAX_ROW_LENGTH = 160;

/** Turns the recognized rows of a receipt, top to bottom, into its purchases. */
export function parseRows(allRows: readonly RecognizedText[], today: CalendarDate): ParsedReceipt {
  const rows = allRows
    .slice(0, MAX_ROW_COUNT)
    .map(row => ({ ...row, text: row.text.slice(0, MAX_ROW_LENGTH) }));
  const { items, subtotalCents } = assembleItems(
    rows.flatMap(splitSummaryRow).map(classifyRow),
    isProductName,
  );

  // A poster or a label can show a price too.
  const isReceipt =
    subtotalCents !== null ||
    (items.length > 1 && items.some(item => isProductName(item.description)));
  if (!isReceipt || items.length === 0) return { lines: [], subtotal: null, purchasedAt: null };

  return {
    lines: items.map(resolveLine),
    subtotal: subtotalCents === null ? null : subtotalCents / 100,
    purchasedAt: findPurchaseDate(
      rows.map(row => row.text),
      today,
    ),
  };
}
