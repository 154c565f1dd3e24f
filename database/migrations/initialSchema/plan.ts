export const PLAN_SCHEMA = [
  // No foreign key to recipes: a planned meal outlives the replacement or deletion of its recipe.
  `CREATE TABLE plannedMeals (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    recipeId TEXT NOT NULL,
    recipeTitle TEXT NOT NULL,
    servings INTEGER NOT NULL CHECK (servings > 0),
    isLocked INTEGER NOT NULL,
    sourceMealId TEXT,
    cookEventId TEXT
  )`,
  `CREATE TABLE shoppingEntries (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    needs TEXT NOT NULL,
    status TEXT NOT NULL
  )`,
];
