import fc from 'fast-check';
import { UNITS } from './enums.ts';
import { convertAmount, fromBaseQuantity, toAmount, toBaseQuantity } from './units.ts';

test.each([
  [2, 'kg', 'g', 2000],
  [1, 'cup', 'ml', 240],
  [1, 'tbsp', 'tsp', 3],
  [700, 'ml', 'l', 0.7],
])('%d %s in %s is %d', (quantity, unit, targetUnit, expected) => {
  expect(convertAmount({ quantity, unit }, targetUnit)).toBe(expected);
});

test('mass does not convert to volume', () => {
  expect(convertAmount({ quantity: 100, unit: 'g' }, 'ml')).toBeNull();
});

test.each([
  [1, 'lb', { quantity: 453.592, unit: 'g' }],
  [0.5, 'dozen', { quantity: 6, unit: 'pcs' }],
  [1, 'gallon', { quantity: 3785.41, unit: 'ml' }],
])('%d %s converts on input', (quantity, unit, expected) => {
  expect(toAmount(quantity, unit)).toEqual(expected);
});

test('a base quantity survives a round trip through any unit', () => {
  const baseQuantities = fc.integer({ min: 1, max: 99_999_000 }).map(value => value / 1000);
  fc.assert(
    fc.property(
      baseQuantities,
      fc.constantFrom(...UNITS),
      (value, unit) => toBaseQuantity(fromBaseQuantity(value, unit), unit) === value,
    ),
  );
});

test.each([
  ['GB', 568.261],
  ['US', 473.176],
])('a pint in region %s is %d ml', (region, expected) => {
  expect(toAmount(1, 'pint', region)).toEqual({ quantity: expected, unit: 'ml' });
});
