import { describe, expect, it } from 'vitest';
import { getPrices, parseText } from '../../../../test/receipts/parse-text.js';

describe('weights and multipliers', () => {
  it.each([
    ['below the item', ['LEEKS  1.00', 'CARROTS  3.00', '1.5 kg @ 2.00/kg', 'BREAD  2.00']],
    ['above the item', ['LEEKS  1.00', '1.5 kg @ 2.00/kg', 'CARROTS  3.00', 'BREAD  2.00']],
    ['below, with the price', ['LEEKS  1.00', 'CARROTS', '1.5 kg @ 2.00/kg  3.00', 'BREAD  2.00']],
    ['above, with the price', ['LEEKS  1.00', '1.5 kg @ 2.00/kg  3.00', 'CARROTS', 'BREAD  2.00']],
    ['on the same row', ['LEEKS  1.00', 'CARROTS 1.5 kg @ 2.00/kg  3.00', 'BREAD  2.00']],
    [
      'after a tare row',
      ['LEEKS  1.00', 'CARROTS', 'TARE 0.01 kg', '1.5 kg @ 2.00/kg  3.00', 'BREAD  2.00'],
    ],
  ])('attaches a weight printed %s', (_, rows) => {
    expect(parseText(...rows).lines).toMatchObject([
      { name: 'Leeks', unit: 'pcs', price: 1 },
      { name: 'Carrots', quantity: 1.5, unit: 'kg', price: 3 },
      { name: 'Bread', unit: 'pcs', price: 2 },
    ]);
  });

  it('follows the side that other multipliers are on when both neighbours cost the same', () => {
    const { lines } = parseText('2 @ 2.00', 'RICE  4.00', 'BREAD  3.00', '3 @ 1.00', 'PASTA  3.00');
    expect(lines.map(line => line.quantity)).toEqual([2, 1, 3]);
  });

  it.each(['34.29', '304.29', '30  4.29', '4.29 each'])(
    'recovers the count from "%s"',
    multiplier => {
      const { lines } = parseText('BREAD  2.00', multiplier, 'RICE  12.87');
      expect(lines.map(line => line.quantity)).toEqual([1, 3]);
    },
  );

  it('attaches a multiplier across the second row of a description', () => {
    const { lines } = parseText(
      'Baked Beans In Tomato  2.80',
      'Sauce 415g',
      '1.40 each',
      'TOTAL  2.80',
    );
    expect(lines).toMatchObject([{ name: 'Baked beans', quantity: 830, unit: 'g' }]);
  });

  it('takes no price from the terms of an offer', () => {
    const receipt = parseText('PASTA', '$2.99 ea or 2/$5.00', '1 @ $2.99 ea  2.99', 'TOTAL  2.99');
    expect(getPrices(receipt)).toEqual([2.99]);
  });

  it('reads a leading number as a quantity', () => {
    const { lines } = parseText('1 RICE  4.00', '2 BREAD  3.00', '1 PASTA  3.00');
    expect(lines.map(line => line.quantity)).toEqual([1, 2, 1]);
  });

  it('does not read line numbers as quantities', () => {
    const { lines } = parseText('1 RICE  4.00', '2 BREAD  3.00', '3 PASTA  3.00', '4 TEA  2.00');
    expect(lines.map(line => line.quantity)).toEqual([1, 1, 1, 1]);
  });

  it('joins a description that wraps to a second row', () => {
    const { lines } = parseText('British Semi Skimmed  £1.45', 'Milk 2 Pints', 'TOTAL  £1.45');
    expect(lines).toMatchObject([{ name: 'Semi-skimmed milk', quantity: 1137, unit: 'ml' }]);
  });
});

describe('discounts', () => {
  it('subtracts a discount from the item above it', () => {
    const { lines } = parseText('RICE  4.00', 'COUPON  0.50-', 'BREAD  3.00');
    expect(lines).toMatchObject([
      { price: 3.5, discount: 0.5 },
      { price: 3, discount: 0 },
    ]);
  });

  it('subtracts a discount from the item that it names', () => {
    expect(getPrices(parseText('RICE  4.00', 'BREAD  3.00', 'RICE OFFER  -0.50'))).toEqual([
      3.5, 3,
    ]);
  });

  it('subtracts a discount from the item whose code it gives', () => {
    const receipt = parseText(
      '111222 RICE  4.00',
      '333444 BREAD  3.00',
      '0000987654 /111222  0.50-',
    );
    expect(getPrices(receipt)).toEqual([3.5, 3]);
  });

  it('spreads a multi-buy saving that exceeds one price', () => {
    expect(getPrices(parseText('RICE  2.00', 'BREAD  1.00', 'MULTIBUY  -1.50'))).toEqual([1.5, 0]);
  });

  it('does not subtract a saving that the price includes', () => {
    const receipt = parseText(
      'RICE  3.50',
      'Regular Price  4.00',
      'Card Savings  0.50-',
      'BREAD  3.00',
    );
    expect(getPrices(receipt)).toEqual([3.5, 3]);
  });

  it('subtracts an unsigned saving when the total requires it', () => {
    expect(getPrices(parseText('RICE  4.00', 'SAVINGS  0.50', 'TOTAL  3.50'))).toEqual([3.5]);
  });

  it('takes a discount after the subtotal off both its item and the subtotal', () => {
    const receipt = parseText(
      'RICE  4.00',
      'BREAD  3.00',
      'SUBTOTAL  7.00',
      'RICE  -0.50',
      'TOTAL  6.50',
    );
    expect(receipt).toMatchObject({ lines: [{ price: 3.5 }, { price: 3 }], subtotal: 6.5 });
  });
});

describe('voids', () => {
  it.each([
    [['** VOIDED ENTRY **', 'RICE  4.00-']],
    [['VOID RICE  -4.00']],
    [['RICE  -4.00']],
    [['ITEM CANCELLED', 'RICE  4.00']],
  ])('removes the item cancelled by %j', voidRows => {
    const { lines } = parseText('RICE  4.00', 'BREAD  3.00', ...voidRows, 'TOTAL  3.00');
    expect(lines).toMatchObject([{ name: 'Bread', price: 3 }]);
  });
});

describe('the subtotal', () => {
  it('is the total less added tax when none is printed', () => {
    expect(parseText('RICE  4.00', 'TAX  0.32', 'BALANCE  4.32').subtotal).toBe(4);
  });

  it('is the total when tax is included', () => {
    expect(parseText('RICE  4.40', 'TOTAL  4.40', 'GST INCLUDED  0.40').subtotal).toBe(4.4);
  });

  it('is the last one when the cashier scanned more items', () => {
    const receipt = parseText('RICE  4.00', 'SUBTOTAL  4.00', 'BREAD  3.00', 'SUBTOTAL  7.00');
    expect(receipt).toMatchObject({ lines: [{ price: 4 }, { price: 3 }], subtotal: 7 });
  });

  it('is read from a row that also holds the tax', () => {
    expect(parseText('RICE  4.00', '**** TAX  .32  BAL  4.32').subtotal).toBe(4);
  });

  it('is recognized by its amount when its label is misread', () => {
    const receipt = parseText(
      'RICE  4.00',
      'BREAD  3.00',
      'TEA  2.00',
      'JAM  1.50',
      'XQZTAI  10.50',
    );
    expect(receipt).toMatchObject({ lines: { length: 4 }, subtotal: 10.5 });
  });

  it('is not a product that happens to cost as much as those above it', () => {
    const receipt = parseText(
      'RICE  4.00',
      'BREAD  3.00',
      'TEA  2.00',
      'JAM  1.50',
      'SALMON  10.50',
    );
    expect(receipt.lines).toHaveLength(5);
  });

  it('is not needed to keep a coded product whose price was not read', () => {
    expect(getPrices(parseText('111222 RICE  4.00', '333444 BREAD', '555666 TEA  2.00'))).toEqual([
      4,
      null,
      2,
    ]);
  });

  it('supplies no price when much of the receipt is outside the photo', () => {
    expect(getPrices(parseText('RICE  4.00', 'BREAD', 'SUBTOTAL  59.00'))).toEqual([4, null]);
  });

  it('supplies the one price that was not read', () => {
    expect(getPrices(parseText('RICE  4.00', 'BREAD', 'TEA  2.00', 'SUBTOTAL  9.00'))).toEqual([
      4, 3, 2,
    ]);
  });

  it('repairs the one digit that explains the difference', () => {
    expect(getPrices(parseText('RICE  4.89', 'TEA  2.15', 'SUBTOTAL  6.54'))).toEqual([4.39, 2.15]);
  });

  it('repairs nothing when either of two digits could be wrong', () => {
    expect(getPrices(parseText('RICE  4.89', 'TEA  2.85', 'SUBTOTAL  7.24'))).toEqual([4.89, 2.85]);
  });

  it('repairs a pound sign that was read as a digit', () => {
    expect(getPrices(parseText('RICE  21.20', 'TEA  2.15', 'TOTAL  3.35'))).toEqual([1.2, 2.15]);
  });
});
