import type {
  LocalNotification,
  NotificationChannel,
  Notifications,
} from '../../platform/notifications';

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMEOUT_MILLISECONDS = 2 ** 31 - 1;

const schedules = new Map<
  NotificationChannel,
  { pending: LocalNotification[]; timeouts: number[] }
>();
const deliveredBanners: Notification[] = [];
const pressListeners = { reminders: new Set<() => void>(), timers: new Set<() => void>() };

export function getScheduledNotifications(channel: NotificationChannel): LocalNotification[] {
  return schedules.get(channel)?.pending ?? [];
}

export function pressNotification(channel: NotificationChannel): void {
  for (const listener of pressListeners[channel]) listener();
}

function scheduleNotification(channel: NotificationChannel, notification: LocalNotification) {
  const delay = Math.min(notification.deliverAt.getTime() - Date.now(), MAX_TIMEOUT_MILLISECONDS);
  return window.setTimeout(() => {
    const banner = new Notification(notification.title, { body: notification.body });
    deliveredBanners.push(banner);
    banner.addEventListener('click', () => pressNotification(channel));
  }, delay);
}

/** Delivers browser notifications for as long as the page stays open. */
export const notifications: Notifications = {
  replaceScheduled(channel, pending) {
    schedules.get(channel)?.timeouts.forEach(timeout => clearTimeout(timeout));
    const timeouts = pending.map(notification => scheduleNotification(channel, notification));
    schedules.set(channel, { pending, timeouts });
    return Promise.resolve();
  },
  dismissDelivered() {
    for (const banner of deliveredBanners.splice(0)) banner.close();
    return Promise.resolve();
  },
  subscribeToPresses(channel, listener) {
    pressListeners[channel].add(listener);
    return () => pressListeners[channel].delete(listener);
  },
};
