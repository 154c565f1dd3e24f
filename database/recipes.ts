import type { StoredRecipe } from '../domain/recipes/recipe';
import { Setting } from './settings';
import { Table } from './table';

/** Holds the catalogue and the household's own recipes. */
export const recipesTable = new Table<StoredRecipe>('recipes', {
  id: 'plain',
  sourceId: 'plain',
  title: 'plain',
  cuisine: 'plain',
  mealType: 'plain',
  seasons: 'json',
  totalMinutes: 'plain',
  baseServings: 'plain',
  ingredients: 'json',
  steps: 'json',
  imageUrl: 'plain',
  artwork: 'plain',
  isBatchFriendly: 'boolean',
  tags: 'json',
  allergens: 'json',
  fetchedAt: 'plain',
  sourceUrl: 'plain',
  confirmedIngredientNames: 'json',
});

export interface CatalogueState {
  /** The revision of the stored catalogue recipes. */
  revision: number;
  /** The `CATALOGUE_REVISION` of the app version that last checked the stored catalogue. */
  bundledRevision: number;
  /** The `since` of the next refresh; null asks for the whole catalogue. */
  serverTime: string | null;
  /** When the last refresh succeeded, by the phone's clock. */
  refreshedAt: string | null;
}

export const catalogueSetting = new Setting<CatalogueState>('catalogue', {
  revision: 0,
  bundledRevision: 0,
  serverTime: null,
  refreshedAt: null,
});
