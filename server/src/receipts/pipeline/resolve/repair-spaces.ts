import { splitWords, toSingular } from '../../../../../shared/foods/words.js';
import { expandToken, isEnglishWord, isKnownToken } from './expand-token.js';
import { getMisreadingLikelihood } from './rate-spelling.js';
import { KNOWN_WORD_PAIRS, KNOWN_WORDS } from './vocabulary.js';

/** Text that reads this well as a known word is one word. */
const MIN_WORD_LIKELIHOOD = 0.75;
/** Shorter texts split or join into known words by chance. */
const MIN_SPLIT_LENGTH = 5;
const MIN_MISREAD_JOIN_LENGTH = 7;
const MIN_PART_LENGTH = 3;
const MIN_CERTAIN_PREFIX_LENGTH = 6;

/** Removes stray spaces: "BAN ANAS". */
export function joinBrokenWords(words: readonly string[]): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1);
    if (previousWord && isBrokenWord(previousWord, word)) {
      joinedWords.splice(-1, 1, previousWord + word);
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}

function isBrokenWord(first: string, second: string): boolean {
  const joined = first + second;
  if (KNOWN_WORDS.has(toSingular(joined))) {
    return !KNOWN_WORD_PAIRS.has(`${first} ${toSingular(second)}`);
  }
  if (KNOWN_WORDS.has(toSingular(first)) || isKnownToken(second)) return false;
  return (
    joined.length >= MIN_MISREAD_JOIN_LENGTH &&
    [...expandToken(joined).keys()].some(
      word => getMisreadingLikelihood(joined, word) >= MIN_WORD_LIKELIHOOD,
    )
  );
}

/** Restores lost spaces: "GRNONIONS". The last part may be cut short or unknown. */
export function splitJoinedWords(text: string): string[] {
  if (text.length < MIN_SPLIT_LENGTH || isEnglishWord(text) || isLikelyWord(text)) return [text];

  const prefixSplits = splitPrefixes(text);
  const fullSplit = prefixSplits[text.length];
  if (fullSplit && text.length / fullSplit.length >= MIN_PART_LENGTH)
    return fullSplit.flatMap(splitWords);

  for (let end = text.length - 1; end >= 2; end--) {
    const parts = prefixSplits[end];
    if (!parts || (parts.length > 1 && parts.some(part => part.length <= MIN_PART_LENGTH)))
      continue;
    const rest = text.slice(end);
    if (end >= MIN_CERTAIN_PREFIX_LENGTH || isLikelyWord(rest))
      return [...parts, rest].flatMap(splitWords);
  }
  return [text];
}

function isLikelyWord(text: string): boolean {
  return [...expandToken(text).values()].some(likelihood => likelihood >= MIN_WORD_LIKELIHOOD);
}

/** Returns, by prefix length, the fewest known tokens that spell that prefix of `text`. */
function splitPrefixes(text: string): (string[] | undefined)[] {
  const splits: (string[] | undefined)[] = [[]];
  for (let end = 2; end <= text.length; end++) {
    // Only the first part may be as short as a brand's initials.
    for (let start = 0; start <= Math.max(0, end - MIN_PART_LENGTH); start++) {
      const parts = splits[start];
      const part = text.slice(start, end);
      if (parts && isKnownToken(part) && parts.length + 1 < (splits[end]?.length ?? Infinity)) {
        splits[end] = [...parts, part];
      }
    }
  }
  return splits;
}
