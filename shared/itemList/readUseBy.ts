import { addDays, getWeekday, isCalendarDate, type CalendarDate } from '../dates.ts';
import { MONTH_WORDS, WEEKDAY_WORDS } from './dateWords.ts';
import { CARDINAL_WORDS, ORDINAL_WORDS } from './numberWords.ts';
import { readNumber, readSmallCardinal } from './readNumber.ts';
import { getWord, skipPhrase, type Match, type Token } from './tokens.ts';

/** The value is null for a date that does not exist or is ambiguous, such as 03/04. */
type DateMatch = Match<CalendarDate | null>;

const INTRODUCTIONS =
  'use by, used by, use before, use within, use, eat by, best before, best by, sell by, bb, by, until, good until, good for, good till, goes off, going off, goes bad, expires, expire, expiring, expiry, exp'.split(
    ', ',
  );
const DAY_OFFSETS = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tonight', 0],
  ['tomorrow', 1],
]);
const PERIOD_DAYS = new Map([
  ['day', 1],
  ['week', 7],
  ['month', 30],
  ['year', 365],
]);
const MAX_PERIOD_DAYS = 3650;
/** A date with no year that passed within this many days is taken as past, not as next year's. */
const RECENT_PAST_DAYS = 31;

/** Returns the index of the name that `word` spells or abbreviates, or -1. */
function findNameIndex(names: readonly string[], word: string): number {
  return word.length < 3 ? -1 : names.findIndex(name => name.startsWith(word));
}

function formatDate(year: number, month: number, day: number): CalendarDate {
  return [year, month, day].map(part => String(part).padStart(2, '0')).join('-');
}

function resolveDate(today: CalendarDate, day: number, month: number, year?: number) {
  const thisYear = Number(today.slice(0, 4));
  const years = year === undefined ? [thisYear - 1, thisYear, thisYear + 1] : [year];
  const earliest = year === undefined ? addDays(today, -RECENT_PAST_DAYS) : '';
  const dates = years.map(candidate => formatDate(candidate, month, day));
  return dates.find(date => isCalendarDate(date) && date >= earliest) ?? null;
}

function readRelativeDate(
  tokens: readonly Token[],
  index: number,
  today: CalendarDate,
): DateMatch | null {
  const offset = DAY_OFFSETS.get(getWord(tokens, index));
  if (offset !== undefined) return { value: addDays(today, offset), next: index + 1 };

  const isNext = getWord(tokens, index) === 'next';
  const position = isNext ? index + 1 : index;
  const weekday = findNameIndex(WEEKDAY_WORDS, getWord(tokens, position));
  if (weekday >= 0) {
    const dayCount = (weekday - getWeekday(today) + 7) % 7;
    return { value: addDays(today, isNext && dayCount === 0 ? 7 : dayCount), next: position + 1 };
  }

  const count = isNext ? { value: 1, next: position } : readNumber(tokens, index, '.');
  if (!count) return null;
  const periodPosition = skipPhrase(tokens, count.next, ['of']);
  const periodDays = PERIOD_DAYS.get(getWord(tokens, periodPosition).replace(/s$/, ''));
  if (periodDays === undefined) return null;
  const dayCount = Math.round(count.value * periodDays);
  const value = dayCount <= MAX_PERIOD_DAYS ? addDays(today, dayCount) : null;
  return { value, next: periodPosition + 1 };
}

function readNumericDate(word: string, today: CalendarDate): CalendarDate | null | undefined {
  const isoParts = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(word)?.slice(1).map(Number);
  if (isoParts) return resolveDate(today, isoParts[2] ?? 0, isoParts[1] ?? 0, isoParts[0]);

  if (!/^\d\d?[/.]\d\d?([/.](\d\d){1,2})?$/.test(word)) return undefined;
  const [first = 0, second = 0, statedYear] = word.split(/[/.]/).map(Number);
  const year = statedYear !== undefined && statedYear < 100 ? 2000 + statedYear : statedYear;
  const dayFirst = resolveDate(today, first, second, year);
  const monthFirst = word.includes('/') ? resolveDate(today, second, first, year) : null;
  return dayFirst && monthFirst && dayFirst !== monthFirst ? null : (dayFirst ?? monthFirst);
}

function readDayOfMonth(tokens: readonly Token[], index: number): Match<number> | null {
  const start = skipPhrase(tokens, index, ['the']);
  const word = getWord(tokens, start);
  if (/^\d\d?$/.test(word)) {
    return { value: Number(word), next: skipPhrase(tokens, start + 1, ['st', 'nd', 'rd', 'th']) };
  }
  const tens = ['twenty', 'thirty'].includes(word) ? (CARDINAL_WORDS.get(word) ?? 0) : 0;
  const position = tens > 0 ? start + 1 : start;
  const ordinal = ORDINAL_WORDS.get(getWord(tokens, position));
  return ordinal ? { value: tens + ordinal, next: position + 1 } : readSmallCardinal(tokens, start);
}

/** Reads "12 May 2027", "the twelfth of May", "May 12th" and "the 12th". */
function readNamedDate(
  tokens: readonly Token[],
  index: number,
  today: CalendarDate,
): DateMatch | null {
  const isMonthFirst = findNameIndex(MONTH_WORDS, getWord(tokens, index)) >= 0;
  const day = readDayOfMonth(tokens, isMonthFirst ? index + 1 : index);
  if (!day) return null;

  const monthPosition = isMonthFirst ? index : skipPhrase(tokens, day.next, ['of']);
  const month = findNameIndex(MONTH_WORDS, getWord(tokens, monthPosition)) + 1;
  if (month === 0) {
    const upcomingDates = Array.from({ length: 62 }, (_, offset) => addDays(today, offset));
    const value = upcomingDates.find(date => Number(date.slice(8)) === day.value) ?? null;
    return { value, next: day.next };
  }

  const next = Math.max(day.next, monthPosition + 1);
  const yearPosition = skipPhrase(tokens, next, [',']);
  const yearWord = getWord(tokens, yearPosition);
  return /^20[2-9]\d$/.test(yearWord)
    ? { value: resolveDate(today, day.value, month, Number(yearWord)), next: yearPosition + 1 }
    : { value: resolveDate(today, day.value, month), next };
}

/** Reads "March 2028" and "03/2028" as the last day of that month. */
function readMonthAndYear(tokens: readonly Token[], index: number): DateMatch | null {
  const word = getWord(tokens, index);
  const namedMonth = findNameIndex(MONTH_WORDS, word) + 1;
  const text = namedMonth > 0 ? `${namedMonth}/${getWord(tokens, index + 1)}` : word;
  const [month, year] = /^(\d\d?)\/(20[2-9]\d)$/.exec(text)?.slice(1).map(Number) ?? [];
  if (month === undefined || year === undefined) return null;
  const lastDay = [31, 30, 29, 28].map(day => formatDate(year, month, day)).find(isCalendarDate);
  return { value: lastDay ?? null, next: index + (namedMonth > 0 ? 2 : 1) };
}

/** Reads a phrase such as "use by Friday" or "expires in three days". */
export function readUseBy(
  tokens: readonly Token[],
  index: number,
  today: CalendarDate,
): DateMatch | null {
  const afterIntroduction = skipPhrase(tokens, index, INTRODUCTIONS);
  if (afterIntroduction === index) return null;
  const start = skipPhrase(tokens, afterIntroduction, [':', 'on', 'in', 'this', 'date', 'date :']);

  const relativeDate = readRelativeDate(tokens, start, today);
  if (relativeDate) return relativeDate;
  const numericDate = readNumericDate(getWord(tokens, start), today);
  if (numericDate !== undefined) return { value: numericDate, next: start + 1 };
  return readMonthAndYear(tokens, start) ?? readNamedDate(tokens, start, today);
}
