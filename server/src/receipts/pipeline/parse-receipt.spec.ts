import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { isIncludedByDefault } from '../../../../shared/parsedLine.js';
import { getPrices, TODAY } from '../../../test/receipts/parse-text.js';
import {
  renderReceipt,
  type PrintedRow,
  type RenderOptions,
} from '../../../test/receipts/render-receipt.js';
import { parseReceipt } from './parse-receipt.js';

const ROWS: PrintedRow[] = [
  ['HILLSIDE MARKET'],
  [''],
  ['WHOLE MILK 1L', '1.29'],
  ['CHKN BREAST', '6.45'],
  ['BANANAS', '0.98'],
  ['LRG EGGS 12CT', '3.49'],
  ['BASMATI RICE', '2.75'],
  ['BAG FEE', '0.10'],
  [''],
  ['TOTAL', '15.06'],
  ['06/18/2026 14:02'],
];
const PRICES = [1.29, 6.45, 0.98, 3.49, 2.75, 0.1];
const NAMES = ['Whole milk', 'Chicken breasts', 'Bananas', 'Eggs', 'Basmati rice', 'Bag fee'];

describe('parseReceipt', () => {
  it('returns five checked foods and an unchecked bag fee', async () => {
    const { lines } = await parseReceipt(await renderReceipt(ROWS), TODAY);
    expect(lines.map(isIncludedByDefault)).toEqual([true, true, true, true, true, false]);
    expect(lines.at(-1)).toMatchObject({ name: 'Bag fee', isFood: false });
  });

  it('returns the subtotal and the purchase date', async () => {
    const receipt = await parseReceipt(await renderReceipt(ROWS), TODAY);
    expect(receipt).toMatchObject({ subtotal: 15.06, purchasedAt: '2026-06-18' });
  });

  it.each<[string, RenderOptions]>([
    ['skewed', { degrees: 9, margin: 3 }],
    ['diagonal', { degrees: -40, margin: 3 }],
    ['sideways', { degrees: 90 }],
    ['upside down', { degrees: 180 }],
    ['curled', { curl: 1 }],
    ['half in shadow', { hasShadow: true }],
    ['small on a patterned table', { margin: 24 }],
    ['low in resolution', { fontSize: 12 }],
    ['a dark screenshot', { isDarkMode: true, fontFamily: 'sans-serif' }],
  ])('pairs names and prices on a receipt that is %s', async (_, options) => {
    const receipt = await parseReceipt(await renderReceipt(ROWS, options), TODAY);
    expect(receipt.lines.map(line => line.name)).toEqual(NAMES);
    expect(getPrices(receipt)).toEqual(PRICES);
  });

  it('reads a 50-megapixel photo', async () => {
    const photo = await sharp(await renderReceipt(ROWS))
      .resize(8160, 6144, { fit: 'contain' })
      .toBuffer();
    expect(getPrices(await parseReceipt(photo, TODAY))).toEqual(PRICES);
  });

  it('returns no lines for a photo without text', async () => {
    const photo = await renderReceipt([], { margin: 10 });
    expect(await parseReceipt(photo, TODAY)).toEqual({
      lines: [],
      subtotal: null,
      purchasedAt: null,
    });
  });

  it('returns no lines for a photo of a shopping list', async () => {
    const photo = await renderReceipt([['Shopping'], ['2 onions'], ['milk'], ['eggs']]);
    expect((await parseReceipt(photo, TODAY)).lines).toEqual([]);
  });

  it.each([
    [1, 1],
    [1, 20_000],
    [20_000, 1],
  ])('returns no lines for an image of %d × %d pixels', async (width, height) => {
    const image = await sharp({ create: { width, height, channels: 3, background: 'white' } })
      .png()
      .toBuffer();
    expect((await parseReceipt(image, TODAY)).lines).toEqual([]);
  });
});
