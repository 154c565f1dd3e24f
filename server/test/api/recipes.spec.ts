import assert from 'node:assert';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server.js';
import { recipes } from '../../../shared/catalogue/index.js';
import { CATALOGUE_REVISION } from '../../../shared/catalogue/revision.js';
import { CatalogueLoaderService } from '../../src/recipes/catalogue-loader.service.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const [firstRecipe, ...otherRecipes] = recipes;
assert(firstRecipe);
const editedRecipe = { ...firstRecipe, title: 'Edited title' };

let token: string;
let since: string;
beforeEach(async () => {
  await loadCatalogue(recipes);
  ({ token } = await server.api.signIn());
  since = (await server.api.getRecipes(token)).body.serverTime;
});

function loadCatalogue(catalogue: typeof recipes, revision = CATALOGUE_REVISION) {
  return server.app.get(CatalogueLoaderService).loadCatalogue(catalogue, revision);
}

async function getChanges(cursor = since) {
  return (await server.api.getRecipes(token, cursor).expect(200)).body;
}

describe('GET /recipes', () => {
  it('returns the whole catalogue without since', async () => {
    const { body } = await server.api.getRecipes(token);

    expect(body.recipes).toHaveLength(recipes.length);
    expect(body).toMatchObject({
      recipes: expect.arrayContaining([...recipes]),
      revision: CATALOGUE_REVISION,
    });
  });

  it('compresses the response', async () => {
    const { headers } = await server.api.getRecipes(token).set('Accept-Encoding', 'gzip');

    expect(headers['content-encoding']).toBe('gzip');
  });

  it('answers 304 to the ETag of an unchanged catalogue', async () => {
    const etag = (await server.api.getRecipes(token)).get('ETag') ?? '';
    await loadCatalogue(recipes);

    expect((await server.api.getRecipes(token).set('If-None-Match', etag)).status).toBe(304);
  });

  it.each(['yesterday', '2026-02-30T00:00:00Z', '2026-W05', '1700000000000'])(
    'refuses since=%s',
    async value => {
      expect(await server.api.getRecipes(token, value)).toMatchObject({
        status: 400,
        body: { message: 'since must be an ISO 8601 date-time' },
      });
    },
  );

  it('returns no changes when the catalogue is unchanged', async () => {
    expect(await getChanges()).toMatchObject({
      recipes: [],
      deletedRecipeIds: [],
      serverTime: since,
    });
  });

  it('returns only the edited recipe', async () => {
    await loadCatalogue([editedRecipe, ...otherRecipes]);

    expect((await getChanges()).recipes).toEqual([editedRecipe]);
  });

  it('returns the id of a removed recipe', async () => {
    await loadCatalogue(otherRecipes);

    expect(await getChanges()).toMatchObject({ recipes: [], deletedRecipeIds: [firstRecipe.id] });
  });

  it('returns a recipe that was removed and restored', async () => {
    await loadCatalogue(otherRecipes);
    await loadCatalogue(recipes);

    expect(await getChanges()).toMatchObject({ recipes: [firstRecipe], deletedRecipeIds: [] });
  });
});

describe('loadCatalogue', () => {
  it('ignores a lower revision', async () => {
    await loadCatalogue([editedRecipe], CATALOGUE_REVISION - 1);

    expect(await getChanges()).toMatchObject({ recipes: [], deletedRecipeIds: [] });
  });

  it('publishes changes from a replica whose clock is behind', async () => {
    const clock = vi.spyOn(Date, 'now').mockReturnValue(0);
    onTestFinished(() => clock.mockRestore());

    await loadCatalogue([editedRecipe, ...otherRecipes]);

    expect((await getChanges()).recipes).toEqual([editedRecipe]);
  });

  it('publishes changes to a client that polled during the load', async () => {
    const blocker = server.database.createQueryRunner();
    await blocker.startTransaction();
    await blocker.query('LOCK catalogue_entries IN SHARE MODE');
    const load = loadCatalogue([editedRecipe, ...otherRecipes]);
    await expect
      .poll(() =>
        server.database.query(
          `SELECT 1 FROM pg_locks WHERE NOT granted AND relation = 'catalogue_entries'::regclass`,
        ),
      )
      .toHaveLength(1);

    const { serverTime } = await getChanges();
    await blocker.commitTransaction();
    await blocker.release();
    await load;

    expect((await getChanges(serverTime)).recipes).toEqual([editedRecipe]);
  });
});
