import { execFileSync } from 'node:child_process';

// A process reads its time zone once, so each zone needs a process of its own.
function evaluateInTimeZone(timeZone, expression) {
  const script = `import * as dates from './dates.ts'; console.log(${expression})`;
  const options = { cwd: __dirname, env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
  return execFileSync(
    process.execPath,
    ['--import=tsx', '--input-type=module', '-e', script],
    options,
  ).trim();
}

test('19 July picked in Vienna is 19 July in Los Angeles', () => {
  const storedDate = evaluateInTimeZone(
    'Europe/Vienna',
    'dates.toCalendarDate(new Date(2026, 6, 19, 0, 30))',
  );

  expect(
    evaluateInTimeZone(
      'America/Los_Angeles',
      `dates.toLocalInstant('${storedDate}').toDateString()`,
    ),
  ).toBe('Sun Jul 19 2026');
});

test('in New York, 3 November is 3 days after the evening of 31 October', () => {
  const expression =
    "String(dates.countDaysBetween(dates.toCalendarDate(new Date(2026, 9, 31, 23)), '2026-11-03'))";

  expect(evaluateInTimeZone('America/New_York', expression)).toBe('3');
});
