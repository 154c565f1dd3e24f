import { catalogueSetting, recipesTable } from '../database/recipes';
import { preferencesSetting } from '../database/settings';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import type { StoredRecipe } from '../domain/recipes/recipe';
import { CATALOGUE_REVISION } from '../shared/catalogue/revision';
import { buildIngredient, buildRecipe } from './matching';
import type { TestServices } from './testServices';

export const PILAF = buildRecipe({
  id: 'pilaf',
  title: 'Pilaf',
  ingredients: [
    buildIngredient('rice', 200, 'g'),
    buildIngredient('spinach', 100, 'g'),
    buildIngredient('salt'),
  ],
  steps: ['Simmer the rice with salt for 12 minutes.', 'Stir in the spinach.'],
});

/** Stores `recipes` as the installed and freshly refreshed catalogue, in place of the bundled one. */
export function seedCatalogue({ database, device }: TestServices, recipes: StoredRecipe[]) {
  return database.transact(transaction => {
    recipesTable.replace(transaction, recipes);
    catalogueSetting.set(transaction, {
      revision: CATALOGUE_REVISION,
      bundledRevision: CATALOGUE_REVISION,
      serverTime: null,
      refreshedAt: device.clock.now().toISOString(),
    });
  });
}

export function seedPreferences({ database }: TestServices, preferences: Partial<Preferences>) {
  return database.transact(transaction => {
    preferencesSetting.set(transaction, { ...DEFAULT_PREFERENCES, ...preferences });
  });
}
