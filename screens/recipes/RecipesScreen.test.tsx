import { act, screen } from '@testing-library/react-native';
import { CATALOGUE_REVISION } from '../../shared/catalogue/revision';
import { sendJson, startHttpServer } from '../../test-utils/httpServer';
import { seedItems } from '../../test-utils/items';
import { buildIngredient, buildRecipe } from '../../test-utils/matching';
import { pressButton } from '../../test-utils/pressButton';
import { PILAF, seedCatalogue } from '../../test-utils/recipes';
import { getCardTitles, renderRecipesTab } from '../../test-utils/recipeScreens';
import { createTestServices } from '../../test-utils/testServices';

const RICE = buildIngredient('rice', 100, 'g');
const SATAY = buildRecipe({
  title: 'Satay rice',
  cuisine: 'Thai',
  totalMinutes: 45,
  ingredients: [RICE, buildIngredient('peanut butter', 50, 'g')],
});
const CONGEE = buildRecipe({ title: 'Congee', seasons: ['winter'], ingredients: [RICE] });
const KITCHEN = {
  recipes: [PILAF, SATAY, CONGEE],
  items: [{ name: 'Rice' }, { name: 'Spinach', useBy: '2026-05-15' }],
};

describe('suggestions', () => {
  test('complete recipes come before those that lack something', async () => {
    await renderRecipesTab(KITCHEN);
    expect(getCardTitles()).toEqual(['Pilaf', 'Satay rice']);
  });

  test('each card says why', async () => {
    await renderRecipesTab(KITCHEN);
    expect(screen.getByText('Uses spinach (2 days), 3/3 ingredients')).toBeOnTheScreen();
    expect(screen.getByText('You have 1/2 ingredients. Needs peanut butter')).toBeOnTheScreen();
  });

  test('an allergen removes its recipes', async () => {
    await renderRecipesTab({ ...KITCHEN, preferences: { allergens: ['peanut'] } });
    expect(getCardTitles()).toEqual(['Pilaf']);
  });

  test('recipes are matched at the household size', async () => {
    await renderRecipesTab({ ...KITCHEN, preferences: { householdSize: 6 } });
    expect(screen.getByText(/2\/3 ingredients. Needs more rice/)).toBeOnTheScreen();
  });

  test('a long section opens on request', async () => {
    const recipes = [...'ABCDEFGH'].map(title => buildRecipe({ title, ingredients: [RICE] }));
    await renderRecipesTab({ ...KITCHEN, recipes });
    await pressButton('Show 2 more');
    expect(screen.getByText('G')).toBeOnTheScreen();
  });

  test('an empty pantry offers the whole catalogue', async () => {
    await renderRecipesTab({ ...KITCHEN, items: [] });
    expect(screen.getByText('Add items or loosen filters')).toBeOnTheScreen();
    await pressButton('Browse all');
    expect(await screen.findByText('3 recipes')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('the screen counts the matches that they hide, and clears them', async () => {
    await renderRecipesTab(KITCHEN);
    expect(screen.getByText('Your filters hide 1 match.')).toBeOnTheScreen();
    await pressButton('Clear filters');
    expect(getCardTitles()).toContain('Congee');
  });

  test("the season follows the device's region", async () => {
    const services = await createTestServices();
    services.device.state.locale.region = 'AU';
    await renderRecipesTab({ ...KITCHEN, services });
    expect(screen.getByRole('button', { name: 'Season: Autumn' })).toBeOnTheScreen();
  });

  test('the usual cooking time is preselected', async () => {
    await renderRecipesTab({ ...KITCHEN, preferences: { defaultMaxMinutes: 30 } });
    expect(getCardTitles()).toEqual(['Pilaf']);
  });

  test('one tap clears the preselected cuisines', async () => {
    await renderRecipesTab({ ...KITCHEN, preferences: { cuisines: ['Thai'] } });
    expect(getCardTitles()).toEqual(['Satay rice']);
    await pressButton('Clear cuisine: Thai');
    expect(getCardTitles()).toEqual(['Pilaf', 'Satay rice']);
  });

  test('a meal type without matches shows the empty state', async () => {
    const { user } = await renderRecipesTab(KITCHEN);
    await pressButton('Meal: Any meal');
    await user.press(screen.getByRole('radio', { name: 'Dessert' }));
    expect(screen.getByText('Add items or loosen filters')).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  const UPDATE = {
    recipes: [{ ...PILAF, title: 'Better pilaf' }],
    deletedRecipeIds: [],
    serverTime: '2026-05-01T00:00:00.000Z',
    revision: CATALOGUE_REVISION + 1,
  };

  async function createSignedInServices(...statuses) {
    const apiUrl = await startHttpServer((_request, response) =>
      sendJson(response, statuses.shift(), UPDATE),
    );
    return createTestServices({ apiUrl, isSignedIn: true });
  }

  test('signed out, it offers to sign in', async () => {
    await renderRecipesTab(KITCHEN);
    await pressButton('Check for new recipes');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('offline, it says so', async () => {
    const { device } = await renderRecipesTab({
      ...KITCHEN,
      services: await createSignedInServices(),
    });
    act(() => device.state.isOnline.setState(false));
    await pressButton('Check for new recipes');
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('a refused token asks to sign in again', async () => {
    await renderRecipesTab({ ...KITCHEN, services: await createSignedInServices(401) });
    await pressButton('Check for new recipes');
    expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });

  test('a failure can be retried', async () => {
    await renderRecipesTab({ ...KITCHEN, services: await createSignedInServices(503, 200) });
    await pressButton('Check for new recipes');
    await pressButton('Retry');
    expect(await screen.findByText('Better pilaf')).toBeOnTheScreen();
  });

  test('it runs unasked after a day', async () => {
    const services = await createSignedInServices(200);
    await seedCatalogue(services, KITCHEN.recipes);
    await seedItems(services, ...KITCHEN.items);
    services.device.state.now = new Date('2026-05-14T13:00:00');
    await renderRecipesTab({ services });
    expect(await screen.findByText('Better pilaf')).toBeOnTheScreen();
  });
});

test('a first launch suggests recipes from the bundled catalogue', async () => {
  await renderRecipesTab({ items: [{ name: 'Rice' }, { name: 'Eggs', quantity: 6, unit: 'pcs' }] });
  expect(await screen.findByRole('heading', { name: 'Cook now' })).toBeOnTheScreen();
});

test('a catalogue that cannot be stored can be retried', async () => {
  const services = await createTestServices();
  const executeAtomically = jest.spyOn(services.device.sqlite, 'executeAtomically');
  executeAtomically.mockImplementation(() => {
    throw new Error('database or disk is full');
  });
  await renderRecipesTab({ services });
  executeAtomically.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('Add items or loosen filters')).toBeOnTheScreen();
});
