import { findFood, type Food } from '../../../../../shared/foods/index.js';
import type { Department } from '../classify/departments.js';
import { FLAVORINGS, PRODUCT_FORMS } from './data/product-words.js';
import { matchTerms, type TermMatch } from './match-terms.js';
import { splitTokens, type Token } from './split-tokens.js';
import { splitList, toTermWords } from './vocabulary.js';

export interface Product {
  /** In lower case. */
  name: string;
  food: Food | null;
  isFood: boolean;
  isFrozen: boolean;
  /** The likelihood that `name` and `isFood` are right, from 0 to 1. */
  confidence: number;
}

const MIN_LIKELIHOOD = 0.62;
const MIN_NON_FOOD_LIKELIHOOD = 0.78;
const UNKNOWN_PRODUCT_CONFIDENCE = 0.2;
const RANK_WEIGHT = 0.12;
/** An unknown word before the food is usually a brand. One after it may be the real product. */
const UNKNOWN_WORD_FACTORS = { before: 0.93, after: 0.8 };
const AMBIGUITY_FACTOR = 0.7;
const NON_FOOD_DEPARTMENT_FACTOR = 0.55;

const toKeys = (list: string) =>
  new Set(splitList(list).map(phrase => toTermWords(phrase).join(' ')));
const PRODUCT_FORM_KEYS = toKeys(PRODUCT_FORMS);
const FLAVORING_KEYS = toKeys(FLAVORINGS);

/** Decides what a printed description, without its size, is. */
export function identifyProduct(description: string, department: Department | null): Product {
  const tokens = splitTokens(description);
  const matches = matchTerms(tokens, department).filter(
    match => match.likelihood >= MIN_LIKELIHOOD,
  );
  const qualifiers = matches
    .filter(
      ({ term, likelihood }) => term.kind === 'qualifier' && likelihood >= MIN_NON_FOOD_LIKELIHOOD,
    )
    .map(({ term }) => term.name);
  const isFrozen =
    department === 'frozen' || matches.some(({ term }) => term.words.includes('frozen'));
  const printedProduct = { name: description.toLowerCase(), food: null, isFrozen };

  const nonFood = matches.find(
    ({ term, likelihood }) => term.kind === 'non_food' && likelihood >= MIN_NON_FOOD_LIKELIHOOD,
  );
  if (nonFood) return { ...printedProduct, isFood: false, confidence: nonFood.likelihood };

  const foodMatches = matches.filter(
    ({ term }) => term.kind === 'food' || term.kind === 'product_brand',
  );
  const head = findHead(foodMatches, tokens);
  if (!head) {
    const isFood =
      department !== 'non_food' && !matches.some(({ term }) => term.kind.endsWith('non_food'));
    return { ...printedProduct, isFood, confidence: UNKNOWN_PRODUCT_CONFIDENCE };
  }

  const name = getName(head, foodMatches, qualifiers, isFrozen);
  const confidence =
    head.likelihood *
    getUnknownWordFactor(head, matches, tokens) *
    (head.isAmbiguous ? AMBIGUITY_FACTOR : 1) *
    (department === 'non_food' ? NON_FOOD_DEPARTMENT_FACTOR : 1);
  return { name, food: findFood(name), isFood: true, isFrozen, confidence };
}

/** Returns the match that names the product, of all the foods that a description mentions. */
function findHead(
  foodMatches: readonly TermMatch[],
  tokens: readonly Token[],
): TermMatch | undefined {
  // In "TUNA IN OLIVE OIL", the product comes before the preposition.
  const prepositionIndex = tokens.findIndex(({ text }) => text === 'in' || text === 'with');
  const leadingMatches = foodMatches.filter(
    match => Math.min(...match.tokenIndexes) < prepositionIndex,
  );
  const getPriority = (match: TermMatch) => match.likelihood + RANK_WEIGHT * getRank(match);
  return (leadingMatches.length > 0 ? leadingMatches : foodMatches)
    .toSorted((a, b) => getPriority(a) - getPriority(b))
    .at(-1);
}

function getRank({ term }: TermMatch): number {
  const key = term.words.join(' ');
  if (term.kind === 'product_brand') return 2.5;
  if (PRODUCT_FORM_KEYS.has(key) || PRODUCT_FORM_KEYS.has(term.words.at(-1) ?? '')) return 3;
  if (FLAVORING_KEYS.has(key) || term.food?.category === 'spice') return 0;
  return term.food?.category === 'produce' ? 1 : 2;
}

function getName(
  head: TermMatch,
  foodMatches: readonly TermMatch[],
  qualifiers: readonly string[],
  isFrozen: boolean,
): string {
  // A product that the lexicon lacks is named with its flavour: "cherry strudel".
  const flavor =
    head.term.food || head.term.kind !== 'food'
      ? undefined
      : foodMatches[foodMatches.indexOf(head) - 1];
  const name = [...(flavor?.term.words ?? []), head.term.name].join(' ');
  const isFreshProduce = head.term.food?.category === 'produce';
  const prefixes = new Set([...qualifiers, ...(isFrozen && isFreshProduce ? ['frozen'] : [])]);
  return [...prefixes, name].join(' ');
}

function getUnknownWordFactor(
  head: TermMatch,
  matches: readonly TermMatch[],
  tokens: readonly Token[],
): number {
  const matchedIndexes = matches.flatMap(match => match.tokenIndexes);
  return tokens.reduce((factor, token, index) => {
    if (
      matchedIndexes.includes(index) ||
      token.text.length <= 2 ||
      [...token.expansions.values()].some(value => value >= 0.9)
    )
      return factor;
    return (
      factor * UNKNOWN_WORD_FACTORS[index < Math.max(...head.tokenIndexes) ? 'before' : 'after']
    );
  }, 1);
}
