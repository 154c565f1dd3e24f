import type { Allergen } from '../enums.ts';
import { selectAllergens, selectTraits, type Component } from './components.ts';
import { findFood } from './findFood.ts';
import { memoize } from './memoize.ts';
import { scanComponents } from './scanComponents.ts';
import type { FoodTrait } from './types.ts';

/** Returns the allergens and traits of a known food, or else those of the words in `name`. */
export const getComponents = memoize((name): readonly Component[] => {
  const food = findFood(name);
  return food ? [...food.allergens, ...food.traits] : scanComponents(name);
});

export function getAllergens(name: string): Allergen[] {
  return selectAllergens(getComponents(name));
}

export function getTraits(name: string): FoodTrait[] {
  return selectTraits(getComponents(name));
}
