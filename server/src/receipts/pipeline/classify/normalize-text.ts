/** No till prints rows this long. The limit bounds the time of every pattern that reads a row. */
const MAX_ROW_LENGTH = 160;

const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  I: '1',
  l: '1',
  i: '1',
  S: '5',
  s: '5',
  B: '8',
};

/** Pattern and replacement, in the order in which they apply. */
const CORRECTIONS: readonly [RegExp, string][] = [
  [/×/g, 'x'],
  [/[‐-―−~]/g, '-'],
  // Dot leaders between a description and its price.
  [/\.{3,}|_{2,}/g, '  '],
  // A decimal comma, or stray spaces around the separator: "2,49", "0. 49".
  [/(\d) ?[.,] {0,2}(\d) ?(\d)(?![\d%]| ?(?:g|ml|oz|ct|pk)\b)/gi, '$1.$2$3'],
  [/(\d) ?[.,] ?(\d{1,3} ?(?:kg|l|lb|oz)\b)/gi, '$1.$2'],
  [/(\d),(\d{3}\.\d\d)/g, '$1$2'],
  // The recognizer has no pound or euro sign, and reads them as these characters.
  [/(?<=^|[\s@x(-])[£€fFEL#¥t](?=\d{1,3}\.\d\d)/g, '$'],
  [/(?<=^|[\s@x(-])S(?=\d{1,3}\.\d\d)/g, '$'],
  [/[£€$] ?/g, '$'],
  [/(?<=\d\.\d\d ?|\d |\/ ?)[1I|\]i] ?b(?=s?\b)/g, 'lb'],
  [/(?<=\d\.\d\d ?|\/ ?)(?:1B|IB)\b/g, 'lb'],
  [/(?<=\d\.\d\d |\d\.\d\d ?\/ ?)(?:16|1h|b)\b/g, 'lb'],
  [/(?<=\d ?|\/ ?)k[9qa]\b/gi, 'kg'],
  [/(?<=\d ?)0z\b/gi, 'oz'],
];

/** Repairs the recognizer's usual mistakes in numbers and units, and makes `$` the only currency sign. */
export function normalizeText(text: string): string {
  const correctedText = CORRECTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.slice(0, MAX_ROW_LENGTH).replace(/[^\S ]|\p{C}/gu, ' '),
  );
  return correctedText
    .replace(/(?<=^|[\s$-])[\dOoIl]{1,3}\.[\dOoDQIliSsB]{2}(?![\dA-Za-z])/g, replaceLookalikes)
    .replace(/(?<=\d)[Oo]+(?=\d* ?(?:g|ml|kg)\b)/gi, replaceLookalikes)
    .trim();
}

function replaceLookalikes(text: string): string {
  return text.replace(/[a-z]/gi, letter => DIGIT_BY_LOOKALIKE[letter] ?? letter);
}
