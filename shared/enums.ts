export const UNITS = ['g', 'kg', 'ml', 'l', 'pcs', 'tbsp', 'tsp', 'cup'] as const;
export type Unit = (typeof UNITS)[number];

export const CATEGORIES = [
  'produce',
  'dairy',
  'meat',
  'fish',
  'grain',
  'canned',
  'spice',
  'frozen',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const LOCATIONS = ['pantry', 'fridge', 'freezer'] as const;
export type Location = (typeof LOCATIONS)[number];

export const ALLERGENS = [
  'peanut',
  'tree_nut',
  'milk',
  'egg',
  'gluten',
  'soy',
  'fish',
  'crustacean',
  'mollusc',
  'sesame',
  'celery',
  'mustard',
  'lupin',
  'sulphite',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const INTOLERANCES = ['lactose', 'gluten', 'alliums', 'nightshades'] as const;
export type Intolerance = (typeof INTOLERANCES)[number];

export const DIETS = [
  'vegetarian',
  'vegan',
  'pescatarian',
  'gluten_free',
  'dairy_free',
  'pork_free',
] as const;
export type Diet = (typeof DIETS)[number];

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack', 'dessert'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const RECIPE_SEASONS = [...SEASONS, 'all'] as const;
export type RecipeSeason = (typeof RECIPE_SEASONS)[number];

export const CUISINES = [
  'American',
  'British',
  'Caribbean',
  'Chinese',
  'French',
  'Greek',
  'Indian',
  'Italian',
  'Japanese',
  'Korean',
  'Mexican',
  'Middle Eastern',
  'Spanish',
  'Thai',
  'Vietnamese',
] as const;
export type Cuisine = (typeof CUISINES)[number];
