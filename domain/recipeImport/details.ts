import { parse as parseIsoDuration } from 'iso8601-duration';
import { findDurationSeconds } from '../../shared/catalogue/duration';
import { CUISINES, type MealType } from '../../shared/enums';
import { readNumber } from '../../shared/itemList/readNumber';
import { getWord, tokenizeRow } from '../../shared/itemList/tokens';

/** Only the start of a longer value is read. */
const MAX_DETAIL_LENGTH = 100;

const MEAL_TYPE_PATTERNS: readonly [MealType, RegExp][] = [
  ['dinner', /\b(dinner|main|supper|entr[eé]e)/i],
  ['breakfast', /\b(breakfast|brunch|pancake|waffle|porridge|granola|smoothie)/i],
  ['dessert', /\b(dessert|cake|cookie|brownie|crumble|cheesecake|ice cream)/i],
  ['lunch', /\b(lunch|salad|sandwich|soup)/i],
  ['snack', /\b(snack|appeti[sz]er|starter|dip\b)/i],
];

function parseIsoMinutes(text: string): number | null {
  try {
    const { days = 0, hours = 0, minutes = 0, seconds = 0 } = parseIsoDuration(text.toUpperCase());
    return (days * 24 + hours) * 60 + minutes + seconds / 60;
  } catch {
    return null;
  }
}

/** Parses `PT1H15M`, "1 hour 15 mins", "1h15m" and a bare number of minutes. Zero gives null. */
export function parseMinutes(text: string): number | null {
  const value = text.trim().slice(0, MAX_DETAIL_LENGTH);
  const words = value
    .replace(/^(\d+)$/, '$1 min')
    .replace(/(\d) ?h ?(\d+)$/i, '$1 h $2 min')
    .replace(/(\d) ?m\b/i, '$1 min');
  const isoMinutes = /^P[T\d]/i.test(value) ? parseIsoMinutes(value) : null;
  return Math.round(isoMinutes ?? (findDurationSeconds(words) ?? 0) / 60) || null;
}

/** Returns the stated total, or else the sum of the stated parts. */
export function getTotalMinutes(total: number | null, parts: (number | null)[]): number | null {
  return total ?? (parts.reduce<number>((sum, minutes) => sum + (minutes ?? 0), 0) || null);
}

/** Reads the first number of "Serves 4-6" and "2 dozen", preferring one that counts servings. */
export function parseServings(text: string): number | null {
  const value = text.slice(0, MAX_DETAIL_LENGTH);
  const servingsText = /serves:? (.+)|(\d+(?: ?(?:-|–|to) ?\d+)? (?:servings|portions))/i.exec(
    value,
  );
  const tokens = tokenizeRow(servingsText?.[0] ?? value);
  for (const index of tokens.keys()) {
    const number = readNumber(tokens, index, '.');
    if (!number) continue;
    return Math.round(number.value * (getWord(tokens, number.next) === 'dozen' ? 12 : 1)) || null;
  }
  return null;
}

/** Returns the first of the app's cuisines that `text` names, or ''. */
export function findCuisine(text: string): string {
  return CUISINES.find(cuisine => text.toLowerCase().includes(cuisine.toLowerCase())) ?? '';
}

export function findMealType(text: string): MealType | null {
  return MEAL_TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
