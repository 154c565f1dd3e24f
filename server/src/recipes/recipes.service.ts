import assert from 'node:assert';
import { Injectable } from '@nestjs/common';
import { DataSource, MoreThan } from 'typeorm';
import type { CatalogueUpdate } from '../../../shared/catalogue/types.js';
import { CatalogueEntry } from './entities/catalogue-entry.entity.js';
import { findLatestVersion } from './entities/catalogue-version.entity.js';

@Injectable()
export class RecipesService {
  constructor(private readonly dataSource: DataSource) {}

  /**
   * `serverTime` is the time of the last committed load, read in the same snapshot as the entries.
   * A load in progress has a later time, so the client's next request returns it. The response
   * changes only with the catalogue, which keeps its ETag stable.
   */
  getCatalogueUpdate(since?: Date): Promise<CatalogueUpdate> {
    return this.dataSource.transaction('REPEATABLE READ', async transaction => {
      const version = await findLatestVersion(transaction);
      assert(version, 'catalogue_versions is empty');
      const entries = await transaction.find(CatalogueEntry, {
        where: since ? { changedAt: MoreThan(since) } : {},
        order: { recipeId: 'ASC' },
      });

      return {
        recipes: entries.flatMap(entry => entry.recipe ?? []),
        deletedRecipeIds: entries.filter(entry => !entry.recipe).map(entry => entry.recipeId),
        serverTime: version.loadedAt.toISOString(),
        revision: version.revision,
      };
    });
  }
}
