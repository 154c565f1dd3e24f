export { getAllergens, getTraits } from './allergens.ts';
export { foods } from './data/index.ts';
export { findFood } from './findFood.ts';
export { findStoredFood } from './findStoredFood.ts';
export { coversIngredient, getCoveredNames, isStaple, normalizeName } from './names.ts';
export { createRestrictionCheck, getDiets } from './restrictions.ts';
export { searchFoods, type FoodSuggestion } from './searchFoods.ts';
export type { Food, FoodTrait, Restrictions } from './types.ts';
export { foldName } from './words.ts';
