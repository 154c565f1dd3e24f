import { favouritesTable } from '../../database/favourites';
import { plannedMealsTable } from '../../database/plannedMeals';
import { recipesTable } from '../../database/recipes';
import { recipeFormSchema, toImportedFormValues } from '../../domain/ownRecipes/recipeForm';
import { parseRecipeText } from '../../domain/recipeImport';
import { CATALOGUE_REVISION } from '../../shared/catalogue/revision';
import { expectAtomic } from '../../test-utils/expectAtomic';
import { TODAY } from '../../test-utils/fakeDevice';
import { sendJson, startHttpServer } from '../../test-utils/httpServer';
import { buildStock, matchIngredients } from '../../test-utils/matching';
import { PILAF, seedCatalogue } from '../../test-utils/recipes';
import { PASTED_RECIPE } from '../../test-utils/recipeSources';
import { createTestServices } from '../../test-utils/testServices';
import { refreshCatalogue } from '../catalogue/refreshCatalogue';
import { toggleFavourite } from '../catalogue/toggleFavourite';
import { addMeal } from '../plan/mealActions';
import { deleteOwnRecipe, saveOwnRecipe } from './ownRecipeActions';

const draft = recipeFormSchema.parse(toImportedFormValues(parseRecipeText(PASTED_RECIPE)));

async function createServicesWithRecipe(options) {
  const services = await createTestServices(options);
  const { id } = await saveOwnRecipe(services, { draft });
  return { services, recipe: await recipesTable.find(services.database, id) };
}

test('an edit replaces the recipe and keeps it a favourite', async () => {
  const { services, recipe } = await createServicesWithRecipe();
  await toggleFavourite(services, recipe.id);
  await saveOwnRecipe(services, { recipeId: recipe.id, draft: { ...draft, title: 'Green rice' } });
  expect(await recipesTable.getAll(services.database)).toMatchObject([
    { id: recipe.id, title: 'Green rice' },
  ]);
  expect(await favouritesTable.getAll(services.database)).toHaveLength(1);
});

test('a new title reaches the recipe’s planned meals', async () => {
  const { services, recipe } = await createServicesWithRecipe();
  await addMeal(services, { recipe, date: TODAY, servings: 2 });
  await saveOwnRecipe(services, { recipeId: recipe.id, draft: { ...draft, title: 'Green rice' } });
  expect(await plannedMealsTable.getAll(services.database)).toMatchObject([
    { recipeTitle: 'Green rice' },
  ]);
});

test('a failed edit keeps the old recipe', async () => {
  const { services, recipe } = await createServicesWithRecipe();
  await expectAtomic(services.device.sqlite, () =>
    saveOwnRecipe(services, { recipeId: recipe.id, draft: { ...draft, title: 'Green rice' } }),
  );
});

test('deleting removes the recipe and its favourite', async () => {
  const { services, recipe } = await createServicesWithRecipe();
  await toggleFavourite(services, recipe.id);
  await deleteOwnRecipe(services, recipe.id);
  expect(await recipesTable.getAll(services.database)).toEqual([]);
  expect(await favouritesTable.getAll(services.database)).toEqual([]);
});

test('a saved recipe scales and matches against stock', async () => {
  const { recipe } = await createServicesWithRecipe();
  const stock = [buildStock('Basmati rice', 1, 'kg'), buildStock('Spinach', 150, 'g')];
  expect(matchIngredients(recipe.ingredients, stock, { servings: 4 }).lines).toMatchObject([
    { amount: { quantity: 400, unit: 'g' }, status: 'have' },
    { status: 'missing' },
    { status: 'missing' },
    { amount: { quantity: 2, unit: 'pcs' } },
    { status: 'short' },
  ]);
});

test('a saved recipe survives a catalogue refresh that names its id', async () => {
  const deletedRecipeIds = [];
  const apiUrl = await startHttpServer((_request, response) =>
    sendJson(response, 200, {
      recipes: [PILAF],
      deletedRecipeIds,
      serverTime: '2026-05-01T00:00:00.000Z',
      revision: CATALOGUE_REVISION + 1,
    }),
  );
  const { services, recipe } = await createServicesWithRecipe({ apiUrl, isSignedIn: true });
  deletedRecipeIds.push(recipe.id);
  await seedCatalogue(services, []);
  await refreshCatalogue(services);
  expect(await recipesTable.getAll(services.database)).toMatchObject([recipe, { id: 'pilaf' }]);
});
