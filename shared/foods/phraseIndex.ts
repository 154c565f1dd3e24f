import { splitWords, toPlural, toSingular } from './words.ts';

/** Returns the value of a phrase, given as the result of `splitWords`. */
export type PhraseLookup<Value> = (words: readonly string[]) => Value | undefined;

/** Spaces are ignored, so that "corn starch" and "cornstarch" are one phrase. */
export function toPhraseKey(phrase: string): string {
  return splitWords(phrase).join('');
}

/**
 * Creates a lookup that accepts the last word in the singular or the plural, the written form
 * first ("pepper" is not "peppers"). The index is built on first use, to keep start-up fast.
 */
export function createPhraseLookup<Value>(
  getEntries: () => (readonly [phrase: string, value: Value])[],
): PhraseLookup<Value> {
  let index: Map<string, Value> | undefined;
  return words => {
    index ??= new Map(getEntries().map(([phrase, value]) => [toPhraseKey(phrase), value]));
    const prefix = words.slice(0, -1).join('');
    const lastWord = words[words.length - 1] ?? '';
    return (
      index.get(prefix + lastWord) ??
      index.get(prefix + toSingular(lastWord)) ??
      index.get(prefix + toPlural(lastWord))
    );
  };
}
