import { distance } from 'fastest-levenshtein';
import { toSingular } from '../../../../../shared/foods/words.js';
import { KNOWN_WORDS, MEANINGS_BY_ABBREVIATION, toTermWords } from './vocabulary.js';

/** The known words that a printed token may stand for, each with a likelihood from 0 to 1. */
export type Expansions = Map<string, number>;

const ABBREVIATION_LIKELIHOOD = 0.92;
const LIKELIHOOD_STEP_PER_MEANING = 0.05;
/** A token that is a word or a listed abbreviation is seldom short for something else. */
const KNOWN_TOKEN_FACTOR = 0.68;
const MIN_LIKELIHOOD = 0.5;

/** Letters that the recognizer confuses in dot-matrix and thermal print. */
const LOOKALIKE_GROUPS = [/[0dqu]/g, /[1lt]/g, /[hnw]/g, /[5]/g, /[8]/g, /[6c]/g, /[f]/g, /[y]/g];
const LOOKALIKE_LETTERS = 'oimsbgev';

export function isKnownToken(token: string): boolean {
  return KNOWN_WORDS.has(toSingular(token)) || MEANINGS_BY_ABBREVIATION.has(token);
}

export function expandToken(token: string): Expansions {
  const expansions: Expansions = new Map();
  const singular = toSingular(token);
  const factor = isKnownToken(token) ? KNOWN_TOKEN_FACTOR : 1;
  for (const word of KNOWN_WORDS) {
    const likelihood =
      factor *
      Math.max(getLikelihood(token, word), singular === token ? 0 : getLikelihood(singular, word));
    if (likelihood >= MIN_LIKELIHOOD) expansions.set(word, likelihood);
  }

  const meanings =
    MEANINGS_BY_ABBREVIATION.get(token) ??
    (KNOWN_WORDS.has(singular) ? [] : MEANINGS_BY_ABBREVIATION.get(singular));
  meanings?.forEach((meaning, index) => {
    expansions.set(
      toTermWords(meaning).join(' '),
      ABBREVIATION_LIKELIHOOD - index * LIKELIHOOD_STEP_PER_MEANING,
    );
  });
  // Two letters are a brand's initials no more often than an abbreviation.
  if (KNOWN_WORDS.has(singular)) expansions.set(singular, meanings && token.length <= 3 ? 0.93 : 1);
  return expansions;
}

function getLikelihood(token: string, word: string): number {
  return Math.max(getShorteningLikelihood(token, word), getMisreadingLikelihood(token, word));
}

/** Rates `token` as `word` cut short ("BROCC"), without its vowels ("SPNCH"), or both. */
function getShorteningLikelihood(token: string, word: string): number {
  if (token.length < 2 || token.length >= word.length || token[0] !== word[0]) return 0;
  let matchedCount = 0;
  let droppedConsonantCount = 0;
  let index = 0;
  for (; index < word.length && matchedCount < token.length; index++) {
    if (word[index] === token[matchedCount]) matchedCount++;
    else if (!'aeiouy'.includes(word.charAt(index)) && word[index] !== word[index - 1])
      droppedConsonantCount++;
  }
  if (matchedCount < token.length) return 0;

  const isTruncation = index === token.length;
  const cutConsonantCount = word.slice(index).replace(/[aeiouy]/g, '').length;
  // Tills drop all the vowels or none, so a token with some left is more often another word.
  const keptVowelCount = isTruncation ? 0 : token.slice(1).replace(/[^aeiou]/g, '').length;
  const lengthLikelihood = Math.min(0.92, 0.36 + 0.115 * token.length);
  return (
    lengthLikelihood -
    0.1 * droppedConsonantCount -
    0.05 * keptVowelCount -
    (isTruncation ? 0.015 : 0.05) * cutConsonantCount
  );
}

function getMisreadingLikelihood(token: string, word: string): number {
  if (token.length < 4 || Math.abs(token.length - word.length) > 1) return 0;
  const editCount = distance(token, word);
  if (editCount > (token.length < 7 ? 1 : 2)) return 0;
  if (mergeLookalikes(token) === mergeLookalikes(word)) return token.length > 4 ? 0.85 : 0.72;
  return Math.min(0.88, 1.04 - (1.9 * editCount) / Math.max(token.length, word.length));
}

function mergeLookalikes(text: string): string {
  return LOOKALIKE_GROUPS.reduce(
    (result, group, index) => result.replace(group, LOOKALIKE_LETTERS.charAt(index)),
    text,
  );
}
