import { ALLERGENS, type Allergen } from '../enums.ts';
import type { FoodTrait } from './types.ts';

/** Anything in a food that a restriction can rule out. */
export type Component = Allergen | FoodTrait;

const TRAITS: readonly FoodTrait[] = [
  'meat',
  'pork',
  'seafood',
  'animal_product',
  'lactose',
  'allium',
  'nightshade',
];

const IMPLIED_TRAITS: Partial<Record<Component, readonly FoodTrait[]>> = {
  milk: ['lactose', 'animal_product'],
  egg: ['animal_product'],
  fish: ['seafood', 'animal_product'],
  crustacean: ['seafood', 'animal_product'],
  mollusc: ['seafood', 'animal_product'],
  meat: ['animal_product'],
  pork: ['meat', 'animal_product'],
};

/** Returns `components` and the traits that follow from them, possibly with duplicates. */
export function addImpliedTraits(components: readonly Component[]): Component[] {
  return components.concat(...components.map(component => IMPLIED_TRAITS[component] ?? []));
}

export function selectAllergens(components: readonly Component[]): Allergen[] {
  return ALLERGENS.filter(allergen => components.includes(allergen));
}

export function selectTraits(components: readonly Component[]): FoodTrait[] {
  return TRAITS.filter(trait => components.includes(trait));
}

/** Singular words for a group of foods, as in "dairy-free" or an avoided "shellfish". */
export const COMPONENTS_BY_GROUP_NAME = new Map<string, readonly Component[]>([
  ['gluten', ['gluten']],
  ['dairy', ['milk', 'lactose']],
  ['lactose', ['lactose']],
  ['nut', ['tree_nut', 'peanut']],
  ['peanut', ['peanut']],
  ['soy', ['soy']],
  ['sesame', ['sesame']],
  ['fish', ['fish']],
  ['shellfish', ['crustacean', 'mollusc']],
  ['seafood', ['fish', 'crustacean', 'mollusc', 'seafood']],
  ['meat', ['meat', 'pork']],
  ['pork', ['pork']],
  ['sulphite', ['sulphite']],
]);
