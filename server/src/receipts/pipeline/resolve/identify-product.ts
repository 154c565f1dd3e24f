import { findFood, type Food } from '../../../../../shared/foods/index.js';
import type { Department } from '../classify/departments.js';
import { findAllergenPhrases } from './find-allergen-phrases.js';
import { findHead } from './find-head.js';
import { getProductName } from './get-product-name.js';
import { matchTerms, type TermMatch } from './match-terms.js';
import { splitTokens, type Token } from './split-tokens.js';
import type { TermKind } from './vocabulary.js';

export interface Product {
  /** In lower case. */
  name: string;
  food: Food | null;
  isFood: boolean;
  isFrozen: boolean;
  /** The likelihood that `name` and `isFood` are right, from 0 to 1. */
  confidence: number;
}

/** Food names are guessed at more freely than other terms, since most rows are food. */
const MIN_FOOD_LIKELIHOOD = 0.6;
const MIN_OTHER_LIKELIHOOD = 0.78;

const UNKNOWN_PRODUCT_CONFIDENCE = 0.2;
/** Maps a match's likelihood to a confidence, so that a guess below 0.7 starts unchecked. */
const LIKELIHOOD_EXPONENT = 1.4;
/** An unknown word before the food is usually a brand. One after it may be the real product. */
const UNKNOWN_WORD_FACTORS = { before: 0.95, after: 0.84 };
const AMBIGUITY_FACTOR = 0.75;
const HINT_FACTOR = 0.8;
/** "Bar" or "sauce" alone is too vague to stock. */
const BARE_FORM_FACTOR = 0.58;
const NON_FOOD_DEPARTMENT_FACTOR = 0.55;

/** Decides what a printed description, without its size, is. */
export function identifyProduct(description: string, department: Department | null): Product {
  const tokens = splitTokens(description);
  const matches = matchTerms(tokens, department).filter(
    ({ term, likelihood }) =>
      likelihood >= (term.kind === 'food' ? MIN_FOOD_LIKELIHOOD : MIN_OTHER_LIKELIHOOD),
  );
  const selectMatches = (...kinds: TermKind[]) =>
    matches.filter(({ term }) => kinds.includes(term.kind));
  const isFrozen =
    department === 'frozen' || matches.some(({ term }) => term.words.includes('frozen'));
  const printedProduct = { name: description.toLowerCase(), food: null, isFrozen };

  const [nonFood] = selectMatches('non_food');
  if (nonFood) return { ...printedProduct, isFood: false, confidence: nonFood.likelihood };

  const head = findHead(selectMatches('food', 'product_brand', 'hint'), tokens);
  if (!head) {
    const isFood = department !== 'non_food' && selectMatches('weak_non_food').length === 0;
    return { ...printedProduct, isFood, confidence: UNKNOWN_PRODUCT_CONFIDENCE };
  }

  const productName = getProductName(head, matches, isFrozen);
  const name = [...findAllergenPhrases(productName, matches, tokens), productName].join(' ');
  const food = findFood(productName);
  const confidence =
    head.likelihood ** LIKELIHOOD_EXPONENT *
    getUnknownWordFactor(head, matches, tokens) *
    (head.isAmbiguous ? AMBIGUITY_FACTOR : 1) *
    (head.term.kind === 'hint' ? HINT_FACTOR : 1) *
    (!food && name === head.term.name ? BARE_FORM_FACTOR : 1) *
    (department === 'non_food' ? NON_FOOD_DEPARTMENT_FACTOR : 1);
  return { name, food, isFood: true, isFrozen, confidence };
}

function getUnknownWordFactor(
  head: TermMatch,
  matches: readonly TermMatch[],
  tokens: readonly Token[],
): number {
  const matchedIndexes = matches
    .filter(match => match === head || match.likelihood >= MIN_OTHER_LIKELIHOOD)
    .flatMap(match => match.tokenIndexes);
  return tokens.reduce((factor, { text, expansions }, index) => {
    const isKnown = matchedIndexes.includes(index) || Math.max(...expansions.values()) >= 0.9;
    if (isKnown || text.length <= 2) return factor;
    return (
      factor * UNKNOWN_WORD_FACTORS[index < Math.max(...head.tokenIndexes) ? 'before' : 'after']
    );
  }, 1);
}
