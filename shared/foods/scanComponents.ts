import { addImpliedTraits, COMPONENTS_BY_GROUP_NAME, type Component } from './components.ts';
import { componentTerms } from './data/componentTerms.ts';
import { findExactFood } from './findExactFood.ts';
import { findIntendedWords } from './misspellings.ts';
import { createPhraseLookup } from './phraseIndex.ts';
import { splitWords } from './words.ts';

interface Phrase {
  contains?: readonly Component[];
  /** Set by a claim such as "vegan" or "gluten-free". */
  excludes?: readonly Component[];
  endsClause?: boolean;
}

const MAX_PHRASE_WORD_COUNT = 5;
const MIN_PART_LENGTH = 3;
const MAX_COMPOUND_LENGTH = 24;
const CLAUSE_PUNCTUATION = /[,;/+(]/;
const CONJUNCTIONS = ['and', 'or', 'with', 'plus', 'in', 'on'];

const FLESH: readonly Component[] = ['meat', 'pork', 'seafood', 'fish', 'crustacean', 'mollusc'];
const DAIRY: readonly Component[] = ['milk', 'lactose'];
const ANIMAL_PRODUCTS: readonly Component[] = [...FLESH, ...DAIRY, 'egg', 'animal_product'];

const EXCLUSIONS_BY_CLAIM = new Map<string, readonly Component[]>([
  ...[...COMPONENTS_BY_GROUP_NAME].map(([group, excluded]) => [`${group} free`, excluded] as const),
  // A product without tree nuts may hold peanuts.
  ['nut free', ['tree_nut']],
  ['tree nut free', ['tree_nut']],
  ['vegan', ANIMAL_PRODUCTS],
  ['plant based', ANIMAL_PRODUCTS],
  ['vegetarian', FLESH],
  ['meatless', FLESH],
  ['eggless', ['egg']],
  ['egg free', ['egg']],
  ['milk free', DAIRY],
  ['soybean free', ['soy']],
  ['mustard free', ['mustard']],
  ['celery free', ['celery']],
  ['non dairy', DAIRY],
  ['gf', ['gluten']],
]);

const findTerm = createPhraseLookup<Phrase>(() => [
  ...componentTerms.flatMap(({ terms, contains }) => {
    const phrase = { contains: addImpliedTraits(contains) };
    return terms.flatMap(row => row.split(', ')).map(term => [term, phrase] as const);
  }),
  ...[...EXCLUSIONS_BY_CLAIM].flatMap(([claim, excludes]): [string, Phrase][] => [
    [claim, { excludes }],
    [`not ${claim}`, {}],
    [`non ${claim}`, {}],
  ]),
  ...CONJUNCTIONS.map(word => [word, { endsClause: true }] as const),
]);

function findPhrase(words: readonly string[]): Phrase | undefined {
  const food = findExactFood(words);
  return food ? { contains: [...food.allergens, ...food.traits] } : findTerm(words);
}

/** Reads an unknown word that joins two known ones, such as "cheeseburger" or "fishballs". */
function splitCompoundWord(word: string): Phrase[] {
  if (word.length > MAX_COMPOUND_LENGTH) return [];
  for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH; index += 1) {
    const firstPart = findPhrase([word.slice(0, index)]);
    const secondPart = firstPart && findPhrase([word.slice(index)]);
    if (firstPart && secondPart) return [firstPart, secondPart];
  }
  return [];
}

function readUnknownWord(word: string): Phrase[] {
  const parts = splitCompoundWord(word);
  if (parts.length > 0) return parts;
  return findIntendedWords(word).flatMap(intendedWord => findPhrase([intendedWord]) ?? []);
}

/** Reads the longest known phrase at each position, so that "peanut butter" hides "butter". */
function readPhrases(words: readonly string[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length;) {
    let end = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT);
    while (end > start + 1 && !findPhrase(words.slice(start, end))) end -= 1;
    const phrase = findPhrase(words.slice(start, end));
    phrases.push(...(phrase ? [phrase] : readUnknownWord(words[start] ?? '')));
    start = end;
  }
  return phrases;
}

/** A claim holds only within its clause: "vegan butter or ghee" contains milk. */
function readClauses(text: string): Phrase[][] {
  // "Pork free range" makes no free-from claim.
  const words = splitWords(text.replace(/free[\s-]+range/gi, ' '));
  let clause: Phrase[] = [];
  const clauses = [clause];
  for (const phrase of readPhrases(words)) {
    if (phrase.endsClause) {
      clause = [];
      clauses.push(clause);
    }
    clause.push(phrase);
  }
  return clauses;
}

/** Returns the allergens and traits that the words of `name` reveal. */
export function scanComponents(name: string): Component[] {
  return name
    .split(CLAUSE_PUNCTUATION)
    .flatMap(readClauses)
    .flatMap(clause => {
      const excluded = clause.flatMap(phrase => phrase.excludes ?? []);
      return clause
        .flatMap(phrase => phrase.contains ?? [])
        .filter(component => !excluded.includes(component));
    });
}

export function isComponentTerm(words: readonly string[]): boolean {
  return findTerm(words)?.contains !== undefined;
}

/** Returns true when any phrase of `text` is a food, an allergen term or a claim. */
export function hasFoodPhrase(text: string): boolean {
  return readPhrases(splitWords(text)).some(phrase => phrase.contains ?? phrase.excludes);
}
