import { componentTerms } from './data/componentTerms.ts';
import { foods } from './data/index.ts';
import { isDescriptor } from './descriptors.ts';
import { splitWords } from './words.ts';

/** Shorter words too often differ from an unrelated word by a vowel alone: "bread" and "braid". */
const MIN_WORD_LENGTH = 6;

/** Correctly spelled words that are one vowel away from an allergen word. */
const ORDINARY_WORDS = new Set(['active', 'better', 'canola', 'grease', 'season', 'velvety']);

/** Splits `word` so that odd indexes hold its vowels. Double letters and a silent "h" are dropped. */
function splitAtVowels(word: string): string[] {
  return word
    .replace(/([cg])h/g, '$1')
    .replace(/(.)\1/g, '$1')
    .split(/([aeiouy]+)/);
}

function differsByOneVowelAtMost(a: readonly string[], b: readonly string[]): boolean {
  if (a.length !== b.length) return false;
  const differingIndexes = a.flatMap((part, index) => (part === b[index] ? [] : index));
  return differingIndexes.length <= 1 && differingIndexes.every(index => index % 2 === 1);
}

/** Returns the one-word names, aliases and terms that reveal an allergen or meat. */
function listAllergenWords(): string[] {
  return [
    ...foods
      .filter(food => food.allergens.length > 0 || food.traits.includes('meat'))
      .flatMap(food => [food.name, ...food.aliases]),
    ...componentTerms.flatMap(({ terms }) => terms.flatMap(row => row.split(', '))),
  ]
    .map(splitWords)
    .filter(words => words.length === 1)
    .flat()
    .filter(word => word.length >= MIN_WORD_LENGTH);
}

let allergenWords: { word: string; parts: string[] }[] | undefined;

/**
 * Returns the allergen words that `unknownWord` may misspell: "mozzarella" for "mozerella". It
 * serves only to add allergens, where a false match is safe. It never identifies a food.
 */
export function findIntendedWords(unknownWord: string): string[] {
  if (unknownWord.length < MIN_WORD_LENGTH) return [];
  if (isDescriptor(unknownWord) || ORDINARY_WORDS.has(unknownWord)) return [];
  allergenWords ??= listAllergenWords().map(word => ({ word, parts: splitAtVowels(word) }));
  const unknownParts = splitAtVowels(unknownWord);
  return allergenWords
    .filter(({ parts }) => differsByOneVowelAtMost(parts, unknownParts))
    .map(({ word }) => word);
}
