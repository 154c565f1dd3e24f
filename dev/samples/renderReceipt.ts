import { toCalendarDate } from '../../shared/dates';
import { SAMPLE_RECEIPTS, type SampleReceipt, type SampleReceiptName } from './receipts';

export const TABLE_COLOR = '#4a382c';

const IMAGE_WIDTH = 1080;
const TABLE_MARGIN = 150;
const PAPER_PADDING = 56;
const ROW_HEIGHT = 54;
const COLUMN_COUNT = 32;
const FONT = '34px "DejaVu Sans Mono", Menlo, Consolas, monospace';

function formatPriceRow(description: string, price: number): string {
  return description + price.toFixed(2).padStart(COLUMN_COUNT - description.length);
}

function formatRows({ storeName, lines }: SampleReceipt): string[] {
  const subtotal = lines.reduce((sum, [, price]) => sum + price, 0);
  return [
    storeName,
    toCalendarDate(new Date()),
    '',
    ...lines.map(([description, price]) => formatPriceRow(description, price)),
    '',
    formatPriceRow('SUBTOTAL', subtotal),
    formatPriceRow('TAX', 0),
    formatPriceRow('TOTAL', subtotal),
    formatPriceRow('VISA', subtotal),
    '',
    'THANK YOU',
  ];
}

/** Draws a till receipt, dated today, lying on a table. */
export function renderReceipt(name: SampleReceiptName): HTMLCanvasElement {
  const rows = formatRows(SAMPLE_RECEIPTS[name]);
  const paperHeight = rows.length * ROW_HEIGHT + 2 * PAPER_PADDING;
  const canvas = document.createElement('canvas');
  canvas.width = IMAGE_WIDTH;
  canvas.height = paperHeight + 2 * TABLE_MARGIN;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');

  context.fillStyle = TABLE_COLOR;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#f8f6f1';
  context.fillRect(TABLE_MARGIN, TABLE_MARGIN, IMAGE_WIDTH - 2 * TABLE_MARGIN, paperHeight);

  context.fillStyle = '#26221f';
  context.font = FONT;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  rows.forEach((row, index) => {
    context.fillText(
      row,
      IMAGE_WIDTH / 2,
      TABLE_MARGIN + PAPER_PADDING + (index + 0.5) * ROW_HEIGHT,
    );
  });
  return canvas;
}
