import { isDeepStrictEqual } from 'node:util';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { recipes as bundledRecipes } from '../../../shared/catalogue/index.js';
import { CATALOGUE_REVISION } from '../../../shared/catalogue/revision.js';
import type { Recipe } from '../../../shared/catalogue/types.js';
import { acquireTransactionLock } from '../database/advisory-locks.js';
import { CatalogueEntry } from './entities/catalogue-entry.entity.js';
import { CatalogueVersion, findLatestVersion } from './entities/catalogue-version.entity.js';

@Injectable()
export class CatalogueLoaderService implements OnModuleInit {
  private readonly logger = new Logger(CatalogueLoaderService.name);

  constructor(private readonly dataSource: DataSource) {}

  onModuleInit(): Promise<void> {
    return this.loadCatalogue(bundledRecipes, CATALOGUE_REVISION);
  }

  /** Stores the differences from the database's catalogue, unless that has a higher revision. */
  async loadCatalogue(recipes: readonly Recipe[], revision: number): Promise<void> {
    await this.dataSource.transaction(async transaction => {
      await acquireTransactionLock(transaction, 'catalogue');
      const latestVersion = await findLatestVersion(transaction);
      if (latestVersion && latestVersion.revision > revision) return;

      const changes = findChanges(await transaction.find(CatalogueEntry), recipes);
      if (changes.length === 0 && latestVersion?.revision === revision) return;

      // Clients use loadedAt as their cursor, so it must increase even if this clock is behind.
      const loadedAt = new Date(Math.max(Date.now(), (latestVersion?.loadedAt.getTime() ?? 0) + 1));
      await transaction.insert(CatalogueVersion, { loadedAt, revision });
      await transaction.upsert(
        CatalogueEntry,
        changes.map(change => ({ ...change, changedAt: loadedAt })),
        ['recipeId'],
      );
      this.logger.log({ revision, changeCount: changes.length }, 'Catalogue loaded');
    });
  }
}

function findChanges(entries: CatalogueEntry[], recipes: readonly Recipe[]) {
  const storedRecipes = new Map(entries.map(entry => [entry.recipeId, entry.recipe]));
  const currentRecipes = new Map(recipes.map(recipe => [recipe.id, recipe]));
  return [...new Set([...storedRecipes.keys(), ...currentRecipes.keys()])]
    .map(recipeId => ({ recipeId, recipe: currentRecipes.get(recipeId) ?? null }))
    .filter(({ recipeId, recipe }) => !isDeepStrictEqual(recipe, storedRecipes.get(recipeId)));
}
