import { inventoryItemsTable } from '../../database/inventoryItems';
import { catalogueSetting, recipesTable } from '../../database/recipes';
import { recipes as bundledRecipes } from '../../shared/catalogue';
import { CATALOGUE_REVISION } from '../../shared/catalogue/revision';
import { seedItems } from '../../test-utils/items';
import { buildIngredient, buildRecipe } from '../../test-utils/matching';
import { createTestServices } from '../../test-utils/testServices';
import { installCatalogue } from './installCatalogue';

/** Returns services whose data an earlier version of the app wrote. */
async function createUpdatedApp(recipes, revision) {
  const services = await createTestServices();
  await services.database.transact(transaction => {
    recipesTable.insert(transaction, recipes);
    catalogueSetting.set(transaction, { ...catalogueSetting.defaultValue, revision });
  });
  return services;
}

test('a first launch stores every recipe with a handful of bridge calls', async () => {
  const services = await createTestServices();
  services.device.sqlite.bridgeCallCount = 0;

  await installCatalogue(services);

  expect(services.device.sqlite.bridgeCallCount).toBe(4);
  expect(await recipesTable.getAll(services.database)).toMatchObject(bundledRecipes);
});

test('a later launch only reads the revision', async () => {
  const services = await createTestServices();
  await installCatalogue(services);
  services.device.sqlite.bridgeCallCount = 0;

  await installCatalogue(services);

  expect(services.device.sqlite.bridgeCallCount).toBe(1);
});

test('an update removes a recipe that has left the catalogue', async () => {
  const services = await createUpdatedApp([buildRecipe({ id: 'retired' })], CATALOGUE_REVISION - 1);
  await installCatalogue(services);
  expect(await recipesTable.find(services.database, 'retired')).toBeNull();
});

test('an update keeps own recipes', async () => {
  const ownRecipe = buildRecipe({ id: 'own', sourceId: 'user' });
  const services = await createUpdatedApp([ownRecipe], CATALOGUE_REVISION - 1);
  await installCatalogue(services);
  expect(await recipesTable.find(services.database, 'own')).toEqual(ownRecipe);
});

test('an update never replaces a newer catalogue', async () => {
  const newerRecipe = buildRecipe({ id: bundledRecipes[0].id });
  const services = await createUpdatedApp([newerRecipe], CATALOGUE_REVISION + 1);
  await installCatalogue(services);
  expect(await recipesTable.getAll(services.database)).toEqual([newerRecipe]);
});

test('an update renormalizes the ingredients of own recipes', async () => {
  const ingredients = [buildIngredient('courgette', 1, 'pcs', { normalizedName: 'stale' })];
  const services = await createUpdatedApp([buildRecipe({ sourceId: 'user', ingredients })], 0);
  await installCatalogue(services);
  const recipe = await recipesTable.find(services.database, 'recipe');
  expect(recipe.ingredients).toEqual([buildIngredient('courgette', 1, 'pcs')]);
});

test('an update renormalizes item names', async () => {
  const services = await createUpdatedApp([], CATALOGUE_REVISION + 1);
  const items = await seedItems(services, { name: 'Courgette' });
  services.device.sqlite.execute({ sql: "UPDATE inventoryItems SET normalizedName = 'stale'" });
  await installCatalogue(services);
  expect(await inventoryItemsTable.getAll(services.database)).toEqual(items);
});

test('a failure partway stores nothing', async () => {
  const services = await createTestServices();
  services.device.sqlite.failWriteAfter(bundledRecipes.length + 10);
  await expect(installCatalogue(services)).rejects.toThrow('disk is full');
  expect(services.device.sqlite.dump()).toMatchObject({ recipes: [], settings: [] });
});
