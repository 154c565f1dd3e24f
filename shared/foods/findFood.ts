import { foods } from './data/index.ts';
import { canDescribe, groupTerms, isDescriptor, isForm } from './descriptors.ts';
import { memoize } from './memoize.ts';
import { createPhraseLookup } from './phraseIndex.ts';
import type { Food } from './types.ts';
import { splitWords } from './words.ts';

/** No name or alias holds more descriptors than this ("extra virgin", "frozen mixed"). */
const MAX_KEPT_DESCRIPTOR_COUNT = 3;
const MAX_WORD_COUNT = 14;

/** Looks up a name or an alias as it is written, apart from singular and plural. */
export const findExactFood = createPhraseLookup<Food>(() =>
  foods.flatMap(food => [food.name, ...food.aliases].map(name => [name, food] as const)),
);

/** Lists the subsets of `descriptors` to keep: those with the most forms first, then the largest. */
function listKeptDescriptors(descriptors: readonly string[]): string[][] {
  let subsets: string[][] = [[]];
  for (const descriptor of descriptors) {
    const extendableSubsets = subsets.filter(subset => subset.length < MAX_KEPT_DESCRIPTOR_COUNT);
    subsets = [...extendableSubsets.map(subset => [...subset, descriptor]), ...subsets];
  }
  const countForms = (subset: string[]) => subset.filter(isForm).length;
  return subsets.sort((a, b) => countForms(b) - countForms(a) || b.length - a.length);
}

function findDescribedFood(words: readonly string[]): Food | undefined {
  if (words.length > MAX_WORD_COUNT) return undefined;
  const terms = groupTerms(words);
  const descriptors = [...new Set(terms.filter(isDescriptor))];
  const nouns = terms.filter(term => !isDescriptor(term));
  for (const kept of listKeptDescriptors(descriptors)) {
    const keptTerms = terms.filter(term => nouns.includes(term) || kept.includes(term));
    // The second order reads "butter, unsalted" as "unsalted butter".
    const food =
      findExactFood(keptTerms.join(' ').split(' ')) ??
      findExactFood([...kept.join(' ').split(' '), ...nouns]);
    if (food && descriptors.every(term => kept.includes(term) || canDescribe(term, food))) {
      return food;
    }
  }
  return undefined;
}

/** Reads "milk (oat)" and "beans, black" with the qualifier first. */
function findInvertedFood(name: string): Food | undefined {
  const qualifierIndex = name.search(/[,(]/);
  if (qualifierIndex === -1) return undefined;
  return findDescribedFood(
    splitWords(`${name.slice(qualifierIndex)} ${name.slice(0, qualifierIndex)}`),
  );
}

/** Resolves a name as typed. Only descriptors are ignored, so no food resolves to another one. */
export const findFood = memoize((name: string): Food | null => {
  const words = splitWords(name);
  return findExactFood(words) ?? findDescribedFood(words) ?? findInvertedFood(name) ?? null;
});
