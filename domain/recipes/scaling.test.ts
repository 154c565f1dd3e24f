import fc from 'fast-check';
import { UNITS } from '../../shared/enums';
import { scaleIngredient } from './scaling';

test.each([
  ['doubles 200 g', 200, 'g', 2, 4, 400],
  ['keeps 125 g unrounded at the base servings', 125, 'g', 4, 4, 125],
  ['rounds to two significant figures', 125, 'g', 2, 6, 380],
  ['rounds a fraction to two significant figures', 1, 'tbsp', 3, 2, 0.67],
  ['rounds an exact half up', 1.15, 'l', 2, 6, 3.5],
  ['keeps 0.5 tsp above zero from 12 servings to 1', 0.5, 'tsp', 12, 1, 0.042],
  ['rounds 1 lemon up to a half from 12 servings to 1', 1, 'pcs', 12, 1, 0.5],
  ['rounds pieces up to the next half', 3, 'pcs', 4, 3, 2.5],
  ['leaves an exact number of pieces', 0.1, 'pcs', 1, 15, 1.5],
])('%s', (_title, quantity, unit, baseServings, servings, expected) => {
  expect(scaleIngredient({ quantity, unit }, baseServings, servings)).toEqual({
    quantity: expected,
    unit,
  });
});

test('an ingredient without a quantity has no amount', () => {
  expect(scaleIngredient({ quantity: null, unit: null }, 2, 4)).toBeNull();
});

test('a quantity without a unit counts pieces', () => {
  expect(scaleIngredient({ quantity: 2, unit: null }, 2, 4)).toEqual({ quantity: 4, unit: 'pcs' });
});

test('a scaled amount is never zero', () => {
  const servingCount = fc.integer({ min: 1, max: 24 });
  fc.assert(
    fc.property(
      fc.double({ min: 0.01, max: 99_999, noNaN: true }),
      fc.constantFrom(...UNITS),
      servingCount,
      servingCount,
      (quantity, unit, baseServings, servings) => {
        const amount = scaleIngredient({ quantity, unit }, baseServings, servings);
        expect(amount.quantity).toBeGreaterThan(0);
      },
    ),
    { seed: 1 },
  );
});
