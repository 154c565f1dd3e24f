import { recipesTable } from '../../database/recipes';
import { settingsTable } from '../../database/settings';
import { recipes as bundledRecipes } from '../../shared/catalogue';
import { CATALOGUE_REVISION } from '../../shared/catalogue/revision';
import { expectAtomic } from '../../test-utils/expectAtomic';
import { sendJson, startHttpServer } from '../../test-utils/httpServer';
import { PILAF, seedCatalogue } from '../../test-utils/recipes';
import { createTestServices } from '../../test-utils/testServices';
import { isRefreshDue, refreshCatalogue } from './refreshCatalogue';

const OWN_RECIPE = { ...PILAF, id: 'own', title: 'Mine', sourceId: 'user' };
const UPDATE = {
  recipes: [
    { ...PILAF, title: 'Better pilaf' },
    { ...PILAF, id: 'new', title: 'New' },
  ],
  deletedRecipeIds: ['retired'],
  serverTime: '2026-05-01T00:00:00.000Z',
  revision: CATALOGUE_REVISION + 1,
};

async function createServices(listener) {
  const services = await createTestServices({
    apiUrl: await startHttpServer(listener),
    isSignedIn: true,
  });
  await seedCatalogue(services, [PILAF, { ...PILAF, id: 'retired', title: 'Retired' }, OWN_RECIPE]);
  return services;
}

function replyWith(changes) {
  return (_request, response) => sendJson(response, 200, { ...UPDATE, ...changes });
}

async function getTitles({ database }) {
  return (await recipesTable.getAll(database)).map(({ title }) => title).sort();
}

test('changed, new and deleted recipes are applied', async () => {
  const services = await createServices(replyWith());
  await refreshCatalogue(services);
  expect(await getTitles(services)).toEqual(['Better pilaf', 'Mine', 'New']);
});

test('the first refresh deletes a bundled recipe that the server never held', async () => {
  const services = await createServices(replyWith({ deletedRecipeIds: [] }));
  await refreshCatalogue(services);
  expect(await getTitles(services)).toEqual(['Better pilaf', 'Mine', 'New']);
});

test('a later refresh deletes only the recipes that it names', async () => {
  const replies = [UPDATE, { ...UPDATE, recipes: [], deletedRecipeIds: ['new'] }];
  const services = await createServices((_request, response) =>
    sendJson(response, 200, replies.shift()),
  );

  await refreshCatalogue(services);
  await refreshCatalogue(services);

  expect(await getTitles(services)).toEqual(['Better pilaf', 'Mine']);
});

test('every bundled recipe passes validation', async () => {
  const services = await createServices(replyWith({ recipes: bundledRecipes }));
  await expect(refreshCatalogue(services)).resolves.toBe(true);
});

test("the next request sends the server's own time", async () => {
  const sinceValues = [];
  const services = await createServices((request, response) => {
    sinceValues.push(new URL(request.url, 'http://localhost').searchParams.get('since'));
    sendJson(response, 200, UPDATE);
  });

  await refreshCatalogue(services);
  await refreshCatalogue(services);

  expect(sinceValues).toEqual([null, UPDATE.serverTime]);
});

test('a reply of a lower revision is ignored', async () => {
  const services = await createServices(replyWith({ revision: CATALOGUE_REVISION - 1 }));
  await refreshCatalogue(services);
  expect(await getTitles(services)).toEqual(['Mine', 'Pilaf', 'Retired']);
});

test('a reply cannot change or delete an own recipe', async () => {
  const services = await createServices(
    replyWith({ recipes: [{ ...PILAF, id: 'own' }], deletedRecipeIds: ['own'] }),
  );
  await refreshCatalogue(services);
  expect(await recipesTable.find(services.database, 'own')).toEqual(OWN_RECIPE);
});

test('unknown artwork falls back to a plate', async () => {
  const services = await createServices(
    replyWith({ recipes: [{ ...PILAF, artwork: 'new-dish' }] }),
  );
  await refreshCatalogue(services);
  const recipe = await recipesTable.find(services.database, PILAF.id);
  expect(recipe.artwork).toBe('fork-and-knife-with-plate');
});

test('a reply that arrives after a wipe is dropped', async () => {
  const services = await createServices(async (_request, response) => {
    await services.database.transact(transaction => {
      recipesTable.clear(transaction);
      settingsTable.clear(transaction);
    });
    sendJson(response, 200, UPDATE);
  });
  await refreshCatalogue(services);
  expect(await getTitles(services)).toEqual([]);
});

test.each([
  ['an invalid recipe', replyWith({ recipes: [PILAF, { ...PILAF, id: 'x', baseServings: 0 }] })],
  ['a repeated id', replyWith({ recipes: [PILAF, PILAF] })],
  ["a proxy's HTML page", (_request, response) => response.end('<html>Sign in to Wi-Fi</html>')],
  ['a server error', (_request, response) => sendJson(response, 503, {})],
])('%s changes nothing', async (_title, listener) => {
  const services = await createServices(listener);
  const dataBefore = services.device.sqlite.dump();
  await expect(refreshCatalogue(services)).rejects.toThrow('API request failed');
  expect(services.device.sqlite.dump()).toEqual(dataBefore);
});

test('a refresh is atomic', async () => {
  const services = await createServices(replyWith());
  await expectAtomic(services.device.sqlite, () => refreshCatalogue(services));
});

test.each([
  [null, true],
  ['2026-05-12T12:00:00Z', true],
  ['2026-05-13T01:00:00Z', false],
  ['2027-01-01T00:00:00Z', true],
])('after a refresh at %s, one is due at noon on 13 May 2026: %s', (refreshedAt, expected) => {
  expect(isRefreshDue({ refreshedAt }, new Date('2026-05-13T12:00:00Z'))).toBe(expected);
});
