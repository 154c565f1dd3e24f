import { screen, waitFor } from '@testing-library/react-native';
import { buildIngredient, buildRecipe } from '../../../test-utils/matching';
import { pressButton } from '../../../test-utils/pressButton';
import { PILAF } from '../../../test-utils/recipes';
import { getCardTitles, renderRecipesTab } from '../../../test-utils/recipeScreens';

const SATAY = buildRecipe({ title: 'Satay', ingredients: [buildIngredient('peanut butter')] });
const OWN_STEW = buildRecipe({
  title: 'Family stew',
  sourceId: 'user',
  ingredients: [buildIngredient('zorbly')],
});

async function renderBrowser(preferences = {}) {
  const app = await renderRecipesTab({ recipes: [PILAF, SATAY, OWN_STEW], preferences });
  await pressButton('Browse all');
  await screen.findByText('Pilaf');
  return app;
}

test('search finds a recipe by an ingredient', async () => {
  const { user } = await renderBrowser();
  await user.paste(screen.getByLabelText('Search recipes'), 'Spinach ');
  expect(getCardTitles()).toEqual(['Pilaf']);
});

test('search applies the exclusions', async () => {
  const { user } = await renderBrowser({ allergens: ['peanut'] });
  await user.paste(screen.getByLabelText('Search recipes'), 'satay');
  expect(screen.getByText('No recipes found')).toBeOnTheScreen();
});

test('a recipe marked with the heart is listed under Favourites', async () => {
  const { user } = await renderBrowser();
  await pressButton('Satay');
  await pressButton('Add to favourites');
  await screen.findByRole('button', { name: 'Remove from favourites' });
  await pressButton('Go back');

  await user.press(screen.getByText('Favourites'));

  await waitFor(() => expect(getCardTitles()).toEqual(['Satay']));
});

test('Mine lists own recipes only', async () => {
  const { user } = await renderBrowser();
  await user.press(screen.getByText('Mine'));
  expect(getCardTitles()).toEqual(['Family stew']);
});

test('an own recipe that is withheld stays reachable, with the reason', async () => {
  const { user } = await renderBrowser({ allergens: ['peanut'] });
  await user.press(screen.getByText('Mine'));
  await pressButton('Has an ingredient to confirm');
  expect(await screen.findByText(/can’t check zorbly/)).toBeOnTheScreen();
});
