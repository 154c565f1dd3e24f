import {
  descriptorPhrases,
  limitedDescriptors,
  neutralDescriptors,
} from './data/descriptorWords.ts';
import type { Food } from './types.ts';

/** Forms that keep a food usable as itself. They are dropped only if the lexicon lacks the form. */
const PRESERVED_FORMS = ['frozen', 'canned', 'jarred', 'smoked', 'cooked', 'roasted', 'baked'];
const FORMS = new Set([...PRESERVED_FORMS, 'dried', 'dry', 'ground', 'powdered']);

const CONDITIONS_BY_DESCRIPTOR = new Map(
  limitedDescriptors.flatMap(({ words, appliesTo }) =>
    words.flatMap(row => row.split(' ')).map(word => [word, appliesTo] as const),
  ),
);
const DESCRIPTORS = new Set([
  ...neutralDescriptors.flatMap(row => row.split(' ')),
  ...descriptorPhrases.flatMap(row => row.split(', ')),
  ...CONDITIONS_BY_DESCRIPTOR.keys(),
  ...PRESERVED_FORMS,
]);
const SIZE_OR_NUMBER = /^x?\d+(?:x\d+)?(?:g|kg|ml|cl|l|oz|lbs?|ct|pk|pt|x|s)?$/;
const DESCRIPTOR_PHRASE_LENGTHS = [3, 2];

export function isDescriptor(term: string): boolean {
  return DESCRIPTORS.has(term) || SIZE_OR_NUMBER.test(term);
}

export function isForm(term: string): boolean {
  return FORMS.has(term);
}

/** Returns `words` with each descriptor phrase joined into one term. */
export function groupTerms(words: readonly string[]): string[] {
  const terms: string[] = [];
  for (let start = 0; start < words.length;) {
    const joinWords = (length: number) => words.slice(start, start + length).join(' ');
    const wordCount =
      DESCRIPTOR_PHRASE_LENGTHS.find(length => DESCRIPTORS.has(joinWords(length))) ?? 1;
    terms.push(joinWords(wordCount));
    start += wordCount;
  }
  return terms;
}

/**
 * Removes "and" before a descriptor, unless it follows a noun. Removes "or" together with the
 * descriptors that it joins, since "red or yellow peppers" asks for neither kind in particular.
 */
export function removeConjunctions(terms: readonly string[]): string[] {
  const isDescriptorAt = (index: number) => isDescriptor(terms[index] ?? '');
  const isAddition = (index: number) =>
    terms[index] === 'and' &&
    (index === 0 || isDescriptorAt(index - 1)) &&
    isDescriptorAt(index + 1);
  const isChoice = (index: number) =>
    terms[index] === 'or' && isDescriptorAt(index - 1) && isDescriptorAt(index + 1);
  return terms.filter(
    (_, index) => !isAddition(index) && ![index - 1, index, index + 1].some(isChoice),
  );
}

/** Returns false when a name with `descriptor` cannot mean `food`. */
export function canDescribe(descriptor: string, food: Food): boolean {
  return CONDITIONS_BY_DESCRIPTOR.get(descriptor)?.(food) ?? true;
}
