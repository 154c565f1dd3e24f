import { findFood, foods, type Food } from '../../../../../shared/foods/index.js';
import { splitWords, toSingular } from '../../../../../shared/foods/words.js';
import { ABBREVIATIONS } from './data/abbreviations.js';
import { NEUTRAL_BRANDS, NON_FOOD_BRANDS, PRODUCT_BRANDS } from './data/brands.js';
import { NON_FOOD_TERMS, WEAK_NON_FOOD_TERMS } from './data/non-foods.js';
import {
  FILLER_WORDS,
  FLAVOR_NAMES,
  IMPLIED_FOODS,
  PRODUCT_FORMS,
  QUALIFIERS,
} from './data/product-words.js';

export type TermKind =
  | 'food'
  | 'product_brand'
  | 'brand'
  | 'hint'
  | 'qualifier'
  | 'filler'
  | 'weak_non_food'
  | 'non_food';

/** A word or phrase that a description can contain. */
export interface Term {
  kind: TermKind;
  /** In singular form and standard spelling. */
  words: string[];
  /** The phrase as it is written, or the product that a brand or a hint stands for. */
  name: string;
  food: Food | null;
  /** The phrase's last word as it is written, singular or plural. */
  lastWord: string | undefined;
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

function createTerm(kind: TermKind, name: string, food: Food | null = null): Term {
  return { kind, words: toTermWords(name), name, food, lastWord: splitWords(name).at(-1) };
}

function createTerms(kind: TermKind, list: string): Term[] {
  return splitList(list).map(name => createTerm(kind, name));
}

function createTermsForFoods(kind: TermKind, entries: string): Term[] {
  return splitEntries(entries, /;/).flatMap(({ key: name, value: phrases }) =>
    createTerms(kind, phrases).map(term => ({ ...term, name, food: findFood(name) })),
  );
}

function groupValues<Value>(entries: (readonly [string, Value])[]): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const [key, value] of entries) groups.set(key, [...(groups.get(key) ?? []), value]);
  return groups;
}

/** Of two terms that match equally well, the earlier one wins. */
const TERMS: Term[] = [
  ...createTerms('qualifier', QUALIFIERS),
  ...createTermsForFoods('hint', IMPLIED_FOODS),
  ...createTerms('filler', `${FILLER_WORDS}, ${FLAVOR_NAMES}`),
  ...createTermsForFoods('product_brand', PRODUCT_BRANDS),
  ...foods.flatMap(food =>
    [food.name, ...food.aliases].map(name => createTerm('food', name, food)),
  ),
  ...createTerms('food', PRODUCT_FORMS),
  ...createTerms('non_food', `${NON_FOOD_TERMS}, ${NON_FOOD_BRANDS}`),
  ...createTerms('weak_non_food', WEAK_NON_FOOD_TERMS),
  ...createTerms('brand', NEUTRAL_BRANDS),
];

export const TERMS_BY_FIRST_WORD = groupValues(TERMS.map(term => [term.words[0] ?? '', term]));

export const KNOWN_WORDS = new Set(TERMS.flatMap(term => term.words));

export const KNOWN_WORD_PAIRS = new Set(
  TERMS.flatMap(({ words }) =>
    words.slice(1).map((_, index) => words.slice(index, index + 2).join(' ')),
  ),
);

export const BRAND_WORDS = new Set(
  TERMS.flatMap(({ kind, words }) => (kind === 'product_brand' && words.length === 1 ? words : [])),
);

export const MEANINGS_BY_ABBREVIATION = groupValues(
  splitEntries(ABBREVIATIONS, /[;\n]/).flatMap(({ key: meaning, value: abbreviations }) =>
    abbreviations.split(' ').map(abbreviation => [abbreviation, meaning] as const),
  ),
);
