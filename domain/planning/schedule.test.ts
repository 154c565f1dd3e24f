import { changeScheduleDay, DEFAULT_SCHEDULE, getMaxMinutes } from './schedule';

const PREFERENCES = { defaultMaxMinutes: 30 };

test('a day has the usual cooking time until it is changed', () => {
  expect(getMaxMinutes(DEFAULT_SCHEDULE, '2026-03-10', PREFERENCES)).toBe(30);
});

test('a change applies to that weekday of every week', () => {
  const schedule = changeScheduleDay(DEFAULT_SCHEDULE, '2026-03-10', { maxMinutes: null });
  expect(
    ['2026-03-17', '2026-03-18'].map(date => getMaxMinutes(schedule, date, PREFERENCES)),
  ).toEqual([null, 30]);
});

test('a day off has the usual cooking time', () => {
  const schedule = changeScheduleDay(DEFAULT_SCHEDULE, '2026-03-10', {
    isCookingDay: false,
    maxMinutes: 15,
  });
  expect(getMaxMinutes(schedule, '2026-03-10', PREFERENCES)).toBe(30);
});
