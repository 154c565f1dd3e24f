import { buildIngredient, buildStock, matchIngredients } from '../../test-utils/matching';
import { subtractAllocations } from './remainingStock';

function subtractRecipe(ingredients, items) {
  return subtractAllocations(items, matchIngredients(ingredients, items));
}

test('every line that draws from an item is subtracted', () => {
  const ingredients = [buildIngredient('rice', 200, 'g'), buildIngredient('rice', 50, 'g')];
  const remainingItems = subtractRecipe(ingredients, [buildStock('rice', 1, 'kg')]);
  expect(remainingItems).toMatchObject([{ quantity: 0.75, unit: 'kg' }]);
});

test('an item that is used up is left out', () => {
  expect(subtractRecipe([buildIngredient('rice', 1, 'kg')], [buildStock('rice', 1, 'kg')])).toEqual(
    [],
  );
});

test('an unknown amount subtracts nothing', () => {
  const items = [buildStock('tomatoes', 600, 'g')];
  expect(subtractRecipe([buildIngredient('tomatoes', 3, 'pcs')], items)).toEqual(items);
});
