import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import { getRemainingSeconds, type StepTimer } from '../../domain/cooking/timers';

// Shorter than a second, so that drift between the interval and the clock skips no digit.
const POLL_INTERVAL_MILLISECONDS = 250;

/** Re-renders once a second while `timer` runs. */
export function useRemainingSeconds(timer: StepTimer): number {
  const { clock } = useDevice();
  const isRunning = timer.status === 'running';
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = isRunning ? setInterval(listener, POLL_INTERVAL_MILLISECONDS) : undefined;
      return () => clearInterval(interval);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () => getRemainingSeconds(timer, clock.now().getTime()));
}
