import type { InventoryItem } from '../domain/inventory/item';
import { matchRecipe } from '../domain/matching/matchRecipe';
import { prepareRecipe } from '../domain/matching/preparedRecipe';
import { buildStockIndex } from '../domain/matching/stockIndex';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import type { StoredRecipe } from '../domain/recipes/recipe';
import type { RecipeIngredient } from '../shared/catalogue/types';
import { addDays } from '../shared/dates';
import type { Unit } from '../shared/enums';
import { createRestrictionCheck, normalizeName, type Restrictions } from '../shared/foods';

export const MATCH_DATE = '2026-03-10';

/** Builds an item with an entered use-by date `daysLeft` after `MATCH_DATE`. */
export function buildStock(
  name: string,
  quantity: number,
  unit: Unit,
  { daysLeft = 30, ...fields }: Partial<InventoryItem> & { daysLeft?: number } = {},
): InventoryItem {
  return {
    id: `${name}:${quantity}${unit}:${daysLeft}`,
    name,
    normalizedName: normalizeName(name),
    quantity,
    initialQuantity: quantity,
    unit,
    category: 'other',
    location: 'pantry',
    purchasedAt: '2026-03-01',
    useBy: addDays(MATCH_DATE, daysLeft),
    isUseByEstimated: false,
    pricePaid: null,
    countedValue: 0,
    source: 'manual',
    createdAt: '2026-03-01T12:00:00.000Z',
    updatedAt: '2026-03-01T12:00:00.000Z',
    ...fields,
  };
}

export function buildIngredient(
  name: string,
  quantity: number | null = null,
  unit: Unit | null = null,
  fields: Partial<RecipeIngredient> = {},
): RecipeIngredient {
  const normalizedName = normalizeName(name);
  return { name, normalizedName, quantity, unit, optional: false, note: null, ...fields };
}

export function buildRecipe(fields: Partial<StoredRecipe> = {}): StoredRecipe {
  return {
    id: fields.title ?? 'recipe',
    sourceId: 'stillgood',
    title: 'Test dish',
    cuisine: 'Italian',
    mealType: 'dinner',
    seasons: ['all'],
    totalMinutes: 20,
    baseServings: 2,
    ingredients: [],
    steps: ['Cook everything.'],
    imageUrl: null,
    artwork: 'spaghetti',
    isBatchFriendly: false,
    tags: [],
    allergens: [],
    fetchedAt: '2026-03-01T12:00:00.000Z',
    sourceUrl: null,
    confirmedIngredientNames: [],
    ...fields,
  };
}

export function buildRestrictions(fields: Partial<Restrictions> = {}): Restrictions {
  return { ...DEFAULT_PREFERENCES, ...fields };
}

export function indexStock(items: InventoryItem[], restrictions: Partial<Restrictions> = {}) {
  const isRestricted = createRestrictionCheck(buildRestrictions(restrictions));
  return buildStockIndex(items, MATCH_DATE, isRestricted);
}

/** Matches a recipe for two with `ingredients` against `items` on `MATCH_DATE`. */
export function matchIngredients(
  ingredients: RecipeIngredient[],
  items: InventoryItem[],
  { servings = 2, ...restrictions }: Partial<Restrictions> & { servings?: number } = {},
) {
  const prepared = prepareRecipe(buildRecipe({ ingredients }));
  return matchRecipe(prepared, servings, indexStock(items, restrictions));
}
