import type { Recipe } from '../../shared/catalogue/types';
import { findFood } from '../../shared/foods';

const ANIMALS = ['chicken', 'beef', 'pork', 'lamb', 'turkey'];

// The planner asks for each recipe many times.
const proteinsByRecipe = new WeakMap<Recipe, string | null>();

/** Returns "chicken" for any cut of chicken; null for a recipe that needs no meat or fish. */
export function getMainProtein(recipe: Recipe): string | null {
  let protein = proteinsByRecipe.get(recipe);
  if (protein === undefined) {
    protein = findMainProtein(recipe);
    proteinsByRecipe.set(recipe, protein);
  }
  return protein;
}

function findMainProtein({ ingredients }: Recipe): string | null {
  const food = ingredients
    .filter(({ optional }) => !optional)
    .map(({ normalizedName }) => findFood(normalizedName))
    .find(candidate => candidate?.category === 'meat' || candidate?.category === 'fish');
  if (!food) return null;
  return ANIMALS.find(animal => food.name.includes(animal)) ?? food.name;
}
