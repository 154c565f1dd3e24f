import { useEffect } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { buildTimerNotifications } from '../../services/cooking/timerNotifications';
import { useCookSession } from './useCookSession';

/** Keeps the scheduled notifications equal to the stored timers, so they ring in the background. */
export function useTimerNotifications(): void {
  const { clock, notifications } = useDevice();
  const showToast = useShowToast();
  const session = useCookSession();
  const isLoaded = session !== undefined;
  const recipe = session?.recipe;
  const timers = session?.timers;

  useEffect(() => {
    if (!isLoaded) return;
    const scheduled =
      recipe && timers ? buildTimerNotifications({ recipe, timers }, clock.now()) : [];
    notifications.replaceScheduled('timers', scheduled).catch(() => {
      if (scheduled.length > 0)
        showToast({ message: 'Keep Stillgood open: this timer can’t ring.' });
    });
  }, [isLoaded, recipe, timers, clock, notifications, showToast]);
}
