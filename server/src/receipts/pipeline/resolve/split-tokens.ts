import { splitWords, toSingular } from '../../../../../shared/foods/words.js';
import { expandToken, isEnglishWord, isKnownToken, type Expansions } from './expand-token.js';
import { getMisreadingLikelihood } from './rate-spelling.js';
import { KNOWN_WORD_PAIRS, KNOWN_WORDS, MEANINGS_BY_ABBREVIATION } from './vocabulary.js';

export interface Token {
  text: string;
  expansions: Expansions;
}

const MAX_TOKEN_COUNT = 14;
const MAX_TOKEN_LENGTH = 32;
const MIN_MISREAD_BROKEN_LENGTH = 7;
/** A token that reads this well as one word is not split. */
const MIN_WHOLE_WORD_LIKELIHOOD = 0.75;
const LETTER_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'i', 5: 's' };
const MILK_FAT = /(?<![\d.])(?:[12]|3\.25) ?%/g;

/** Splits a description into words, repairing spaces that were lost or added. */
export function splitTokens(description: string): Token[] {
  const text = description
    .replace(/\bw\/(?!meal|grain|wheat)/gi, ' with ')
    .replace(/\b([a-z]{1,2})(?:\/|&(?=.\b))([a-z]+)\b/gi, joinIfAbbreviation)
    .replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2')
    .replace(
      /(?<=[a-z]{2})[015](?=[a-z])|(?<=[a-z]|\b)[015](?=[a-z]{3})/gi,
      digit => LETTER_BY_DIGIT[digit] ?? digit,
    )
    .replace(MILK_FAT, ' percent ')
    // With a fat content, "MILK CHOC" is a milk.
    .replace(/\b(milk) +(choc\w*)(?=.* percent )/i, '$2 $1')
    .replace(/\d+/g, ' ');
  return joinBrokenWords(splitWords(text).slice(0, MAX_TOKEN_COUNT))
    .flatMap(word => splitJoinedWords(word.slice(0, MAX_TOKEN_LENGTH)))
    .flatMap(expandPhraseAbbreviation)
    .slice(0, MAX_TOKEN_COUNT)
    .map(word => ({ text: word, expansions: expandToken(word) }));
}

/** "B/S" and "S/SKIM" are one abbreviation each. */
function joinIfAbbreviation(text: string, first: string, second: string): string {
  return isKnownToken(`${first}${second}`.toLowerCase()) ? first + second : text;
}

function joinBrokenWords(words: readonly string[]): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1) ?? '';
    if (previousWord !== '' && isBrokenWord(previousWord, word))
      joinedWords.splice(-1, 1, previousWord + word);
    else joinedWords.push(word);
  }
  return joinedWords;
}

function isBrokenWord(first: string, second: string): boolean {
  if (KNOWN_WORDS.has(toSingular(first + second)))
    return !KNOWN_WORD_PAIRS.has(`${first} ${toSingular(second)}`);
  // A broken word may also be misread.
  return (
    !KNOWN_WORDS.has(toSingular(first)) &&
    !isKnownToken(second) &&
    (first + second).length >= MIN_MISREAD_BROKEN_LENGTH &&
    Math.max(
      ...[...expandToken(first + second).keys()].map(word =>
        getMisreadingLikelihood(first + second, word),
      ),
    ) >= MIN_WHOLE_WORD_LIKELIHOOD
  );
}

function getBestLikelihood(word: string): number {
  return Math.max(0, ...expandToken(word).values());
}

/** Splits "GRNONIONS" into known tokens, of which the last may be cut short. */
function splitJoinedWords(word: string): string[] {
  if (
    word.length < 5 ||
    isEnglishWord(word) ||
    getBestLikelihood(word) >= MIN_WHOLE_WORD_LIKELIHOOD
  )
    return [word];

  // The fewest known tokens that spell each prefix of the word.
  const splits: (string[] | undefined)[] = [[]];
  for (let end = 2; end <= word.length; end++) {
    for (let start = 0; start <= end - 2; start++) {
      const head = splits[start];
      const part = word.slice(start, end);
      const isAllowed = part.length > 2 || start === 0;
      if (
        head &&
        isAllowed &&
        isKnownToken(part) &&
        head.length + 1 < (splits[end]?.length ?? Infinity)
      ) {
        splits[end] = [...head, part];
      }
    }
  }

  const hasLongParts = (parts: string[]) => word.length / parts.length >= 3;
  const fullSplit = splits[word.length];
  if (fullSplit && hasLongParts(fullSplit)) return fullSplit.flatMap(splitWords);
  for (let end = word.length - 1; end >= 2; end--) {
    const head = splits[end];
    const rest = word.slice(end);
    const isLikely = end >= 6 || getBestLikelihood(rest) >= MIN_WHOLE_WORD_LIKELIHOOD;
    if (head && head.every(part => part.length > 3 || head.length === 1) && isLikely)
      return [...head, rest].flatMap(splitWords);
  }
  return [word];
}

function expandPhraseAbbreviation(word: string): string[] {
  const [meaning, ...otherMeanings] = MEANINGS_BY_ABBREVIATION.get(word) ?? [];
  return meaning?.includes(' ') && otherMeanings.length === 0 ? splitWords(meaning) : [word];
}
