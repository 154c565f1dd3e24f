import { buildIngredient, buildRecipe, buildStock, indexStock } from '../../test-utils/matching';
import { filterByItemUsage } from './itemUsage';
import { prepareRecipe } from './preparedRecipe';

const recipes = ['cheese', 'cheddar', 'rice'].map(title =>
  prepareRecipe(buildRecipe({ title, ingredients: [buildIngredient(title)] })),
);

function getTitlesUsing(target) {
  const stock = indexStock([target, buildStock('rice', 1, 'kg')]);
  const usingRecipes = filterByItemUsage(recipes, stock, ({ item }) => item === target);
  return usingRecipes.map(({ recipe }) => recipe.title);
}

test('an item leads to the recipes for its own food and for the general one', () => {
  expect(getTitlesUsing(buildStock('cheddar', 200, 'g'))).toEqual(['cheese', 'cheddar']);
});

test('an expired item leads to no recipes', () => {
  expect(getTitlesUsing(buildStock('cheddar', 200, 'g', { daysLeft: -1 }))).toEqual([]);
});
