import { getAllergens } from '../../../../../shared/foods/index.js';
import { isPackShape } from './find-head.js';
import type { TermMatch } from './match-terms.js';
import type { Token } from './split-tokens.js';
import type { TermKind } from './vocabulary.js';

const MIN_LIKELIHOOD = 0.78;
/** "HAPPY EGG", "GLUTEN FREE" and "WHOLE WHEAT" state no ingredient that the name lacks. */
const IGNORED_KINDS: readonly TermKind[] = ['brand', 'hint', 'qualifier'];
const NEGATIONS = ['no', 'non', 'without'];

interface Phrase {
  text: string;
  tokenIndexes: number[];
}

/**
 * Returns the printed phrases that carry an allergen which `name` does not. Stocked as "chicken",
 * "SATAY CHICKEN" would cover an ingredient despite a peanut allergy.
 */
export function findAllergenPhrases(
  name: string,
  matches: readonly TermMatch[],
  tokens: readonly Token[],
): string[] {
  const namedAllergens = new Set(getAllergens(name));
  const allergenPhrases: string[] = [];
  for (const phrase of listPhrases(matches, tokens)) {
    const allergens = isNegated(phrase, tokens) ? [] : getAllergens(phrase.text);
    if (allergens.every(allergen => namedAllergens.has(allergen))) continue;
    allergenPhrases.push(phrase.text);
    for (const allergen of allergens) namedAllergens.add(allergen);
  }
  return allergenPhrases;
}

/** Returns the foods and products that were matched, then the other words, singly and in pairs. */
function listPhrases(matches: readonly TermMatch[], tokens: readonly Token[]): Phrase[] {
  const productMatches = matches.filter(
    ({ term }) => term.kind === 'food' || term.kind === 'product_brand',
  );
  const usedIndexes = matches
    .filter(match => productMatches.includes(match) || IGNORED_KINDS.includes(match.term.kind))
    .flatMap(match => match.tokenIndexes);
  const words = tokens.map((token, index) => ({
    text: findMatchedWord(matches, index) ?? token.text,
    tokenIndexes: [index],
  }));
  const pairs = words.slice(1).map(({ text }, index) => ({
    text: `${words[index]?.text} ${text}`,
    tokenIndexes: [index, index + 1],
  }));
  return [
    ...productMatches
      .filter((match, index) => !isPackShape(match, productMatches[index - 1]))
      .filter(match => match.likelihood >= MIN_LIKELIHOOD)
      .map(({ term, tokenIndexes }) => ({ text: term.words.join(' '), tokenIndexes })),
    ...[...words, ...pairs].filter(({ tokenIndexes }) =>
      tokenIndexes.every(index => !usedIndexes.includes(index)),
    ),
  ];
}

function findMatchedWord(matches: readonly TermMatch[], tokenIndex: number): string | undefined {
  const match = matches.find(({ tokenIndexes }) => tokenIndexes.includes(tokenIndex));
  return match?.term.words[match.tokenIndexes.indexOf(tokenIndex)];
}

function isNegated({ tokenIndexes }: Phrase, tokens: readonly Token[]): boolean {
  return (
    NEGATIONS.includes(tokens[Math.min(...tokenIndexes) - 1]?.text ?? '') ||
    tokens[Math.max(...tokenIndexes) + 1]?.text === 'free'
  );
}
