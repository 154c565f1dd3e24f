import { buildIngredient, buildRecipe } from '../../test-utils/matching';
import { prepareRecipe } from '../matching/preparedRecipe';
import { searchRecipes } from './search';

const recipes = [
  buildRecipe({ title: 'Pilaf', cuisine: 'Indian', ingredients: [buildIngredient('rice')] }),
  buildRecipe({ title: 'Egg fried rice', cuisine: 'Chinese' }),
  buildRecipe({ title: 'Crème brûlée', cuisine: 'French', mealType: 'dessert' }),
  buildRecipe({ title: 'Fritters', ingredients: [buildIngredient('zucchini')] }),
  buildRecipe({ title: 'Toastie', ingredients: [buildIngredient('cheddar')] }),
].map(prepareRecipe);

test.each([
  ['puts title matches before ingredient matches', 'rice', ['Egg fried rice', 'Pilaf']],
  ['ignores case, accents and spacing', '  CREME   brul', ['Crème brûlée']],
  ['takes words in any order', 'rice egg', ['Egg fried rice']],
  ['finds a cuisine', 'indian', ['Pilaf']],
  ['finds a meal type', 'dessert', ['Crème brûlée']],
  ['finds an ingredient by its alias', 'courgettes', ['Fritters']],
  ['finds a specific ingredient by the general food', 'cheese', ['Toastie']],
  ['does not match inside a word', 'laf', []],
])('%s', (_title, query, expected) => {
  expect(searchRecipes(recipes, query).map(({ recipe }) => recipe.title)).toEqual(expected);
});

test('a blank query keeps every recipe', () => {
  expect(searchRecipes(recipes, ' ')).toEqual(recipes);
});
