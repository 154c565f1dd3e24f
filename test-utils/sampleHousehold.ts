import { openDatabase, type Database } from '../database';
import { capturesTable } from '../database/captures';
import { cookEventsTable, cookSessionsTable } from '../database/cookEvents';
import { catalogueSetting, recipesTable } from '../database/recipes';
import { reviewLinesTable } from '../database/reviewLines';
import { replaceUserData } from '../database/userData';
import type { UserData } from '../domain/backup/backup';
import { createCapture } from '../domain/capture/capture';
import { createManualLine } from '../domain/capture/reviewLine';
import type { CookEvent } from '../domain/cooking/cookEvent';
import { createItem, type ItemDraft } from '../domain/inventory/item';
import { createRemoval } from '../domain/inventory/removal';
import { changeScheduleDay, DEFAULT_SCHEDULE } from '../domain/planning/schedule';
import { buildIngredient, buildRecipe } from './matching';
import { TestSqlite } from './testSqlite';

const NOW = '2026-05-12T17:30:00.000Z';

const RICE_DRAFT: ItemDraft = {
  name: 'Rice',
  quantity: 500,
  unit: 'g',
  category: 'grain',
  location: 'pantry',
  purchasedAt: '2026-05-01',
  useBy: null,
  isUseByEstimated: false,
  pricePaid: 250,
};

const CREAM_DRAFT: ItemDraft = {
  name: 'Crème fraîche',
  quantity: 0.25,
  unit: 'l',
  category: 'dairy',
  location: 'fridge',
  purchasedAt: '2026-05-10',
  useBy: '2026-05-15',
  isUseByEstimated: true,
  pricePaid: null,
};

const OWN_RECIPE = buildRecipe({
  id: 'own-recipe',
  sourceId: 'user',
  title: 'Nan’s "best" rice 🍚',
  ingredients: [
    buildIngredient('rice', 200, 'g', { note: 'rinsed' }),
    buildIngredient('salt', null, null, { optional: true }),
  ],
  sourceUrl: 'https://example.com/rice',
});

const COOK_EVENT: CookEvent = {
  id: 'finished-event',
  recipeId: OWN_RECIPE.id,
  recipeTitle: OWN_RECIPE.title,
  recipeArtwork: 'cooked-rice',
  servings: 2,
  startedAt: NOW,
  finishedAt: NOW,
  status: 'finished',
  deductions: [{ itemId: 'rice', itemName: 'Rice', amount: 200, unit: 'g', value: 100 }],
  estimatedSaving: 100,
};

const RECIPE_REFERENCE = { recipeId: OWN_RECIPE.id, recipeTitle: OWN_RECIPE.title, servings: 2 };

/** No setting has its default value, and no list is empty. */
export const SAMPLE_USER_DATA: UserData = {
  preferences: {
    householdSize: 4,
    diets: ['vegetarian'],
    allergens: ['peanut'],
    intolerances: ['alliums'],
    avoidedFoods: ['olives'],
    cuisines: ['Greek'],
    defaultMaxMinutes: 30,
  },
  display: { theme: 'dark', unitSystem: 'us' },
  schedule: changeScheduleDay(DEFAULT_SCHEDULE, '2026-05-12', { maxMinutes: 15 }),
  reminders: { isEnabled: true, hour: 18, minute: 30 },
  items: [
    { ...createItem(RICE_DRAFT, 'rice', 'receipt', NOW), quantity: 300, countedValue: 100 },
    createItem(CREAM_DRAFT, 'cream', 'voice', NOW),
  ],
  removals: [
    createRemoval(createItem(RICE_DRAFT, 'old-rice', 'manual', NOW), 'removal', 'thrown_away', NOW),
  ],
  ownRecipes: [OWN_RECIPE],
  favourites: [{ id: OWN_RECIPE.id }],
  cookEvents: [COOK_EVENT],
  plannedMeals: [
    {
      id: 'meal',
      date: '2026-05-14',
      ...RECIPE_REFERENCE,
      isLocked: true,
      sourceMealId: null,
      cookEventId: null,
    },
  ],
  shoppingEntries: [
    {
      id: 'entry',
      name: 'Rice',
      needs: [
        {
          amount: { quantity: 100, unit: 'g' },
          isPackCount: false,
          source: { ...RECIPE_REFERENCE, isPlanned: true },
        },
      ],
      status: 'needed',
    },
  ],
  lineCorrections: [
    {
      id: 'lnggrnrice',
      name: 'Rice',
      category: 'grain',
      location: 'pantry',
      amountChange: {
        parsed: { quantity: 1, unit: 'pcs' },
        corrected: { quantity: 1, unit: 'kg' },
      },
    },
  ],
};

/** Stores `SAMPLE_USER_DATA` and work in progress: a row in every table, and every setting. */
export function seedHousehold(database: Database): Promise<void> {
  const recipe = buildRecipe({
    id: 'catalogue-recipe',
    ingredients: [buildIngredient('rice', 100, 'g')],
  });
  const startedEvent: CookEvent = {
    ...COOK_EVENT,
    id: 'started-event',
    finishedAt: null,
    status: 'cooking',
    deductions: [],
    estimatedSaving: 0,
  };
  return database.transact(transaction => {
    replaceUserData(transaction, SAMPLE_USER_DATA);
    recipesTable.insert(transaction, [recipe]);
    catalogueSetting.set(transaction, { ...catalogueSetting.defaultValue, refreshedAt: NOW });
    cookEventsTable.insert(transaction, [startedEvent]);
    cookSessionsTable.insert(transaction, [
      { id: startedEvent.id, recipe: OWN_RECIPE, servings: 2, stepIndex: 0, timers: [] },
    ]);
    capturesTable.insert(transaction, [createCapture('capture', 'list', null, new Date(NOW))]);
    reviewLinesTable.insert(transaction, [createManualLine('line', 'capture', RICE_DRAFT)]);
  });
}

export async function createHouseholdDatabase() {
  const sqlite = new TestSqlite();
  const database = await openDatabase(sqlite);
  await seedHousehold(database);
  return { sqlite, database };
}
