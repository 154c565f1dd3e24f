import { FLAVORINGS, PRODUCT_FORMS } from './data/product-words.js';
import type { TermMatch } from './match-terms.js';
import type { Token } from './split-tokens.js';
import { splitList, toTermWords } from './vocabulary.js';

/** A guess this uncertain does not outrank a food that is spelt out. */
const DOUBTFUL_LIKELIHOOD = 0.71;
const DOUBT_COST = 3;
const PRIORITY_PER_WORD = 0.3;
const PACKING_LIQUIDS = ['water', 'oil', 'brine', 'sauce'];

const toKeys = (list: string) =>
  new Set(splitList(list).map(phrase => toTermWords(phrase).join(' ')));
const PRODUCT_FORM_KEYS = toKeys(PRODUCT_FORMS);
const FLAVORING_KEYS = toKeys(FLAVORINGS);

/** Returns the match that names the product, of all the foods in a description. The last wins a tie. */
export function findHead(
  foodMatches: readonly TermMatch[],
  tokens: readonly Token[],
): TermMatch | undefined {
  // In "PEACHES IN JUICE", the product comes before the preposition.
  const prepositionIndex = tokens.findIndex(({ text }) => text === 'in' || text === 'with');
  const leadingMatches = foodMatches.filter(
    match => Math.min(...match.tokenIndexes) < prepositionIndex,
  );
  return (leadingMatches.length > 0 ? leadingMatches : foodMatches)
    .filter((match, index, matches) => !isAccompaniment(match, matches[index - 1]))
    .toSorted((a, b) => getPriority(a) - getPriority(b))
    .at(-1);
}

/** True for the shape of the pack in "GROUND BEEF ROLL" and "CHEDDAR BAR". */
export function isPackShape({ term }: TermMatch, previousMatch: TermMatch | undefined): boolean {
  if (previousMatch?.term.words[0] === 'ground') return term.name.endsWith('rolls');
  return previousMatch?.term.food?.category === 'dairy' && term.name === 'bar';
}

/** True for the second food in "MELON ORANGE", "CUMIN SEASONING" and "TUNA OLIVE OIL". */
function isAccompaniment(match: TermMatch, previousMatch: TermMatch | undefined): boolean {
  if (isPackShape(match, previousMatch)) return true;
  const { term } = match;
  const previousCategory = previousMatch?.term.food?.category;
  if (previousCategory === 'produce') return term.name === 'oranges';
  if (previousCategory === 'spice') return ['seasoning', 'powder'].includes(term.name);
  return previousCategory === 'canned' && PACKING_LIQUIDS.includes(term.words.at(-1) ?? '');
}

function getPriority(match: TermMatch): number {
  const { term, likelihood } = match;
  const wordCount = term.kind === 'food' ? term.words.length : 1;
  return (
    getRank(match) +
    PRIORITY_PER_WORD * wordCount -
    (likelihood < DOUBTFUL_LIKELIHOOD ? DOUBT_COST + 1 - likelihood : 0)
  );
}

const RANKS = {
  hint: -2,
  flavoring: 0,
  produce: 1,
  food: 2,
  unlistedForm: 2.5,
  brand: 2.7,
  form: 3,
};

function getRank({ term }: TermMatch): number {
  const key = term.words.join(' ');
  if (term.kind === 'hint') return RANKS.hint;
  if (term.kind === 'product_brand') return RANKS.brand;
  // "MAGNUM BAR" says more by its brand than by a form that the lexicon lacks.
  if (!term.food) return RANKS.unlistedForm;
  if (FLAVORING_KEYS.has(key)) return RANKS.flavoring;
  if (PRODUCT_FORM_KEYS.has(key) || PRODUCT_FORM_KEYS.has(term.words.at(-1) ?? ''))
    return RANKS.form;
  if (term.food.category === 'spice') return RANKS.flavoring;
  return term.food.category === 'produce' || FLAVORING_KEYS.has(term.words.at(-1) ?? '')
    ? RANKS.produce
    : RANKS.food;
}
