import { screen, waitFor, within } from '@testing-library/react-native';
import type { ItemDraft } from '../domain/inventory/item';
import type { Preferences } from '../domain/preferences';
import type { StoredRecipe } from '../domain/recipes/recipe';
import { seedItems } from './items';
import { pressButton } from './pressButton';
import { seedCatalogue, seedPreferences } from './recipes';
import { renderApp } from './renderApp';
import { createTestServices, type TestServices } from './testServices';

interface Kitchen {
  services?: TestServices;
  /** Defaults to the bundled catalogue. */
  recipes?: StoredRecipe[];
  items?: Partial<ItemDraft>[];
  preferences?: Partial<Preferences>;
}

export async function renderRecipesTab({ services, recipes, items = [], preferences }: Kitchen) {
  const testServices = services ?? (await createTestServices());
  if (recipes) await seedCatalogue(testServices, recipes);
  if (preferences) await seedPreferences(testServices, preferences);
  await seedItems(testServices, ...items);

  const app = await renderApp(testServices);
  await app.user.press(screen.getByRole('tab', { name: 'Recipes' }));
  await screen.findByRole('heading', { name: 'Recipes' });
  await waitFor(() => expect(screen.queryByLabelText('Loading recipes')).toBeNull());
  return app;
}

/** Opens the Recipe Detail of the first of `kitchen.recipes` through the search. */
export async function renderRecipeDetail(kitchen: Kitchen & { recipes: [StoredRecipe] }) {
  const app = await renderRecipesTab(kitchen);
  await pressButton('Search recipes');
  await pressButton(kitchen.recipes[0].title);
  await screen.findByRole('heading', { name: 'Ingredients' });
  return app;
}

export function getCardTitles() {
  return screen
    .queryAllByRole('button', { name: /% match/ })
    .map(card => within(card).getAllByText(/./)[0]?.props.children);
}
