import { Platform } from 'react-native';
import { type AndroidChannel, AndroidImportance, type Notification } from 'react-native-notify-kit';
import type { LocalNotification, NotificationChannel } from '../notifications';

export const ANDROID_CHANNELS: Record<NotificationChannel, AndroidChannel> = {
  reminders: {
    id: 'reminders',
    name: 'Use-soon reminders',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  timers: {
    id: 'timers',
    name: 'Cooking timers',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
};

/** iOS has no channels, so the channel is stored as the prefix of the native id. */
function toNativeId(channel: NotificationChannel, id: string): string {
  return `${channel}:${id}`;
}

export function getChannel(nativeId: string | undefined): NotificationChannel | null {
  const prefix = nativeId?.split(':')[0];
  return prefix === 'reminders' || prefix === 'timers' ? prefix : null;
}

/** Android renders a notification's title and body as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function toNativeNotification(
  channel: NotificationChannel,
  { id, title, body }: LocalNotification,
): Notification {
  const isAndroid = Platform.OS === 'android';
  return {
    id: toNativeId(channel, id),
    title: isAndroid ? escapeHtml(title) : title,
    body: isAndroid ? escapeHtml(body) : body,
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: '#B34D22',
      pressAction: { id: 'default' },
    },
    ios: {
      sound: 'default',
      interruptionLevel: channel === 'timers' ? 'timeSensitive' : 'active',
    },
  };
}
