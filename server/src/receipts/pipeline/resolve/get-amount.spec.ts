import { describe, expect, it } from 'vitest';
import { parseProduct, parseText } from '../../../../test/receipts/parse-text.js';

describe('amounts', () => {
  it.each([
    ['RICE 1KG', 1, 'kg'],
    ['HAM 80GR', 80, 'g'],
    ['CARROTS 2#', 907.184, 'g'],
    ['CHEDDAR 8OZ', 226.796, 'g'],
    ['CHEDDAR 80Z', 226.796, 'g'],
    ['ORANGE JUICE 64OZ', 1892.704, 'ml'],
    ['MILK 1/2 GAL', 1892.705, 'ml'],
    ['MILK 4 PINTS', 2273, 'ml'],
    ['WINE 75CL', 750, 'ml'],
    ['COLA 6X330ML', 1980, 'ml'],
    ['TOMATOES 2 x 400g', 800, 'g'],
    ['EGGS 18CT', 18, 'pcs'],
    ['EGGS DOZEN', 12, 'pcs'],
    ['EGGS X6', 6, 'pcs'],
    ['12 EGGS', 12, 'pcs'],
    ['EGGS 12pk 700g', 12, 'pcs'],
  ])('reads "%s" as %d %s', (description, quantity, unit) => {
    expect(parseProduct(description)).toMatchObject({ quantity, unit, isPackCount: false });
  });

  it('counts one pack when no size is printed', () => {
    expect(parseProduct('MILK 2%')).toMatchObject({ quantity: 1, unit: 'pcs', isPackCount: true });
  });

  it('counts loose produce in pieces', () => {
    const { lines } = parseText('BANANAS  0.75', '3 @ 0.25', 'TOTAL  0.75');
    expect(lines).toMatchObject([{ quantity: 3, unit: 'pcs', isPackCount: false }]);
  });

  it('multiplies the size by the number of packs', () => {
    const { lines } = parseText('RICE 500G  3.00', '3 @ 1.00', 'TOTAL  3.00');
    expect(lines).toMatchObject([{ quantity: 1500, unit: 'g' }]);
  });
});
