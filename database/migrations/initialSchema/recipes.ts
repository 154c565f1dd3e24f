export const RECIPE_SCHEMA = [
  `CREATE TABLE recipes (
    id TEXT PRIMARY KEY NOT NULL,
    sourceId TEXT NOT NULL,
    title TEXT NOT NULL,
    cuisine TEXT NOT NULL,
    mealType TEXT NOT NULL,
    seasons TEXT NOT NULL,
    totalMinutes INTEGER NOT NULL,
    baseServings INTEGER NOT NULL CHECK (baseServings > 0),
    ingredients TEXT NOT NULL,
    steps TEXT NOT NULL,
    imageUrl TEXT,
    artwork TEXT NOT NULL,
    isBatchFriendly INTEGER NOT NULL,
    tags TEXT NOT NULL,
    allergens TEXT NOT NULL,
    fetchedAt TEXT NOT NULL,
    sourceUrl TEXT,
    confirmedIngredientNames TEXT NOT NULL
  )`,
  // Favourites and cook events have no foreign key: they outlive the replacement of their recipe.
  `CREATE TABLE favourites (
    id TEXT PRIMARY KEY NOT NULL
  )`,
  `CREATE TABLE cookEvents (
    id TEXT PRIMARY KEY NOT NULL,
    recipeId TEXT NOT NULL,
    recipeTitle TEXT NOT NULL,
    recipeArtwork TEXT NOT NULL,
    servings INTEGER NOT NULL,
    startedAt TEXT NOT NULL,
    finishedAt TEXT,
    status TEXT NOT NULL,
    deductions TEXT NOT NULL,
    estimatedSaving INTEGER NOT NULL
  )`,
  `CREATE TABLE cookSessions (
    id TEXT PRIMARY KEY NOT NULL REFERENCES cookEvents (id) ON DELETE CASCADE,
    recipe TEXT NOT NULL,
    servings INTEGER NOT NULL,
    stepIndex INTEGER NOT NULL,
    timers TEXT NOT NULL
  )`,
];
