import { splitWords, toSingular } from '../../../../../shared/foods/words.js';
import { expandToken, isKnownToken, type Expansions } from './expand-token.js';
import { KNOWN_WORDS, MEANINGS_BY_ABBREVIATION } from './vocabulary.js';

export interface Token {
  text: string;
  expansions: Expansions;
}

const MAX_TOKEN_COUNT = 14;
const MAX_TOKEN_LENGTH = 32;
/** A token that reads this well as one word is not split. */
const MIN_WHOLE_WORD_LIKELIHOOD = 0.8;
const LETTER_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'i', 5: 's', 8: 'b' };

/** Splits a description into words, repairing spaces that were lost or added. */
export function splitTokens(description: string): Token[] {
  const text = description
    .replace(/\bw\/(?!meal|grain|wheat)/gi, ' with ')
    .replace(/\b([a-z]{1,2})[/&]([a-z]+)\b/gi, joinIfAbbreviation)
    .replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2')
    .replace(
      /(?<=[a-z]{2})[0158](?=[a-z])|(?<=[a-z])[0158](?=[a-z]{2})|\b0(?=[a-z]{3})|(?<=[a-z]{3})0\b/gi,
      digit => LETTER_BY_DIGIT[digit] ?? digit,
    )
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
    const isBroken =
      previousWord !== '' &&
      KNOWN_WORDS.has(toSingular(previousWord + word)) &&
      ![previousWord, word].every(part => part.length > 1 && KNOWN_WORDS.has(toSingular(part)));
    if (isBroken) joinedWords.splice(-1, 1, previousWord + word);
    else joinedWords.push(word);
  }
  return joinedWords;
}

function getBestLikelihood(word: string): number {
  return Math.max(0, ...expandToken(word).values());
}

/** Splits "GRNONIONS" into known tokens, of which the last may be cut short. */
function splitJoinedWords(word: string): string[] {
  if (word.length < 5 || getBestLikelihood(word) >= MIN_WHOLE_WORD_LIKELIHOOD) return [word];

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
