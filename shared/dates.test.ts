import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  fromDayNumber,
  getWeekday,
  isCalendarDate,
  toCalendarDate,
  toLocalInstant,
} from './dates.ts';

const dates = fc.integer({ min: 10_000, max: 30_000 }).map(fromDayNumber);

test('a span across the end of daylight saving time counts calendar days', () => {
  expect(countDaysBetween('2026-10-31', '2026-11-03')).toBe(3);
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('getWeekday returns 0 for a Sunday', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

test.each(['2026-02-30', '2026-13-01', '2026-1-1', '10/05/2026', ''])('%j is not a date', text => {
  expect(isCalendarDate(text)).toBe(false);
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(
      dates,
      fc.integer({ min: -999, max: 999 }),
      (date, dayCount) => countDaysBetween(date, addDays(date, dayCount)) === dayCount,
    ),
  );
});

test('a date survives a round trip through a local instant at any hour', () => {
  fc.assert(
    fc.property(
      dates,
      fc.integer({ min: 0, max: 23 }),
      (date, hour) => toCalendarDate(toLocalInstant(date, hour)) === date,
    ),
  );
});
