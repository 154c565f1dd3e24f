import {
  canDescribe,
  groupTerms,
  isDescriptor,
  isForm,
  removeConjunctions,
} from './descriptors.ts';
import { findExactFood } from './findExactFood.ts';
import { memoize } from './memoize.ts';
import { hasFoodPhrase, isComponentTerm } from './scanComponents.ts';
import type { Food } from './types.ts';
import { splitWords } from './words.ts';

/** These bound the search: no name in the lexicon needs more to be told from another one. */
const MAX_RETAINED_DESCRIPTOR_COUNT = 3;
const MAX_WORD_COUNT = 12;

const CONTAINER_WORD = /\b(?:cans?|tins?)\b/i;
const PERCENTAGE = /\d+ ?% ?(?:fat|cocoa solids|cocoa|cacao)\b/i;

/** Lists the subsets of `descriptors` to keep: those with the most forms first, then the largest. */
function listDescriptorSubsets(descriptors: readonly string[]): string[][] {
  let subsets: string[][] = [[]];
  for (const descriptor of descriptors) {
    const extendableSubsets = subsets.filter(
      subset => subset.length < MAX_RETAINED_DESCRIPTOR_COUNT,
    );
    subsets = [...extendableSubsets.map(subset => [...subset, descriptor]), ...subsets];
  }
  const countForms = (subset: string[]) => subset.filter(isForm).length;
  return subsets.sort((a, b) => countForms(b) - countForms(a) || b.length - a.length);
}

function findFoodByTerms(terms: readonly string[]): Food | undefined {
  return findExactFood(terms.join(' ').split(' '));
}

function findFoodAmongDescriptors(terms: readonly string[]): Food | undefined {
  const descriptors = [...new Set(terms.filter(isDescriptor))];
  const nouns = terms.filter(term => !isDescriptor(term));
  for (const subset of listDescriptorSubsets(descriptors)) {
    const retainedTerms = terms.filter(term => nouns.includes(term) || subset.includes(term));
    // A dish is not its ingredient: "banana split" is not bananas.
    if (isComponentTerm(retainedTerms)) return undefined;
    // The second order reads "butter unsalted" as "unsalted butter".
    const food = findFoodByTerms(retainedTerms) ?? findFoodByTerms([...subset, ...nouns]);
    if (food && descriptors.every(term => subset.includes(term) || canDescribe(term, food))) {
      return food;
    }
  }
  return undefined;
}

/** Conjunctions are kept at first, since they belong to names such as "sweet and sour sauce". */
function findDescribedFood(words: readonly string[]): Food | undefined {
  const terms = groupTerms(words);
  const termsWithoutConjunctions = removeConjunctions(terms);
  const food = findFoodAmongDescriptors(terms);
  if (food || termsWithoutConjunctions.length === terms.length) return food;
  return findFoodAmongDescriptors(termsWithoutConjunctions);
}

function isVarietyOf(food: Food, generalFood: Food): boolean {
  if (food === generalFood) return true;
  const coveredFood = food.covers === null ? undefined : findExactFood(splitWords(food.covers));
  return coveredFood !== undefined && isVarietyOf(coveredFood, generalFood);
}

/** Reads a variety followed by its own kind, such as "arborio risotto rice" or "cod fish". */
function findVarietyWithKind(words: readonly string[]): Food | undefined {
  for (let index = words.length - 1; index > 0; index -= 1) {
    const kind = findExactFood(words.slice(index));
    if (!kind) continue;
    const variety = findDescribedFood(words.slice(0, index));
    if (variety && isVarietyOf(variety, kind)) return variety;
  }
  return undefined;
}

/**
 * Returns `name`, "canned of tuna" for "can of tuna", "mince" for "5% fat mince", "oat milk" for
 * "milk (oat)", and "bacon" for "Hill Farm® bacon".
 */
function listReadings(name: string): string[] {
  const readings = [name];
  const standardName = name.replace(CONTAINER_WORD, 'canned').replace(PERCENTAGE, '');
  if (standardName !== name) readings.push(standardName);
  const qualifierIndex = name.search(/[,(]/);
  if (qualifierIndex > 0) {
    readings.push(`${name.slice(qualifierIndex)} ${name.slice(0, qualifierIndex)}`);
  }
  const brandLength = Math.max(name.lastIndexOf('®'), name.lastIndexOf('™'));
  if (brandLength > 0 && !hasFoodPhrase(name.slice(0, brandLength))) {
    readings.push(name.slice(brandLength));
  }
  return readings;
}

/** Resolves a name as typed. Only descriptors are ignored, so no food resolves to another one. */
export const findFood = memoize((name): Food | null => {
  for (const reading of listReadings(name)) {
    const words = splitWords(reading);
    if (words.length > MAX_WORD_COUNT) continue;
    const food = findExactFood(words) ?? findDescribedFood(words) ?? findVarietyWithKind(words);
    if (food) return food;
  }
  return null;
});
