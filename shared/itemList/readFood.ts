import { findExactFood } from '../foods/findExactFood.ts';
import type { Food } from '../foods/index.ts';
import { splitWords } from '../foods/words.ts';
import { getWord, isPunctuation, type Match, type Token } from './tokens.ts';

const MAX_FOOD_TOKENS = 6;

/** True for an alias such as "salt and pepper", which lists two foods and stands for the first. */
function isListOfFoods(words: readonly string[], food: Food): boolean {
  const andIndex = words.indexOf('and');
  return andIndex > 0 && findExactFood(words.slice(0, andIndex)) === food;
}

/** True for "2 milk", which the lexicon folds to the same words as "2% milk". */
function isCountOfFood(firstToken: string, words: readonly string[]): boolean {
  return /^\d$/.test(firstToken) && findExactFood(words.slice(1)) !== undefined;
}

/**
 * Reads the longest name or alias at `index`. It matches exactly, since `findFood` would also
 * consume the amount in "bag of rice".
 */
export function readFood(tokens: readonly Token[], index: number): Match<Food> | null {
  const words: string[] = [];
  let match: Match<Food> | null = null;
  for (const [offset, token] of tokens.slice(index, index + MAX_FOOD_TOKENS).entries()) {
    const tokenWords = isPunctuation(token.word) ? [] : splitWords(token.word);
    if (tokenWords.length === 0) break;
    words.push(...tokenWords);
    const food = findExactFood(words);
    if (food && !isListOfFoods(words, food) && !isCountOfFood(getWord(tokens, index), words)) {
      match = { value: food, next: index + offset + 1 };
    }
  }
  return match;
}
