import type { Allergen } from '../enums.ts';
import {
  addImpliedTraits,
  COMPONENTS_BY_GROUP_NAME,
  selectAllergens,
  selectTraits,
  type Component,
} from './components.ts';
import { componentTerms } from './data/componentTerms.ts';
import { findExactFood, findFood } from './findFood.ts';
import { memoize } from './memoize.ts';
import { createPhraseLookup } from './phraseIndex.ts';
import type { Food, FoodTrait } from './types.ts';
import { splitWords, toSingular } from './words.ts';

const MAX_PHRASE_WORD_COUNT = 5;

/** A claim such as "vegan" applies only up to one of these: "vegan butter or ghee" has milk. */
const CLAUSE_SEPARATOR = /[,;/+(]|\s(?:or|with|plus)\s/i;

const FLESH: readonly Component[] = ['meat', 'pork', 'seafood', 'fish', 'crustacean', 'mollusc'];
const ANIMAL_PRODUCTS: readonly Component[] = [
  ...FLESH,
  'milk',
  'lactose',
  'egg',
  'animal_product',
];

const EXCLUSIONS_BY_CLAIM = new Map<string, readonly Component[]>([
  ['vegan', ANIMAL_PRODUCTS],
  ['plant based', ANIMAL_PRODUCTS],
  ['vegetarian', FLESH],
  ['meatless', FLESH],
  ['eggless', ['egg']],
  ['egg free', ['egg']],
  ['milk free', ['milk', 'lactose']],
  ['non dairy', ['milk', 'lactose']],
  ['nondairy', ['milk', 'lactose']],
  ['gf', ['gluten']],
  ...[...COMPONENTS_BY_GROUP_NAME].map(([group, excluded]) => [`${group} free`, excluded] as const),
]);

const findTermComponents = createPhraseLookup<readonly Component[]>(() =>
  componentTerms.flatMap(({ terms, contains }) => {
    const components = addImpliedTraits(contains);
    return terms.flatMap(row => row.split(', ')).map(term => [term, components] as const);
  }),
);

function getFoodComponents(food: Food): Component[] {
  return [...food.allergens, ...food.traits];
}

function findPhraseComponents(words: readonly string[]): readonly Component[] | undefined {
  const food = findExactFood(words);
  return food ? getFoodComponents(food) : findTermComponents(words);
}

/** Reads the longest known phrase at each position, so that "peanut butter" hides "butter". */
function scanWords(words: readonly string[]): Component[] {
  const components: Component[] = [];
  for (let start = 0; start < words.length;) {
    let end = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT);
    while (end > start + 1 && !findPhraseComponents(words.slice(start, end))) end -= 1;
    components.push(...(findPhraseComponents(words.slice(start, end)) ?? []));
    start = end;
  }
  return components;
}

function scanClause(clause: string): Component[] {
  const words = splitWords(clause);
  // "Egg free range" and "pork free range" make no free-from claim.
  const singularText = ` ${words.map(toSingular).join(' ')} `.replace(/ free range /g, ' ');
  const excluded = [...EXCLUSIONS_BY_CLAIM].flatMap(([claim, components]) =>
    singularText.includes(` ${claim} `) ? components : [],
  );
  return scanWords(words).filter(component => !excluded.includes(component));
}

/** Returns the allergens and traits of a known food, or else of the words in `name`. */
export const getComponents = memoize((name: string): readonly Component[] => {
  const food = findFood(name);
  return food ? getFoodComponents(food) : name.split(CLAUSE_SEPARATOR).flatMap(scanClause);
});

export function getAllergens(name: string): Allergen[] {
  return selectAllergens(getComponents(name));
}

export function getTraits(name: string): FoodTrait[] {
  return selectTraits(getComponents(name));
}
