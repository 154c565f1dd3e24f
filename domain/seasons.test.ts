import { getSeason } from './seasons';

test.each([
  ['2026-02-28', 'winter'],
  ['2026-03-01', 'spring'],
  ['2026-05-31', 'spring'],
  ['2026-06-01', 'summer'],
  ['2026-09-01', 'autumn'],
  ['2026-11-30', 'autumn'],
  ['2026-12-01', 'winter'],
])('%s is %s in the northern hemisphere', (date, expected) => {
  expect(getSeason(date, 'GB')).toBe(expected);
});

test.each([
  ['2026-01-15', 'AU', 'summer'],
  ['2026-04-15', 'NZ', 'autumn'],
  ['2026-07-15', 'za', 'winter'],
  ['2026-10-15', 'AR', 'spring'],
])('%s in %s is %s', (date, regionCode, expected) => {
  expect(getSeason(date, regionCode)).toBe(expected);
});

test('an unknown region counts as northern', () => {
  expect(getSeason('2026-01-15', '')).toBe('winter');
});
