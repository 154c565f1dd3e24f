import { splitWords, toSingular } from '../../../../../shared/foods/words.js';
import { expandToken, isKnownToken, type Expansions } from './expand-token.js';
import { joinBrokenWords, splitJoinedWords } from './repair-spaces.js';
import { KNOWN_WORDS, MEANINGS_BY_ABBREVIATION } from './vocabulary.js';

export interface Token {
  text: string;
  expansions: Expansions;
}

const MAX_TOKEN_COUNT = 14;
const MAX_TOKEN_LENGTH = 32;
const MIN_ENDING_LENGTH = 3;
const DIGIT_IN_WORD = /(?<=[a-z]{2})[015](?=[a-z])|(?<=[a-z]|\b)[015](?=[a-z]{3})/gi;
const LETTER_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'i', 5: 's' };
const MILK_FAT = /(?<![\d.])(?:[12]|3\.25) ?%/g;

/** Splits a description into words, repairing spaces that were lost or added. */
export function splitTokens(description: string): Token[] {
  const text = description
    .replace(/\bw\/(?!meal|grain|wheat)/gi, ' with ')
    .replace(/\b([a-z]{1,2})(?:\/|&(?=.\b))([a-z]+)\b/gi, joinIfAbbreviation)
    .replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2')
    .replace(DIGIT_IN_WORD, digit => LETTER_BY_DIGIT[digit] ?? digit)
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

/** "B/S" is one abbreviation, and "G/NUT" is a word without its middle, if only one word fits. */
function joinIfAbbreviation(text: string, first: string, second: string): string {
  if (isKnownToken(`${first}${second}`.toLowerCase())) return first + second;
  if (second.length < MIN_ENDING_LENGTH) return text;
  const ending = toSingular(second.toLowerCase());
  const [word, ...otherWords] = [...KNOWN_WORDS].filter(
    known => known !== ending && known.startsWith(first.toLowerCase()) && known.endsWith(ending),
  );
  return word && otherWords.length === 0 ? word : text;
}

function expandPhraseAbbreviation(word: string): string[] {
  const [meaning, ...otherMeanings] = MEANINGS_BY_ABBREVIATION.get(word) ?? [];
  return meaning?.includes(' ') && otherMeanings.length === 0 ? splitWords(meaning) : [word];
}
