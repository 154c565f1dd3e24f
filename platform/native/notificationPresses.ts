import notifee, { type Event, EventType } from 'react-native-notify-kit';
import type { NotificationChannel, Notifications } from '../notifications';
import { getChannel } from './notificationChannels';

/** Call while the bundle loads: Android delivers background events before any component mounts. */
export function createPressSubscriber(): Notifications['subscribeToPresses'] {
  const listeners = { reminders: new Set<() => void>(), timers: new Set<() => void>() };
  let undeliveredChannel: NotificationChannel | null = null;
  let hasReadInitialNotification = false;

  function deliverPress(channel: NotificationChannel | null): void {
    if (channel !== null) {
      undeliveredChannel = listeners[channel].size === 0 ? channel : null;
      listeners[channel].forEach(listener => listener());
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      deliverPress(getChannel(detail.notification?.id));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });

  return (channel, listener) => {
    listeners[channel].add(listener);
    if (undeliveredChannel !== null) {
      deliverPress(undeliveredChannel);
    } else if (!hasReadInitialNotification) {
      notifee
        .getInitialNotification()
        .then(initial => deliverPress(getChannel(initial?.notification.id)))
        .catch(console.error);
    }
    hasReadInitialNotification = true;
    return () => {
      listeners[channel].delete(listener);
    };
  };
}
