import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import { recipesTable } from '../../database/recipes';
import { pressButton } from '../../test-utils/pressButton';
import { PILAF } from '../../test-utils/recipes';
import { renderOwnRecipes } from '../../test-utils/renderOwnRecipes';
import { buildRecipePage, PASTED_RECIPE } from '../../test-utils/recipeSources';

let getPage;

beforeEach(() => {
  getPage = jest.spyOn(axios, 'get').mockResolvedValue({ data: buildRecipePage() });
});
afterEach(() => getPage.mockRestore());

async function renderImport() {
  const app = await renderOwnRecipes({ recipes: [PILAF] });
  await pressButton('Import a recipe');
  return app;
}

async function importLink({ user }, link = 'food.example/curry') {
  await user.paste(screen.getByLabelText('Recipe link'), link);
  await pressButton('Import recipe');
}

async function importText({ user }, text) {
  await user.paste(screen.getByLabelText('Recipe text'), text);
  await pressButton('Import recipe');
}

const getOwnRecipes = ({ database }) => recipesTable.getAllBy(database, 'sourceId', 'user');

test('a link opens in the editor, and nothing is stored yet', async () => {
  const app = await renderImport();
  await importLink(app);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Chickpea and spinach curry');
  expect(await getOwnRecipes(app)).toEqual([]);
});

test('saving an import opens it with its source, and back leads to the list', async () => {
  await importLink(await renderImport());
  await pressButton('Save recipe');
  expect(await screen.findByRole('button', { name: 'From food.example' })).toBeOnTheScreen();
  await pressButton('Go back');
  expect(await screen.findByRole('radio', { name: 'Mine' })).toBeOnTheScreen();
});

test('leaving an unsaved import asks first', async () => {
  await importLink(await renderImport());
  await screen.findByLabelText('Title');
  await pressButton('Go back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('text that is no link is refused without a request', async () => {
  await importLink(await renderImport(), 'apple pie');
  expect(await screen.findByText(/^Enter a web address/)).toBeOnTheScreen();
  expect(getPage).not.toHaveBeenCalled();
});

test('text pasted in place of a page without a recipe keeps the link', async () => {
  getPage.mockResolvedValue({ data: '<p>Hello</p>' });
  const app = await renderImport();
  await importLink(app);
  await screen.findByText('No recipe on that page');
  await pressButton('Paste the text instead');
  await importText(app, PASTED_RECIPE);
  await pressButton('Save recipe');
  await screen.findByRole('button', { name: 'Make Recipe' });
  expect(await getOwnRecipes(app)).toMatchObject([
    { title: 'Spinach and lemon rice', sourceUrl: 'https://food.example/curry' },
  ]);
});

test('text without ingredients stays in the field, with the reason', async () => {
  const app = await renderImport();
  await app.user.press(screen.getByRole('radio', { name: 'From text' }));
  await importText(app, 'See you on Friday.');
  expect(await screen.findByText(/couldn’t find any ingredients/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue('See you on Friday.');
});

test('a page that arrives after the user has left opens nothing', async () => {
  let resolvePage;
  getPage.mockReturnValue(new Promise(resolve => (resolvePage = resolve)));
  await importLink(await renderImport());
  await pressButton('Go back');
  await act(async () => resolvePage({ data: buildRecipePage() }));
  expect(screen.queryByLabelText('Title')).toBeNull();
});
