export { parseIngredientLine, parseIngredientList } from './ingredientLine';
export { findLink, getHostName } from './link';
export { parseRecipePage } from './recipePage';
export { parseRecipeText } from './recipeText';
export { splitSteps } from './steps';
export type { ImportedRecipe, ImportedIngredient } from './types';
