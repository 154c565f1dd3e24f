import { findExactFood } from '../foods/findExactFood.ts';
import { coversIngredient, findFood, foldName } from '../foods/index.ts';
import { memoize } from '../foods/memoize.ts';
import { splitWords, toSingular, toSingularText } from '../foods/words.ts';
import type { RecipeIngredient } from './types.ts';

interface TextRange {
  start: number;
  end: number;
}

export interface Mention extends TextRange {
  /** More than one when the recipe lists the same food on several lines. */
  ingredientIndexes: number[];
}

const WORD = /(?:[a-zÀ-ÖØ-öø-ɏ][\u0300-\u036f]*)+(?:['’]s)?/gi;
const WORD_SEPARATOR = /^[\s-]+$/;
const MAX_PHRASE_WORD_COUNT = 4;

/** Water that is not a measured ingredient. "Pasta water" mentions neither of its words. */
const UNMEASURED_WATER =
  /^(?:pasta|noodle|rice|potato|cooking|soaking|salted|simmering|running|(?:splash|spoonful|plenty|pan|pot) of(?: \w+)?) water$/;

/** Words for a part of the food before them: "lemon juice" mentions lemons, and the reverse. */
const PART_WORDS = new Set(
  'juice zest peel rind yolk white leaf clove slice wedge piece fillet floret stalk'.split(' '),
);

/** Last words that do not identify an ingredient: "the sauce" is rarely the soy sauce. */
const AMBIGUOUS_HEAD_WORDS = new Set('sauce paste powder flake mix pepper water'.split(' '));

/** Food names that a step nearly always uses as a verb or an adjective: "toast the nuts". */
const COOKING_TERMS = new Set(
  'crisp fry green loaf roast roll sprinkle sweet toast wrap'.split(' '),
);

// Every phrase of a step is compared with every ingredient, so these two are cached.
const findPhraseFood = memoize(phrase => findExactFood(splitWords(phrase)) ?? null);

const getHeadWord = memoize(name => {
  const headWord = toSingularText(name)
    .split(' ')
    .filter(word => !PART_WORDS.has(word))
    .pop();
  return headWord === undefined || AMBIGUOUS_HEAD_WORDS.has(headWord) ? null : headWord;
});

function isFullName(phrase: string, name: string): boolean {
  const phraseFood = findPhraseFood(phrase);
  const ingredientFood = findFood(name);
  return phraseFood && ingredientFood
    ? phraseFood === ingredientFood
    : toSingularText(phrase) === toSingularText(name);
}

/** True for the head word of `name`, and for a more general or a more specific food. */
function isRelatedName(phrase: string, name: string): boolean {
  if (toSingularText(phrase) === getHeadWord(name)) return true;
  if (!findPhraseFood(phrase)) return false;
  return coversIngredient(name, phrase) || coversIngredient(phrase, name);
}

function findIngredientIndexes(phrase: string, ingredients: readonly RecipeIngredient[]): number[] {
  const fullMatches = ingredients.filter(({ name }) => isFullName(phrase, name));
  const matches =
    fullMatches.length > 0
      ? fullMatches
      : ingredients.filter(({ name }) => isRelatedName(phrase, name));
  const isAmbiguous = new Set(matches.map(match => match.normalizedName)).size > 1;
  return isAmbiguous ? [] : matches.map(match => ingredients.indexOf(match));
}

/** True for "peanut butter", whose words are no mention of peanuts or butter. */
function isCompoundFood(phrase: string): boolean {
  if (!findPhraseFood(phrase)) return false;
  const words = splitWords(phrase);
  const isPreparation = words[0]?.endsWith('ed') ?? false;
  const isPart = words.some(word => PART_WORDS.has(toSingular(word)));
  return words.length > 1 && !isPreparation && !isPart;
}

/** True for "salt and pepper", which is a name in the lexicon but means two ingredients. */
function isIngredientList(phrase: string, ingredients: readonly RecipeIngredient[]): boolean {
  const items = phrase.split(' and ');
  return (
    items.length > 1 && items.some(item => ingredients.some(({ name }) => isFullName(item, name)))
  );
}

/** Lists the phrases that start with `words[0]`, longest first. None crosses punctuation. */
function listPhraseRanges(step: string, words: readonly TextRange[]): TextRange[] {
  const ranges: TextRange[] = [];
  for (const word of words) {
    const previous = ranges[0];
    if (previous && !WORD_SEPARATOR.test(step.slice(previous.end, word.start))) break;
    ranges.unshift({ start: previous?.start ?? word.start, end: word.end });
  }
  return ranges;
}

/** Returns the longest meaningful phrase at `words[0]`. It may refer to no ingredient. */
function matchPhrase(
  step: string,
  words: readonly TextRange[],
  ingredients: readonly RecipeIngredient[],
): Mention | null {
  for (const range of listPhraseRanges(step, words)) {
    const phrase = foldName(step.slice(range.start, range.end));
    if (COOKING_TERMS.has(phrase) || isIngredientList(phrase, ingredients)) continue;
    if (UNMEASURED_WATER.test(phrase)) return { ...range, ingredientIndexes: [] };
    const ingredientIndexes = findIngredientIndexes(phrase, ingredients);
    if (ingredientIndexes.length > 0 || isCompoundFood(phrase)) {
      return { ...range, ingredientIndexes };
    }
  }
  return null;
}

/** Returns the non-overlapping ranges of `step` that refer to `ingredients`, in text order. */
export function findMentions(step: string, ingredients: readonly RecipeIngredient[]): Mention[] {
  const words = Array.from(step.matchAll(WORD), match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  const mentions: Mention[] = [];
  let offset = 0;
  words.forEach((word, index) => {
    if (word.start < offset) return;
    const match = matchPhrase(step, words.slice(index, index + MAX_PHRASE_WORD_COUNT), ingredients);
    if (!match) return;
    offset = match.end;
    if (match.ingredientIndexes.length > 0) mentions.push(match);
  });
  return mentions;
}
