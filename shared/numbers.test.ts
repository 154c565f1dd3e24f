import fc from 'fast-check';
import { parseNumber } from './numbers.ts';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 2,49 ', 2.49],
  ['.5', 0.5],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['0,125', 0.125],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1\u202f000', 1000],
  ['１２', 12],
])('%j is %d under either decimal separator', (text, expected) => {
  expect([parseNumber(text, '.'), parseNumber(text, ',')]).toEqual([expected, expected]);
});

test('the locale settles 1,000', () => {
  expect([parseNumber('1,000', '.'), parseNumber('1,000', ',')]).toEqual([1000, 1]);
});

test.each(['', 'two', '-1', '1e3', '1/0', '1.2.3', '1 2', 'Infinity'])(
  '%j is not a number',
  text => {
    expect(parseNumber(text)).toBeNull();
  },
);

test('any text gives null or a finite number that is not negative', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,/ -'½e"), maxLength: 30 });
  fc.assert(
    fc.property(texts, text => {
      const value = parseNumber(text);
      return value === null || (Number.isFinite(value) && value >= 0);
    }),
    { numRuns: 2000 },
  );
});
