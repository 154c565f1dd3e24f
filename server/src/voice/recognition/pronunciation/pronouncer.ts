import { toSingular } from '../../../../../shared/foods/words.js';
import { EXTRA_PRONUNCIATIONS } from './extra-pronunciations.js';
import { guessPronunciation } from './letter-to-sound.js';

const MAX_PHRASE_PRONUNCIATIONS = 6;
const MIN_COMPOUND_PART_LENGTH = 3;

function addPluralEnding(phones: string): string {
  if (/\b(S|Z|SH|ZH|CH|JH)$/.test(phones)) return `${phones} IH Z`;
  return /\b(P|T|K|F|TH)$/.test(phones) ? `${phones} S` : `${phones} Z`;
}

function addPastEnding(phones: string): string {
  if (/\b(T|D)$/.test(phones)) return `${phones} IH D`;
  return /\b(P|K|F|S|SH|CH)$/.test(phones) ? `${phones} T` : `${phones} D`;
}

function joinPronunciations(parts: readonly (readonly string[])[]): string[] {
  return parts.reduce<string[]>(
    (heads, tails) =>
      tails
        .flatMap(tail => heads.map(head => `${head} ${tail}`.trim()))
        .slice(0, MAX_PHRASE_PRONUNCIATIONS),
    [''],
  );
}

/** Gives any phrase its ARPAbet pronunciations, from a dictionary where possible. */
export class Pronouncer {
  constructor(private readonly lookUpInDictionary: (word: string) => readonly string[]) {}

  /** `phrase` holds lower-case words, separated by single spaces. */
  pronouncePhrase(phrase: string): string[] {
    const parts = phrase.split(' ').map(word => this.pronounceWord(word));
    // An open vowel at the end of a word is unstressed, whatever its spelling suggests.
    return [...new Set(joinPronunciations(parts).map(phones => phones.replace(/ A[AE]$/, ' AH')))];
  }

  private pronounceWord(word: string): readonly string[] {
    const singular = toSingular(word);
    const plurals = singular === word ? [] : this.lookUpWord(singular).map(addPluralEnding);
    const listed = [...new Set([...this.lookUpWord(word), ...plurals])];
    if (listed.length > 0) return listed;
    return singular === word
      ? this.deriveWord(word)
      : this.deriveWord(singular).map(addPluralEnding);
  }

  private lookUpWord(word: string): readonly string[] {
    return [...this.lookUpInDictionary(word), ...(EXTRA_PRONUNCIATIONS.get(word) ?? [])];
  }

  /** Pronounces an unlisted word from its plural, its stem, its two parts or its spelling. */
  private deriveWord(word: string): readonly string[] {
    const stems = word.endsWith('ed')
      ? [word.slice(0, -1), word.slice(0, -2), word.slice(0, -3)]
      : [];
    const derivations = [
      this.lookUpWord(`${word}s`).map(phones => phones.replace(/ [SZ]$/, '')),
      ...stems.map(stem => this.lookUpWord(stem).map(addPastEnding)),
      this.lookUpCompound(word),
    ];
    return derivations.find(derivation => derivation.length > 0) ?? [guessPronunciation(word)];
  }

  private lookUpCompound(word: string): readonly string[] {
    const lastIndex = word.length - MIN_COMPOUND_PART_LENGTH;
    for (let index = lastIndex; index > MIN_COMPOUND_PART_LENGTH; index--) {
      const parts = [word.slice(0, index), word.slice(index)].map(part => this.lookUpWord(part));
      if (parts.every(part => part.length > 0)) return joinPronunciations(parts);
    }
    return [];
  }
}
