import pluralize from 'pluralize';
import { groupTerms, isDescriptor } from '../foods/descriptors.ts';
import { splitWords } from '../foods/words.ts';
import type { Phrase } from './phrases.ts';
import { COMPOUND_HEADS } from './phraseWords.ts';

export interface NamePhrase {
  kind: 'name';
  hasFood: boolean;
  start: number;
  end: number;
}

/** A phrase of a row in which foods and unknown words have been grouped into names. */
export type ItemPhrase = Exclude<Phrase, { kind: 'food' | 'unknownWord' }> | NamePhrase;

function isCompound(modifier: Phrase, head: Phrase, isDelimitedPair: boolean): boolean {
  if (pluralize.singular(modifier.text) !== modifier.text) return false;
  return isDelimitedPair || COMPOUND_HEADS.has(pluralize.singular(head.text.toLowerCase()));
}

/** Splits consecutive foods and unknown words into names. An unknown word modifies the next food. */
function splitNames(words: readonly Phrase[], isDelimited: boolean): NamePhrase[] {
  const isDelimitedPair = isDelimited && words.filter(word => word.kind === 'food').length === 2;
  const names: NamePhrase[] = [];
  let previousFood: Phrase | undefined;
  let modifierStart: number | undefined;

  for (const [index, word] of words.entries()) {
    modifierStart ??= word.start;
    const isFood = word.kind === 'food';
    if (!isFood && index < words.length - 1) continue;

    const name = names[names.length - 1];
    const followsOf = words[index - 1]?.text.toLowerCase() === 'of';
    const continuesName =
      previousFood && (!isFood || followsOf || isCompound(previousFood, word, isDelimitedPair));
    if (name && continuesName) name.end = word.end;
    else names.push({ kind: 'name', hasFood: isFood, start: modifierStart, end: word.end });
    previousFood = word;
    modifierStart = undefined;
  }
  return names;
}

function isDescription(words: readonly Phrase[]): boolean {
  const text = words.map(word => word.text).join(' ');
  return (
    words.every(word => word.kind !== 'food') && groupTerms(splitWords(text)).every(isDescriptor)
  );
}

/**
 * Groups foods and unknown words into names. `isDelimited` says that the list separates its items
 * with commas or line breaks, so that "banana bread" is one name and not two.
 */
export function groupNames(phrases: readonly Phrase[], isDelimited: boolean): ItemPhrase[] {
  const grouped: ItemPhrase[] = [];
  let words: Phrase[] = [];
  const flushWords = () => {
    const lastWord = words[words.length - 1];
    if (!lastWord) return;
    const [beforeComma, comma] = grouped.slice(-2);
    if (words.length === phrases.length || !isDescription(words)) {
      for (const name of splitNames(words, isDelimited)) grouped.push(name);
    } else if (beforeComma?.kind === 'name' && comma?.kind === 'punctuation') {
      // "Butter, unsalted" is one name.
      beforeComma.end = lastWord.end;
    }
    words = [];
  };

  for (const phrase of phrases) {
    switch (phrase.kind) {
      case 'food':
      case 'unknownWord':
        if (words.length > 0 || !/^(of|for|at|in|on)$/i.test(phrase.text)) words.push(phrase);
        break;
      default:
        flushWords();
        grouped.push(phrase);
    }
  }
  flushWords();
  return grouped;
}
