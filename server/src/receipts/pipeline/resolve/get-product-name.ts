import type { Diet } from '../../../../../shared/enums.js';
import { findFood, getDiets, type Food } from '../../../../../shared/foods/index.js';
import { isEnglishWord } from './expand-token.js';
import type { TermMatch } from './match-terms.js';
import { BRAND_WORDS, MEANINGS_BY_ABBREVIATION, toTermWords, type Term } from './vocabulary.js';

const MAX_ALIAS_WORD_COUNT = 2;
const DIET_BY_QUALIFIER: Record<string, Diet> = {
  vegan: 'vegan',
  'plant based': 'vegan',
  vegetarian: 'vegetarian',
  'gluten free': 'gluten_free',
  'dairy free': 'dairy_free',
};

/** Returns the name that a cook would write for the product that `head` names. */
export function getProductName(
  head: TermMatch,
  matches: readonly TermMatch[],
  isFrozen: boolean,
): string {
  const { term } = head;
  const qualifiers = matches
    .filter(match => match.term.kind === 'qualifier')
    .map(match => match.term.name)
    .filter(qualifier => !isRedundant(qualifier, term.food));
  if (isFrozen && term.food?.category === 'produce') qualifiers.push('frozen');

  // A product that the lexicon lacks is named with its flavour: "cherry strudel".
  const flavor =
    term.food || term.kind !== 'food'
      ? undefined
      : matches.findLast(match => match !== head && match.term.kind === 'food');
  const name = chooseName(term);
  const addedQualifiers = [...new Set(qualifiers)].filter(
    qualifier => !name.startsWith(`${qualifier} `),
  );
  return [...addedQualifiers, ...(flavor?.term.words ?? []), name].join(' ');
}

/** "Vegan" changes sausages, but not soy milk. */
function isRedundant(qualifier: string, food: Food | null): boolean {
  const diet = DIET_BY_QUALIFIER[qualifier];
  return diet !== undefined && food !== null && getDiets([food.name]).includes(diet);
}

/** Keeps the shop's word for a food ("courgettes"), unless the lexicon's own name reads better. */
function chooseName({ kind, name, words, food }: Term): string {
  if (!food || kind !== 'food' || name === food.name) return name;
  const foodWords = toTermWords(food.name);
  // "iceberg" and "veg oil" are short forms, but "chips" need not be potato chips.
  const isHeadNoun = words.join(' ') === foodWords.at(-1);
  const isShortForm =
    !isHeadNoun && words.every(word => foodWords.some(foodWord => foodWord.startsWith(word)));
  const namesPlantPart =
    food.category === 'produce' &&
    foodWords.includes(words.at(-2) ?? '') &&
    !foodWords.includes(words.at(-1) ?? '');
  if (isShortForm || namesPlantPart || words.some(word => BRAND_WORDS.has(word))) return food.name;
  if (words.length <= MAX_ALIAS_WORD_COUNT) return expandAbbreviations(name, foodWords);

  const ending = name.split(' ').slice(-MAX_ALIAS_WORD_COUNT).join(' ');
  if (findFood(ending) === food) return ending;
  return food.name.length < name.length ? food.name : name;
}

/** Some of the lexicon's aliases abbreviate a word of the food's name: "tom puree". */
function expandAbbreviations(alias: string, foodWords: readonly string[]): string {
  const expandWord = (word: string) =>
    isEnglishWord(word)
      ? word
      : (MEANINGS_BY_ABBREVIATION.get(word)?.find(meaning => foodWords.includes(meaning)) ?? word);
  return alias.split(' ').map(expandWord).join(' ');
}
