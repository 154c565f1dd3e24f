import axios from 'axios';
import { startHttpServer } from '../../test-utils/httpServer';
import { buildRecipePage, PASTED_RECIPE } from '../../test-utils/recipeSources';
import { createTestServices } from '../../test-utils/testServices';
import { importRecipe } from './importRecipe';

const LINK = { kind: 'link', text: 'http://food.example/curry' };

/** Sends every page request to a loopback server, with its options unchanged. */
async function servePages(listener) {
  const url = await startHttpServer(listener);
  return jest
    .spyOn(axios, 'get')
    .mockImplementation((_url, config) => axios.request({ ...config, url }));
}

const serveHtml = html => servePages((_request, response) => response.end(html));

afterEach(() => jest.restoreAllMocks());

test('an http link is fetched over https and kept as the source', async () => {
  const get = await serveHtml(buildRecipePage());
  const { recipe } = await importRecipe(await createTestServices(), LINK);
  expect([get.mock.calls[0][0], recipe.sourceUrl]).toEqual(
    Array(2).fill('https://food.example/curry'),
  );
});

test('a signed-in user’s request carries no token and no cookies', async () => {
  let headers;
  const get = await servePages((request, response) => {
    headers = request.headers;
    response.end();
  });
  await importRecipe(await createTestServices({ isSignedIn: true }), LINK);
  expect(headers).not.toHaveProperty('authorization');
  expect(get.mock.calls[0][1].withCredentials).toBe(false);
});

test('a failed request while offline is reported as offline', async () => {
  await servePages(request => request.socket.destroy());
  const services = await createTestServices();
  services.isOnline.setState(false);
  expect(await importRecipe(services, LINK)).toEqual({ failure: 'offline' });
});

test.each([
  ['noRecipeInPage', '<p>Hello</p>'],
  ['recipeTooLong', buildRecipePage({ recipeIngredient: Array(101).fill('salt') })],
])('a page can fail as %s', async (failure, html) => {
  await serveHtml(html);
  expect(await importRecipe(await createTestServices(), LINK)).toEqual({ failure });
});

test('pasted text that is only a link is fetched', async () => {
  await serveHtml(buildRecipePage());
  const { recipe } = await importRecipe(await createTestServices(), { ...LINK, kind: 'text' });
  expect(recipe.title).toBe('Chickpea and spinach curry');
});

test('the pasted source of a page is read as a page', async () => {
  const request = { kind: 'text', text: buildRecipePage() };
  const { recipe } = await importRecipe(await createTestServices(), request);
  expect(recipe.title).toBe('Chickpea and spinach curry');
});

test('text over the length limit is refused', async () => {
  const request = { kind: 'text', text: PASTED_RECIPE.repeat(100) };
  expect(await importRecipe(await createTestServices(), request)).toEqual({
    failure: 'textTooLong',
  });
});
