import { EXTRA_PRONUNCIATIONS } from './extra-pronunciations.js';
import { guessPronunciation } from './letter-to-sound.js';

const MAX_PHRASE_PRONUNCIATIONS = 4;
const MIN_COMPOUND_PART_LENGTH = 4;

function addPluralEnding(phones: string): string {
  if (/\b(S|Z|SH|ZH|CH|JH)$/.test(phones)) return `${phones} IH Z`;
  return /\b(P|T|K|F|TH)$/.test(phones) ? `${phones} S` : `${phones} Z`;
}

function joinPronunciations(parts: readonly (readonly string[])[]): string[] {
  return parts.reduce<string[]>(
    (heads, tails) =>
      heads
        .flatMap(head => tails.map(tail => `${head} ${tail}`.trim()))
        .slice(0, MAX_PHRASE_PRONUNCIATIONS),
    [''],
  );
}

/** Gives any phrase its ARPAbet pronunciations, from a dictionary where possible. */
export class Pronouncer {
  private readonly dictionary = new Map<string, string[]>();

  /** `dictionaryText` is in CMU format: one `word PHONES` or `word(2) PHONES` a line. */
  constructor(dictionaryText: string) {
    for (const [, word = '', phones = ''] of dictionaryText.matchAll(/^([^ (\n]+)\S* (.+)$/gm)) {
      this.addPronunciations(word, [phones]);
    }
    for (const [word, pronunciations] of Object.entries(EXTRA_PRONUNCIATIONS)) {
      this.addPronunciations(word, pronunciations);
    }
  }

  /** `phrase` holds lower-case words, separated by single spaces. */
  pronouncePhrase(phrase: string): string[] {
    return joinPronunciations(phrase.split(' ').map(word => this.pronounceWord(word)));
  }

  private addPronunciations(word: string, pronunciations: readonly string[]): void {
    this.dictionary.set(word, [...(this.dictionary.get(word) ?? []), ...pronunciations]);
  }

  private pronounceWord(word: string): readonly string[] {
    return (
      this.lookUpWord(word) ??
      this.lookUpCompound(word) ?? [guessPronunciation(word.replaceAll("'", ''))]
    );
  }

  /** Also finds the plural of a listed word, and the singular of a listed plural. */
  private lookUpWord(word: string): readonly string[] | undefined {
    const singular = this.dictionary.get(word.replace(/(?<=[^s])s$|(?<=o|s|x|ch|sh)es$/, ''));
    return (
      this.dictionary.get(word) ??
      singular?.map(addPluralEnding) ??
      this.dictionary.get(`${word}s`)?.map(phones => phones.replace(/ [SZ]$/, ''))
    );
  }

  private lookUpCompound(word: string): readonly string[] | undefined {
    const lastIndex = word.length - MIN_COMPOUND_PART_LENGTH;
    for (let index = lastIndex; index >= MIN_COMPOUND_PART_LENGTH; index--) {
      const head = this.dictionary.get(word.slice(0, index));
      const tail = this.lookUpWord(word.slice(index));
      if (head && tail) return joinPronunciations([head, tail]);
    }
    return undefined;
  }
}
