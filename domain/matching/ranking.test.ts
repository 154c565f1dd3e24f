import fc from 'fast-check';
import {
  buildIngredient,
  buildRecipe,
  buildStock,
  indexStock,
  matchIngredients,
} from '../../test-utils/matching';
import { prepareRecipe } from './preparedRecipe';
import { getReadiness, rankRecipes } from './ranking';

function rankIds(recipes, items = []) {
  const matches = rankRecipes(recipes.map(prepareRecipe), 2, indexStock(items));
  return matches.map(({ recipe }) => recipe.id);
}

test('a recipe that uses urgent food ranks first', () => {
  const recipes = [
    buildRecipe({ title: 'Pilaf', ingredients: [buildIngredient('rice')] }),
    buildRecipe({ title: 'Saag', ingredients: [buildIngredient('spinach')] }),
  ];
  const items = [buildStock('rice', 1, 'kg'), buildStock('spinach', 1, 'kg', { daysLeft: 2 })];
  expect(rankIds(recipes, items)).toEqual(['Saag', 'Pilaf']);
});

test('a tie goes to the shorter time', () => {
  const recipes = [
    buildRecipe({ title: 'A', totalMinutes: 30 }),
    buildRecipe({ title: 'B', totalMinutes: 10 }),
  ];
  expect(rankIds(recipes)).toEqual(['B', 'A']);
});

test('equal times go by title, whatever its case and accents', () => {
  const recipes = ['Fig tart', 'Éclair', 'dal'].map(title => buildRecipe({ title }));
  expect(rankIds(recipes)).toEqual(['dal', 'Éclair', 'Fig tart']);
});

test('equal titles go by id', () => {
  expect(rankIds([buildRecipe({ id: 'b' }), buildRecipe({ id: 'a' })])).toEqual(['a', 'b']);
});

test.each([
  [['rice', 'salt'], 'cookNow'],
  [['rice', 'eggs', 'milk'], 'almost'],
  [['rice', 'eggs', 'milk', 'flour'], 'other'],
  [['eggs'], 'other'],
  [['salt', 'water'], 'other'],
])('with rice and salt in stock, %j is %s', (names, expected) => {
  const items = [buildStock('rice', 1, 'kg'), buildStock('salt', 1, 'kg')];
  const ingredients = names.map(name => buildIngredient(name));
  expect(getReadiness(matchIngredients(ingredients, items))).toBe(expected);
});

test('input order never changes the ranking', () => {
  const name = fc.constantFrom('rice', 'basmati rice', 'cheese', 'cheddar', 'eggs', 'milk', 'salt');
  const amount = [fc.constantFrom(1, 100, 250), fc.constantFrom('g', 'ml', 'pcs')];
  const items = fc
    .array(fc.tuple(name, ...amount, fc.record({ daysLeft: fc.integer({ min: -1, max: 9 }) })))
    .map(rows => rows.map((row, index) => ({ ...buildStock(...row), id: `item-${index}` })));
  const ingredients = fc.array(fc.tuple(name, ...amount).map(row => buildIngredient(...row)));
  const recipes = fc
    .array(fc.record({ ingredients, totalMinutes: fc.constantFrom(10, 20) }))
    .map(rows => rows.map((fields, index) => buildRecipe({ ...fields, id: `recipe-${index}` })));
  const withShuffledCopy = arbitrary =>
    arbitrary.chain(values =>
      fc.tuple(fc.constant(values), fc.shuffledSubarray(values, { minLength: values.length })),
    );

  fc.assert(
    fc.property(withShuffledCopy(recipes), withShuffledCopy(items), (recipeOrders, itemOrders) => {
      expect(rankIds(recipeOrders[1], itemOrders[1])).toEqual(
        rankIds(recipeOrders[0], itemOrders[0]),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
