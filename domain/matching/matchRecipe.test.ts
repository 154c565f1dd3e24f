import { buildIngredient, buildStock, matchIngredients } from '../../test-utils/matching';
import { explainMatch } from './explanation';

const spinach = buildIngredient('spinach', 300, 'g');
const rice = buildIngredient('rice', 200, 'g');

describe('score', () => {
  test.each([
    [0, 110],
    [3, 110],
    [4, 105],
    [7, 105],
    [8, 100],
  ])('an item with %i days left scores %i', (daysLeft, expected) => {
    const items = [buildStock('spinach', 300, 'g', { daysLeft })];
    expect(matchIngredients([spinach], items).score).toBe(expected);
  });

  test('a missing food lowers coverage and costs 5', () => {
    expect(matchIngredients([spinach, rice], [buildStock('rice', 1, 'kg')]).score).toBe(45);
  });

  test('a short food counts as missing', () => {
    expect(matchIngredients([rice], [buildStock('rice', 199, 'g')]).missingCount).toBe(1);
  });

  test('two lines of one food count once', () => {
    expect(matchIngredients([rice, rice], [])).toMatchObject({ requiredCount: 1, missingCount: 1 });
  });

  test('a staple counts as covered', () => {
    expect(matchIngredients([buildIngredient('salt'), rice], []).score).toBe(45);
  });

  test('a missing optional line changes nothing', () => {
    const ingredients = [rice, { ...spinach, optional: true }];
    expect(matchIngredients(ingredients, [buildStock('rice', 1, 'kg')]).score).toBe(100);
  });

  test('three bags of spinach earn one bonus, from the most urgent', () => {
    const items = [6, 2, 5].map(daysLeft => buildStock('spinach', 100, 'g', { daysLeft }));
    expect(matchIngredients([spinach], items).score).toBe(110);
  });

  test('one item that serves two lines earns one bonus', () => {
    const ingredients = [buildIngredient('cheese', 50, 'g'), buildIngredient('cheddar', 50, 'g')];
    const items = [buildStock('cheddar', 100, 'g', { daysLeft: 1 })];
    expect(matchIngredients(ingredients, items).score).toBe(110);
  });

  test('a staple earns no bonus', () => {
    const items = [buildStock('olive oil', 1, 'l', { daysLeft: 1 })];
    expect(matchIngredients([buildIngredient('oil', 1, 'tbsp')], items).score).toBe(100);
  });

  test('an item past its estimate earns no bonus', () => {
    const items = [buildStock('spinach', 300, 'g', { daysLeft: -1, isUseByEstimated: true })];
    expect(matchIngredients([spinach], items).score).toBe(100);
  });
});

test('the explanation lists urgent items, coverage and what is needed', () => {
  const match = matchIngredients(
    [rice, spinach, buildIngredient('butter', 50, 'g'), buildIngredient('lemons', 1, 'pcs')],
    [
      buildStock('Basmati rice', 1, 'kg', { daysLeft: 6 }),
      buildStock('Spinach', 300, 'g', { daysLeft: 2 }),
      buildStock('Butter', 20, 'g'),
    ],
  );

  expect(explainMatch(match)).toEqual({
    urgentItems: [
      { name: 'Spinach', daysLeft: 2 },
      { name: 'Basmati rice', daysLeft: 6 },
    ],
    coveredCount: 2,
    requiredCount: 4,
    matchPercent: 50,
    neededFoods: [
      { name: 'butter', isShort: true },
      { name: 'lemons', isShort: false },
    ],
  });
});
