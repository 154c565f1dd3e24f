/**
 * The timer of one step. A running timer stores its end rather than a countdown, so that it stays
 * right while the app is suspended or killed.
 */
export type StepTimer =
  | { stepIndex: number; status: 'running'; endsAt: number }
  | { stepIndex: number; status: 'paused'; remainingSeconds: number };

/** `now` and `endsAt` are epoch milliseconds. */
export function getRemainingSeconds(timer: StepTimer, now: number): number {
  if (timer.status === 'paused') return timer.remainingSeconds;
  return Math.max(0, Math.ceil((timer.endsAt - now) / 1000));
}

export function startTimer(stepIndex: number, seconds: number, now: number): StepTimer {
  return { stepIndex, status: 'running', endsAt: now + seconds * 1000 };
}

export function pauseTimer(timer: StepTimer, now: number): StepTimer {
  const remainingSeconds = getRemainingSeconds(timer, now);
  return { stepIndex: timer.stepIndex, status: 'paused', remainingSeconds };
}

/** Sets the timer of `stepIndex`, or removes it when `timer` is null. The result is in step order. */
export function replaceTimer(
  timers: readonly StepTimer[],
  stepIndex: number,
  timer: StepTimer | null,
): StepTimer[] {
  return timers
    .filter(other => other.stepIndex !== stepIndex)
    .concat(timer ?? [])
    .sort((left, right) => left.stepIndex - right.stepIndex);
}
