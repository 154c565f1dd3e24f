import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { UNITS } from '../../../../shared/enums.js';
import {
  MAX_NAME_LENGTH,
  MAX_PRICE,
  MAX_QUANTITY,
  MIN_QUANTITY,
} from '../../../../shared/limits.js';
import { isIncludedByDefault } from '../../../../shared/parsedLine.js';
import { getPrices, parseText, TODAY } from '../../../test/receipts/parse-text.js';
import { parseRows } from './parse-rows.js';

const SEED = 20260620;

const fragment = fc.oneof(
  fc.constantFrom(
    'MILK',
    'EGGS',
    'CHKN',
    'TOTAL',
    'SUBTOTAL',
    'TAX',
    'VOID',
    'COUPON',
    'FROZEN',
    'constructor',
  ),
  fc.constantFrom(
    '@',
    'x',
    '/',
    '-',
    '$',
    '£',
    'lb',
    'kg',
    'g',
    'CT',
    'GAL',
    'for',
    'Qty',
    '0',
    '0.00',
    '06/18/26',
  ),
  fc.nat(99_999).map(String),
  fc.nat(999_999).map(cents => (cents / 100).toFixed(2)),
  fc.string({ unit: 'binary', maxLength: 6 }),
);
const row = fc
  .tuple(fc.array(fragment, { maxLength: 7 }), fc.constantFrom('', ' ', '  '))
  .map(([fragments, separator]) => fragments.join(separator));

function expectInRange(value: number, min: number, max: number): void {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

describe('parseRows', () => {
  it('returns no line for the header, the totals or the payment', () => {
    const receipt = parseText(
      'ORANGE GROVE MARKET',
      'TEL 555.010.2030',
      'RICE  4.00',
      'BREAD  3.00',
      'SUBTOTAL  7.00',
      'TAX  0.50',
      'TOTAL  7.50',
      'CASH  10.00',
      'WIN A TURKEY WORTH 25.00',
    );
    expect(getPrices(receipt)).toEqual([4, 3]);
  });

  it('returns no lines for text without prices', () => {
    expect(parseText('Shopping', 'milk', 'eggs').lines).toEqual([]);
  });

  it('returns no lines for a single price tag', () => {
    expect(parseText('Sweet strawberries  2.99').lines).toEqual([]);
  });

  it('leaves a line unchecked when its print was barely legible', () => {
    const rows = [
      { text: 'RICE  4.00', confidence: 0.45 },
      { text: 'BREAD  3.00', confidence: 0.98 },
    ];
    expect(parseRows(rows, TODAY).lines.map(isIncludedByDefault)).toEqual([false, true]);
  });

  it('returns only values within the limits, whatever the rows', () => {
    fc.assert(
      fc.property(fc.array(row, { maxLength: 12 }), rows => {
        const { lines, subtotal } = parseText('RICE  4.00', ...rows, 'TOTAL  9.00');
        expectInRange(subtotal ?? 0, 0, MAX_PRICE);
        for (const line of lines) {
          expectInRange(line.name.length, 1, MAX_NAME_LENGTH);
          expectInRange(line.quantity, MIN_QUANTITY, MAX_QUANTITY);
          expectInRange(line.price ?? 0, 0, MAX_PRICE);
          expectInRange(line.discount, 0, MAX_PRICE);
          expectInRange(line.confidence, 0, 1);
          expect(UNITS).toContain(line.unit);
        }
      }),
      { seed: SEED, numRuns: 500 },
    );
  });

  it('stops reading after the row limit', () => {
    const rows = Array.from({ length: 100_000 }, (_, index) => ({
      text: index % 2 ? 'COUPON  -0.10' : 'TEA  2.00',
      confidence: 1,
    }));
    expect(parseRows(rows, TODAY).lines).toHaveLength(400);
  });

  // Backtracking or quadratic work on rows this long would exceed the test's timeout many times over.
  it.each(['1', '1.', '1 ', ' ', 'A', 'A ', '1.00 ', '-', 'CASH', '2 @ ', 'MAY '])(
    'reads past a row of "%s" repeated a million times',
    unit => {
      const { lines } = parseText('RICE  4.00', unit.repeat(1_000_000), 'TOTAL  4.00');
      expect(lines[0]).toMatchObject({ name: 'Rice', price: 4 });
    },
  );
});
