import { getRemainingSeconds, pauseTimer, replaceTimer, startTimer } from './timers';

test('a running timer follows the clock', () => {
  expect(getRemainingSeconds(startTimer(0, 720, 0), 18_000)).toBe(702);
});

test('a timer stops at zero', () => {
  expect(getRemainingSeconds(startTimer(0, 60, 0), 3_600_000)).toBe(0);
});

test('a paused timer keeps its remaining time', () => {
  const timer = pauseTimer(startTimer(0, 60, 0), 20_000);
  expect(getRemainingSeconds(timer, 3_600_000)).toBe(40);
});

test("replacing a step's timer keeps the others, in step order", () => {
  const timers = [startTimer(0, 60, 0), startTimer(2, 60, 0)];
  const restartedTimer = startTimer(0, 90, 0);
  expect(replaceTimer(timers, 0, restartedTimer)).toEqual([restartedTimer, timers[1]]);
});
