import { expandFractions, parseNumber } from '../numbers.ts';

const NUMBER_WORDS: Record<string, number> = {
  a: 1,
  an: 1,
  another: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  twelve: 12,
  fifteen: 15,
  twenty: 20,
  'twenty-five': 25,
  thirty: 30,
  forty: 40,
  'forty-five': 45,
  'a couple of': 2,
  'half a': 0.5,
  'half an': 0.5,
  'quarter of an': 0.25,
};

const NUMERAL = String.raw`(?:\d{1,3}[ -])?\d\/\d|\d{1,4}(?:[.,]\d{1,2})?`;
const NUMBER = `${NUMERAL}|(?:${Object.keys(NUMBER_WORDS).join('|')})\\b`;
const HALF = '( and a half)?';
const UPPER_BOUND = `(?: ?(?:[-–—]|to|or) ?(?:${NUMBER}))?`;
const SEPARATOR = '(?: (?:more|further|extra|additional))?[ -]?';
// "Second" and "h" are units only after a numeral: "a second pan" holds no duration.
const UNIT = String.raw`(hours?|hrs?|minutes?|mins?|seconds|secs?|(?<=\d[ -]?)(?:second|h))(?![a-z])`;
const TRAILING_MINUTES = String.raw`(?:,? ?(?:and )?(\d{1,2}) ?min)?`;
const DURATION = new RegExp(
  `\\b(${NUMBER})${HALF}${UPPER_BOUND}${SEPARATOR}${UNIT}${HALF}${TRAILING_MINUTES}`,
);

/** Returns the first duration in `text`, or the lower bound if it is a range. */
export function findDurationSeconds(text: string): number | null {
  const match = DURATION.exec(expandFractions(text).toLowerCase().replace(/\s+/g, ' '));
  if (!match) return null;

  const [, numberText = '', halfBeforeUnit, unit = '', halfAfterUnit, trailingMinutes] = match;
  const wholeCount = NUMBER_WORDS[numberText] ?? parseNumber(numberText) ?? 0;
  const count = wholeCount + (halfBeforeUnit || halfAfterUnit ? 0.5 : 0);
  const seconds = unit.startsWith('h')
    ? count * 3600 + Number(trailingMinutes ?? 0) * 60
    : count * (unit.startsWith('m') ? 60 : 1);
  return Math.round(seconds) || null;
}
