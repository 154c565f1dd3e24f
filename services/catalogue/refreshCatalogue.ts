import { catalogueSetting, recipesTable, type CatalogueState } from '../../database/recipes';
import type { AppServices } from '../appServices';
import { catalogueUpdateSchema } from './catalogueUpdateSchema';
import { installCatalogue } from './installCatalogue';
import { writeCatalogueChanges } from './writeCatalogueChanges';

const REFRESH_INTERVAL_MILLISECONDS = 24 * 60 * 60 * 1000;

export function isRefreshDue({ refreshedAt }: CatalogueState, now: Date): boolean {
  if (refreshedAt === null) return true;
  return Math.abs(now.getTime() - Date.parse(refreshedAt)) >= REFRESH_INTERVAL_MILLISECONDS;
}

/** Applies the server's changes in one transaction. Resolves to true if the catalogue is newer. */
export async function refreshCatalogue(services: AppServices): Promise<boolean> {
  const { api, database, device, session } = services;
  await installCatalogue(services);
  const since = (await catalogueSetting.get(database)).serverTime;
  const update = await session.withToken(token =>
    api.getJson('/recipes', { since: since ?? undefined }, catalogueUpdateSchema, { token }),
  );

  return database.transact(async transaction => {
    const state = await catalogueSetting.get(transaction);
    // A wipe or another refresh during the request leaves the reply relative to the wrong state.
    if (state.serverTime !== since || state.revision === 0) return false;

    const refreshedAt = device.clock.now().toISOString();
    if (update.revision < state.revision) {
      catalogueSetting.set(transaction, { ...state, refreshedAt });
      return false;
    }

    const storedRecipes = await recipesTable.getAll(transaction);
    // The whole catalogue replaces the bundled one, whose ids this server may never have held.
    const deletedRecipeIds =
      since === null ? storedRecipes.map(({ id }) => id) : update.deletedRecipeIds;
    writeCatalogueChanges(
      transaction,
      { recipes: update.recipes, deletedRecipeIds },
      storedRecipes,
      refreshedAt,
    );
    const { revision, serverTime } = update;
    catalogueSetting.set(transaction, { ...state, revision, serverTime, refreshedAt });
    return revision > state.revision;
  });
}
