import { DIETS, type Diet, type Intolerance } from '../enums.ts';
import { getComponents } from './allergens.ts';
import { COMPONENTS_BY_GROUP_NAME, type Component } from './components.ts';
import { findExactFood } from './findExactFood.ts';
import { findFood } from './findFood.ts';
import { memoize } from './memoize.ts';
import { coversIngredient, getCoveredNames, isStaple, normalizeName } from './names.ts';
import type { Restrictions } from './types.ts';
import { foldName, splitWords, toSingularText } from './words.ts';

const COMPONENTS_BY_DIET: Record<Diet, readonly Component[]> = {
  vegetarian: ['meat', 'seafood'],
  vegan: ['animal_product'],
  pescatarian: ['meat'],
  gluten_free: ['gluten'],
  dairy_free: ['milk'],
  pork_free: ['pork'],
};

const COMPONENT_BY_INTOLERANCE: Record<Intolerance, Component> = {
  lactose: 'lactose',
  gluten: 'gluten',
  alliums: 'allium',
  nightshades: 'nightshade',
};

function containsAny(name: string, components: readonly Component[]): boolean {
  return getComponents(name).some(component => components.includes(component));
}

/** Returns every diet that all of `names` satisfy. */
export function getDiets(names: readonly string[]): Diet[] {
  return DIETS.filter(diet => !names.some(name => containsAny(name, COMPONENTS_BY_DIET[diet])));
}

/** Returns the foods that one or two adjacent words of `name` denote, and those that they cover. */
function listMentionedNames(name: string): string[] {
  const words = splitWords(name);
  return words
    .flatMap((word, index) => [[word], words.slice(index, index + 2)])
    .flatMap(phrase => {
      const food = findExactFood(phrase);
      return food ? getCoveredNames(food.name) : [];
    });
}

function mentionsFood(name: string, avoidedName: string): boolean {
  return (
    ` ${toSingularText(name)} `.includes(` ${toSingularText(avoidedName)} `) ||
    listMentionedNames(name).includes(normalizeName(avoidedName))
  );
}

/** Coconut milk mentions milk, but shares none of its distinguishing allergens and traits. */
function isFalseFriend(name: string, avoidedName: string): boolean {
  const avoidedComponents = getComponents(avoidedName).filter(
    component => component !== 'animal_product',
  );
  return avoidedComponents.length > 0 && !containsAny(name, avoidedComponents);
}

/**
 * Returns the texts that can tell what `name` is made of. For a known food, the lexicon's names
 * replace the last word: "blueberry muffins" hold blueberries, but "garlic cloves" hold no cloves.
 */
function listDescriptions(name: string): string[] {
  const food = findFood(name);
  if (!food) return [name];
  return [splitWords(name).slice(0, -1).join(' '), ...getCoveredNames(food.name)];
}

function isAvoided(name: string, avoidedName: string): boolean {
  if (coversIngredient(name, avoidedName)) return true;
  // Avoiding olives must not exclude every recipe with olive oil.
  if (isStaple(name) || isFalseFriend(name, avoidedName)) return false;
  return listDescriptions(name).some(description => mentionsFood(description, avoidedName));
}

/** Returns a predicate that is true for a name that breaks any of `restrictions`. */
export function createRestrictionCheck(restrictions: Restrictions): (name: string) => boolean {
  const avoidedNames = restrictions.avoidedFoods.filter(name => foldName(name) !== '');
  const excludedComponents = [
    ...restrictions.allergens,
    ...restrictions.intolerances.map(intolerance => COMPONENT_BY_INTOLERANCE[intolerance]),
    ...restrictions.diets.flatMap(diet => COMPONENTS_BY_DIET[diet]),
    ...avoidedNames.flatMap(name => COMPONENTS_BY_GROUP_NAME.get(toSingularText(name)) ?? []),
  ];
  return memoize(
    name =>
      containsAny(name, excludedComponents) ||
      avoidedNames.some(avoidedName => isAvoided(name, avoidedName)),
  );
}
