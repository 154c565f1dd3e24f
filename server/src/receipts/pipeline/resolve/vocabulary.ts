import { findFood, foods, type Food } from '../../../../../shared/foods/index.js';
import { splitWords, toSingular } from '../../../../../shared/foods/words.js';
import { ABBREVIATIONS } from './data/abbreviations.js';
import { NEUTRAL_BRANDS, NON_FOOD_BRANDS, PRODUCT_BRANDS } from './data/brands.js';
import { NON_FOOD_TERMS, WEAK_NON_FOOD_TERMS } from './data/non-foods.js';
import { FILLER_WORDS, PRODUCT_FORMS, QUALIFIERS } from './data/product-words.js';

export type TermKind =
  'food' | 'product_brand' | 'qualifier' | 'filler' | 'weak_non_food' | 'non_food';

/** A word or phrase that a description can contain. */
export interface Term {
  kind: TermKind;
  /** In singular form and standard spelling. */
  words: string[];
  /** The phrase as it is written, or the product that a brand stands for. */
  name: string;
  food: Food | null;
}

export function splitList(list: string): string[] {
  return list.split(',').map(entry => entry.trim());
}

export function toTermWords(phrase: string): string[] {
  return splitWords(phrase).map(toSingular);
}

/** Parses "key: value" entries. */
function splitEntries(text: string, separator: RegExp): { key: string; value: string }[] {
  return text
    .trim()
    .split(separator)
    .map(entry => {
      const [key = '', value = ''] = entry.split(':');
      return { key: key.trim(), value: value.trim() };
    });
}

function createTerms(kind: TermKind, list: string): Term[] {
  return splitList(list).map(name => ({ kind, words: toTermWords(name), name, food: null }));
}

function groupValues<Value>(entries: (readonly [string, Value])[]): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const [key, value] of entries) groups.set(key, [...(groups.get(key) ?? []), value]);
  return groups;
}

/** Of two terms that match equally well, the earlier one wins. */
const TERMS: Term[] = [
  ...createTerms('qualifier', QUALIFIERS),
  ...createTerms('filler', FILLER_WORDS),
  ...splitEntries(PRODUCT_BRANDS, /;/).flatMap(({ key: name, value: brands }) =>
    createTerms('product_brand', brands).map(term => ({ ...term, name, food: findFood(name) })),
  ),
  ...foods.flatMap(food =>
    [food.name, ...food.aliases].map((name): Term => ({
      kind: 'food',
      words: toTermWords(name),
      name,
      food,
    })),
  ),
  ...createTerms('food', PRODUCT_FORMS),
  ...createTerms('non_food', `${NON_FOOD_TERMS}, ${NON_FOOD_BRANDS}`),
  ...createTerms('weak_non_food', WEAK_NON_FOOD_TERMS),
  ...createTerms('filler', NEUTRAL_BRANDS),
];

export const TERMS_BY_FIRST_WORD = groupValues(TERMS.map(term => [term.words[0] ?? '', term]));

export const KNOWN_WORDS = new Set(TERMS.flatMap(term => term.words));

export const MEANINGS_BY_ABBREVIATION = groupValues(
  splitEntries(ABBREVIATIONS, /[;\n]/).flatMap(({ key: meaning, value: abbreviations }) =>
    abbreviations.split(' ').map(abbreviation => [abbreviation, meaning] as const),
  ),
);
