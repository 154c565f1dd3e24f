import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDevice } from '../../contexts/ServicesContext';
import { pauseTimer, startTimer, type StepTimer } from '../../domain/cooking/timers';
import type { AppServices } from '../../services/appServices';
import { saveTimer } from '../../services/cooking/cookSession';
import { useAction } from '../useAction';

export type StepTimerControls = ReturnType<typeof useStepTimers>;

/** Asks for the permission before the timer is saved, because saving schedules its notification. */
async function startWithPermission(
  services: AppServices,
  { stepIndex, seconds }: { stepIndex: number; seconds: number },
) {
  const { clock, permissions } = services.device;
  const timer = startTimer(stepIndex, seconds, clock.now().getTime());
  const permissionStatus = await permissions.request('notifications');
  await saveTimer(services, { stepIndex, timer });
  return permissionStatus;
}

/** Controls the timers of the current session, and vibrates when one of `timers` ends. */
export function useStepTimers(timers: readonly StepTimer[]) {
  const { clock, haptics } = useDevice();
  const [areNotificationsDenied, setAreNotificationsDenied] = useState(false);
  const save = useAction(saveTimer);
  const start = useAction(startWithPermission, {
    onSuccess: permissionStatus => setAreNotificationsDenied(permissionStatus === 'denied'),
  });

  useEffect(() => {
    const timeouts = timers.flatMap(timer => {
      const delay = timer.status === 'running' ? timer.endsAt - clock.now().getTime() : 0;
      if (delay <= 0) return [];
      return setTimeout(() => {
        haptics.play('warning');
        AccessibilityInfo.announceForAccessibility(`Time’s up for step ${timer.stepIndex + 1}`);
      }, delay);
    });
    return () => timeouts.forEach(timeout => clearTimeout(timeout));
  }, [timers, clock, haptics]);

  return {
    areNotificationsDenied,
    startTimer: (stepIndex: number, seconds: number) => start.run({ stepIndex, seconds }),
    pauseTimer: (timer: StepTimer) =>
      save.run({ stepIndex: timer.stepIndex, timer: pauseTimer(timer, clock.now().getTime()) }),
    resetTimer: (stepIndex: number) => save.run({ stepIndex, timer: null }),
  };
}
