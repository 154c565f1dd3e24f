import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import notifee, { AlarmType, type Notification, TriggerType } from 'react-native-notify-kit';
import type { LocalNotification, NotificationChannel, Notifications } from '../notifications';
import { ANDROID_CHANNELS, getChannel, toNativeNotification } from './notificationChannels';

/** The library rejects a trigger that is not in the future by the time it validates it. */
const MIN_DELAY_MILLISECONDS = 100;

/** From Android 12, the library falls back from an exact alarm to an inexact one. */
const ALARM_TYPES: Record<NotificationChannel, AlarmType> = {
  reminders: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  timers: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
};

async function cancelPending(channel: NotificationChannel): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(pendingIds.filter(id => getChannel(id) === channel));
}

async function displayIfPending(notification: Notification): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const pendingId = pendingIds.find(id => id === notification.id);
  if (pendingId !== undefined) {
    await notifee.cancelTriggerNotifications([pendingId]);
    await notifee.displayNotification(notification);
  }
}

export function dismissDelivered(): Promise<void> {
  return notifee.cancelDisplayedNotifications();
}

export function createNotificationScheduler(): Notifications['replaceScheduled'] {
  const mutex = new Mutex();
  let foregroundTimeouts: ReturnType<typeof setTimeout>[] = [];

  /** An inexact alarm can be minutes late. While the app is open, a timeout rings on time. */
  function replaceForegroundTimeouts(timers: LocalNotification[]): void {
    foregroundTimeouts.forEach(timeout => clearTimeout(timeout));
    foregroundTimeouts = timers.map(timer =>
      setTimeout(() => {
        displayIfPending(toNativeNotification('timers', timer)).catch(console.error);
      }, timer.deliverAt.getTime() - Date.now()),
    );
  }

  async function replaceScheduled(
    channel: NotificationChannel,
    notifications: LocalNotification[],
  ): Promise<void> {
    await cancelPending(channel);
    await notifee.createChannel(ANDROID_CHANNELS[channel]);
    const upcoming = notifications.filter(({ deliverAt }) => deliverAt.getTime() > Date.now());
    for (const notification of upcoming) {
      await notifee.createTriggerNotification(toNativeNotification(channel, notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(notification.deliverAt.getTime(), Date.now() + MIN_DELAY_MILLISECONDS),
        alarmManager: { type: ALARM_TYPES[channel] },
      });
    }
    if (channel === 'timers' && Platform.OS === 'android') {
      replaceForegroundTimeouts(upcoming);
    }
  }

  return (channel, notifications) =>
    mutex.runExclusive(() => replaceScheduled(channel, notifications));
}
