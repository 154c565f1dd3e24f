import { buildIngredient, buildStock, matchIngredients } from '../../test-utils/matching';
import { proposeDeductions } from './deductionPreview';

function getRows(...parameters) {
  return proposeDeductions(matchIngredients(...parameters));
}

test('an item that serves two lines has one row with their sum', () => {
  const ingredients = [buildIngredient('butter', 100, 'g'), buildIngredient('butter', 50, 'g')];
  expect(getRows(ingredients, [buildStock('butter', 0.25, 'kg')])).toMatchObject([
    { kind: 'measured', defaultAmount: { quantity: 150, unit: 'g' } },
  ]);
});

test('a later purchase that is not needed has no row', () => {
  const items = [buildStock('rice', 500, 'g', { daysLeft: 5 }), buildStock('rice', 500, 'g')];
  expect(getRows([buildIngredient('rice', 200, 'g')], items)).toMatchObject([{ item: items[0] }]);
});

test('every purchase of another unit kind is offered, with no default amount', () => {
  const items = [buildStock('tomatoes', 600, 'g'), buildStock('tomatoes', 250, 'g')];
  expect(getRows([buildIngredient('tomatoes', 3, 'pcs')], items)).toMatchObject([
    { kind: 'unmeasured', defaultAmount: null },
    { kind: 'unmeasured', defaultAmount: null },
  ]);
});

test('an expired item is offered, with no default amount', () => {
  const items = [buildStock('milk', 1, 'l', { daysLeft: -1 })];
  expect(getRows([buildIngredient('milk', 200, 'ml')], items)).toMatchObject([
    { kind: 'expired', defaultAmount: null },
  ]);
});

test('a measured staple in stock is deducted', () => {
  const rows = getRows([buildIngredient('oil', 2, 'tbsp')], [buildStock('olive oil', 1, 'l')]);
  expect(rows).toMatchObject([{ defaultAmount: { quantity: 30, unit: 'ml' } }]);
});

test('a staple without an amount has no row', () => {
  expect(getRows([buildIngredient('salt')], [buildStock('salt', 500, 'g')])).toEqual([]);
});

test('stock that breaks a restriction has no row', () => {
  const items = [buildStock('chicken stock', 1, 'l')];
  expect(getRows([buildIngredient('stock', 200, 'ml')], items, { diets: ['vegan'] })).toEqual([]);
});

test.each([
  ['onions', [2, 'pcs'], [1.36, 'kg'], { quantity: 300, unit: 'g' }],
  ['onions', [2, 'pcs'], [200, 'g'], { quantity: 200, unit: 'g' }],
  ['carrots', [250, 'g'], [6, 'pcs'], { quantity: 3, unit: 'pcs' }],
  ['garlic', [10, 'g'], [1, 'pcs'], { quantity: 0.2, unit: 'pcs' }],
  ['carrots', [1, 'cup'], [6, 'pcs'], null],
  ['rice', [200, 'g'], [1, 'pcs'], null],
])('%s, %j of %j in stock, is estimated as %j', (name, needed, stocked, estimatedAmount) => {
  const rows = getRows([buildIngredient(name, ...needed)], [buildStock(name, ...stocked)]);
  expect(rows).toMatchObject([{ defaultAmount: null, estimatedAmount }]);
});

test('stock in spoons is deducted in spoons', () => {
  const rows = getRows([buildIngredient('cumin', 1, 'tbsp')], [buildStock('cumin', 20, 'tsp')]);
  expect(rows).toMatchObject([{ defaultAmount: { quantity: 3, unit: 'tsp' } }]);
});
