import { screen } from '@testing-library/react-native';
import { pressButton } from './pressButton';
import { renderRecipesTab } from './recipeScreens';

/** Opens the list of the household's own recipes. */
export async function renderOwnRecipes(kitchen: Parameters<typeof renderRecipesTab>[0]) {
  const app = await renderRecipesTab(kitchen);
  await pressButton('Favourites');
  await app.user.press(await screen.findByRole('radio', { name: 'Mine' }));
  return app;
}
