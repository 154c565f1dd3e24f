import { distance } from 'fastest-levenshtein';

/** Letters that the recognizer confuses in dot-matrix, thermal and blurred print. */
const LOOKALIKE_GROUPS = [
  'odqcg',
  'oua',
  'oec',
  'uvy',
  'iltj',
  'mnhw',
  'wu',
  'efp',
  'brs',
  'sg',
  'rk',
  'gq',
];
const LOOKALIKE_COST = 0.5;
const MAX_MISREADING_LIKELIHOOD = 0.88;

/** Rates `token` as `word` cut short ("BROCC"), without its vowels ("SPNCH"), or both. */
export function getShorteningLikelihood(token: string, word: string): number {
  if (token.length < 2 || token.length >= word.length || token[0] !== word[0]) return 0;
  let matchedCount = 0;
  let droppedConsonantCount = 0;
  let index = 0;
  for (; index < word.length && matchedCount < token.length; index++) {
    if (word[index] === token[matchedCount]) matchedCount++;
    else if (!'aeiouy'.includes(word.charAt(index)) && word[index] !== word[index - 1])
      droppedConsonantCount++;
  }
  if (matchedCount < token.length) return 0;

  const isTruncation = index === token.length;
  const cutConsonantCount = word.slice(index).replace(/[aeiouy]/g, '').length;
  // Tills tend to drop all the vowels or none, so a token with some left is more often another word.
  const remainingVowelCount = isTruncation ? 0 : token.slice(1).replace(/[^aeiou]/g, '').length;
  const lengthLikelihood = Math.min(0.94, 0.36 + 0.115 * token.length);
  return (
    lengthLikelihood -
    0.1 * droppedConsonantCount -
    0.06 * remainingVowelCount -
    (isTruncation ? 0.015 : 0.06) * cutConsonantCount
  );
}

/** Rates `token` as `word` with a few letters misread or misspelt. */
export function getMisreadingLikelihood(token: string, word: string): number {
  const length = Math.max(token.length, word.length);
  if (token.length < 3 || Math.abs(token.length - word.length) > 2) return 0;
  if (distance(token, word) > length * 0.4) return 0;
  // "ZUCHINNI", "BROCOLLI".
  if (length > 5 && removeDoubledLetters(token) === removeDoubledLetters(word))
    return MAX_MISREADING_LIKELIHOOD;
  return Math.min(MAX_MISREADING_LIKELIHOOD, 1 - (1.7 * getEditCost(token, word)) / length);
}

function removeDoubledLetters(text: string): string {
  return text.replace(/(.)\1/g, '$1');
}

/** The edit distance, with substitutions of lookalike letters at a lower cost. */
function getEditCost(token: string, word: string): number {
  let costs = Array.from({ length: word.length + 1 }, (_, index) => index);
  for (const letter of token) {
    const nextCosts = [(costs[0] ?? 0) + 1];
    for (let index = 0; index < word.length; index++) {
      const substitutionCost =
        (costs[index] ?? 0) + getSubstitutionCost(letter, word.charAt(index));
      nextCosts.push(
        Math.min(substitutionCost, (costs[index + 1] ?? 0) + 1, (nextCosts[index] ?? 0) + 1),
      );
    }
    costs = nextCosts;
  }
  return costs[word.length] ?? 0;
}

function getSubstitutionCost(a: string, b: string): number {
  if (a === b) return 0;
  return LOOKALIKE_GROUPS.some(group => group.includes(a) && group.includes(b))
    ? LOOKALIKE_COST
    : 1;
}
