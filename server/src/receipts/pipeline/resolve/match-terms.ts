import type { Department } from '../classify/departments.js';
import { getMean } from '../statistics.js';
import type { Token } from './split-tokens.js';
import { TERMS_BY_FIRST_WORD, type Term } from './vocabulary.js';

export interface TermMatch {
  term: Term;
  /** The token that matched each of the term's words. */
  tokenIndexes: number[];
  /** From 0 to 1. */
  likelihood: number;
  score: number;
  /** True when another food explains the same tokens about as well. */
  isAmbiguous: boolean;
}

/** A word adds to a match's score only as far as its likelihood exceeds this. */
const WORD_COST = 0.45;
const REORDERING_COST = 0.12;
const GAP_COST = 0.08;
const DEPARTMENT_BONUS = 0.06;
/** Tells "PEPPERS" from "PEPPER". */
const SAME_NUMBER_BONUS = 0.005;
const AMBIGUITY_MARGIN = 0.02;

/** Returns the best terms that share no token, in reading order. */
export function matchTerms(tokens: readonly Token[], department: Department | null): TermMatch[] {
  const firstWords = new Set(tokens.flatMap(token => [...token.expansions.keys()]));
  const candidates = [...firstWords]
    .flatMap(word => TERMS_BY_FIRST_WORD.get(word) ?? [])
    .flatMap(term => matchTerm(term, tokens, department) ?? [])
    .sort((a, b) => b.score - a.score);

  const matches: TermMatch[] = [];
  for (const candidate of candidates) {
    const overlappingMatch = matches.find(match =>
      match.tokenIndexes.some(index => candidate.tokenIndexes.includes(index)),
    );
    if (!overlappingMatch) matches.push(candidate);
    else if (isCloseAlternative(candidate, overlappingMatch)) overlappingMatch.isAmbiguous = true;
  }
  return matches.sort((a, b) => Math.max(...a.tokenIndexes) - Math.max(...b.tokenIndexes));
}

function isCloseAlternative(candidate: TermMatch, match: TermMatch): boolean {
  return (
    match.likelihood < 0.9 &&
    match.score - candidate.score < AMBIGUITY_MARGIN &&
    candidate.term.food !== null &&
    candidate.term.food !== match.term.food &&
    candidate.term.words.at(-1) !== match.term.words.at(-1)
  );
}

/** Tills print words in any order ("ONIONS YELLOW"), so a term matches in any order, at a cost. */
function matchTerm(
  term: Term,
  tokens: readonly Token[],
  department: Department | null,
): TermMatch | null {
  const tokenIndexes: number[] = [];
  const likelihoods: number[] = [];
  for (const word of term.words) {
    const wordLikelihoods = tokens.map((token, index) =>
      tokenIndexes.includes(index) ? 0 : (token.expansions.get(word) ?? 0),
    );
    const bestLikelihood = Math.max(...wordLikelihoods);
    if (bestLikelihood === 0) return null;
    tokenIndexes.push(wordLikelihoods.indexOf(bestLikelihood));
    likelihoods.push(bestLikelihood);
  }

  const isReordered = tokenIndexes.some(
    (index, position) => index < (tokenIndexes[position - 1] ?? 0),
  );
  const gapCount = Math.max(...tokenIndexes) - Math.min(...tokenIndexes) + 1 - tokenIndexes.length;
  if (term.kind !== 'food' && (isReordered || gapCount > 0)) return null;

  // "REDUCED FAT CHOCOLATE MILK" is chocolate milk: an interrupted phrase gains nothing by its length.
  const wordCount = gapCount > 0 && !isReordered ? 2 : term.words.length;
  const likelihood = getMean(likelihoods);
  const hasSameNumber = tokens[tokenIndexes.at(-1) ?? 0]?.text === term.lastWord;
  const score =
    wordCount * (likelihood - WORD_COST) -
    (isReordered ? REORDERING_COST : 0) -
    GAP_COST * gapCount +
    (term.food?.category === department ? DEPARTMENT_BONUS : 0) +
    (hasSameNumber ? SAME_NUMBER_BONUS : 0);
  return { term, tokenIndexes, likelihood, score, isAmbiguous: false };
}
