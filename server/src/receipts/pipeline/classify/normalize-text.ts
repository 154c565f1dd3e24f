type Correction = [pattern: RegExp, replacement: string];

const PUNCTUATION_CORRECTIONS: Correction[] = [
  [/[^\S ]|\p{C}/gu, ' '],
  [/×/g, 'x'],
  [/[‐-―−~]/g, '-'],
  // Dot leaders between a description and its price.
  [/\.{3,}|_{2,}/g, '  '],
];

const AMOUNT_CORRECTIONS: Correction[] = [
  // A decimal comma, or stray spaces around the separator: "2,49", "0. 49".
  [/(\d) ?[.,] {0,2}(\d) ?(\d)(?![\d%]| ?(?:g|ml|oz|ct|pk)\b)/gi, '$1.$2$3'],
  [/(\d) ?[.,] ?(\d{1,3} ?(?:kg|l|lb|oz)\b)/gi, '$1.$2'],
  [/(\d),(\d{3}\.\d\d)/g, '$1$2'],
  // A faded decimal point in the price column.
  [/( {2}\$?\d{1,2})[ ;'-](\d\d)$/, '$1.$2'],
  [/( {2}\$?\d{1,2})[ ;:'-]?(\d\d *[ABFNTX])$/, '$1.$2'],
  // The recognizer has no pound or euro sign, and reads them as these characters.
  [/(?<=^|[\s@x(-])[fFELSs#¥t](?=\d{1,3}\.\d\d)/g, '$'],
  [/[£€$] ?/g, '$'],
];

const UNIT_CORRECTIONS: Correction[] = [
  [/^[O0ag]ty\b/, 'Qty'],
  [/(?<=\d\.\d\d |\d\.\d\d[ .]{0,2}\/ ?)(?:1[68hB]|IB|b)\b/g, 'lb'],
  [/(?<=[\d /])[1I|\]i] ?b(?=s?\b)/g, 'lb'],
  [/(?<=\d ?|\/ ?)k[9qa]\b/gi, 'kg'],
  [/(?<=\d ?)0z\b/gi, 'oz'],
  [/(?<=\d ?m)[1I]\b/gi, 'l'],
];

/** Digits inside words: "Mi1k", "BR0CC0LI". */
const WORD_CORRECTIONS: Correction[] = [
  [/(?<=[A-Z]{2})00(?=[A-Z ]|$)/g, 'OO'],
  [/(?<=[A-Z]{2})0(?=[A-Z ]|$)|(?<=^|[A-Z ])0(?=[A-Z]{2}|G\b)/g, 'O'],
  [/(?<=[A-Za-z])0(?=[a-z]{2})/g, 'o'],
  [/(?<=[A-Za-z][a-z])1(?=[a-z])|(?<=[A-Za-z])1(?=[ac-z][a-z])/g, 'l'],
  [/(?<=[A-Z]{2})1(?=[A-Z]{2})|(?<=\b[A-Z])1(?=[A-Z]{2})/g, 'I'],
];

const CORRECTIONS = [
  ...PUNCTUATION_CORRECTIONS,
  ...AMOUNT_CORRECTIONS,
  ...UNIT_CORRECTIONS,
  ...WORD_CORRECTIONS,
];

/** Letters inside a price or a size: "l.O5", "50OG". */
const MISREAD_NUMBER =
  /(?<=^|[\s$-])[\dOoIl]{1,3}\.[\dOoDQIliSsB]{2}(?![\dA-Za-z])|(?<=\d)[Oo]+(?=\d* ?(?:[Gg]|ML|ml)\b)/g;
const LOOKALIKE_LETTERS = 'OoDQIliSsB';
const LOOKALIKE_DIGITS = '0000111558';

/** Repairs the recognizer's usual mistakes, and makes `$` the only currency sign. */
export function normalizeText(text: string): string {
  return CORRECTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  )
    .replace(MISREAD_NUMBER, toDigits)
    .trim();
}

function toDigits(text: string): string {
  return text.replace(
    /[a-z]/gi,
    letter => LOOKALIKE_DIGITS[LOOKALIKE_LETTERS.indexOf(letter)] ?? letter,
  );
}
