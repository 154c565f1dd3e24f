import { CONTAINER_WORDS, UNIT_WORDS } from './unitWords.ts';

export interface Token {
  /** Lower case, without apostrophes. */
  word: string;
  /** Offsets into the row. */
  start: number;
  end: number;
}

/** A value that was read from tokens, and the index of the first token after it. */
export interface Match<Value> {
  value: Value;
  next: number;
}

// Letters are listed by range, since Hermes has no Unicode property escapes.
const LETTER = 'a-zÀ-ÖØ-öø-\\u1fff\\u3040-\\ud7ff';
const TOKEN = new RegExp(
  [
    '\\d{4}-\\d{2}-\\d{2}',
    '\\d+(?:[.,]\\d+)?%',
    // A leading point is decimal in "milk .5 l", but a full stop in "milk.2 eggs".
    `(?:(?<![${LETTER}])\\.)?\\d+(?:[.,/]\\d+)*`,
    `(?:['’](?=n))?[${LETTER}]+(?:['’][${LETTER}]+)*`,
    '\\.{3}',
    '[,;:.!?|\\t&+/×*@$£€]',
  ].join('|'),
  'gi',
);
const SYMBOL_WORDS = new Map([
  ['&', 'and'],
  ['+', 'and'],
  ['×', 'x'],
  ['*', 'x'],
  ['@', 'at'],
]);
const ABBREVIATIONS = new Set(['fl', 'exp', 'approx', 'st']);

function isAbbreviationPoint(word: string, previous: Token | undefined): boolean {
  if (word !== '.' || !previous) return false;
  const isShortUnit = UNIT_WORDS.has(previous.word) || CONTAINER_WORDS.has(previous.word);
  return ABBREVIATIONS.has(previous.word) || (isShortUnit && previous.word.length <= 4);
}

/** Splits a row into words, numbers and punctuation. Other characters are skipped. */
export function tokenizeRow(row: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: text, index: start } of row.matchAll(TOKEN)) {
    const word = SYMBOL_WORDS.get(text) ?? text.toLowerCase().replace(/['’]/g, '');
    if (!isAbbreviationPoint(word, tokens[tokens.length - 1])) {
      tokens.push({ word, start, end: start + text.length });
    }
  }
  return tokens;
}

/** Returns the word at `index`, or '' outside the row. */
export function getWord(tokens: readonly Token[], index: number): string {
  return tokens[index]?.word ?? '';
}

/** Returns the index after the longest of `phrases` that starts at `index`, or `index` if none does. */
export function skipPhrase(
  tokens: readonly Token[],
  index: number,
  phrases: readonly string[],
): number {
  const firstWord = getWord(tokens, index);
  let next = index;
  for (const phrase of phrases) {
    if (firstWord === '' || !phrase.startsWith(firstWord)) continue;
    const words = phrase.split(' ');
    if (words.every((word, offset) => getWord(tokens, index + offset) === word)) {
      next = Math.max(next, index + words.length);
    }
  }
  return next;
}

export function isPunctuation(word: string): boolean {
  return /^[,;:.!?|\t/]$/.test(word);
}
