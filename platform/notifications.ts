export type NotificationChannel = 'reminders' | 'timers';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  deliverAt: Date;
}

export interface Notifications {
  /** Replaces every pending notification of `channel`. An empty list cancels them. */
  replaceScheduled(channel: NotificationChannel, notifications: LocalNotification[]): Promise<void>;
  /** Removes the notifications that are already showing. */
  dismissDelivered(): Promise<void>;
  /**
   * Calls `listener` when the user opens a notification of `channel`, including one that launched
   * the app before the subscription.
   * Returns the unsubscribe function.
   */
  subscribeToPresses(channel: NotificationChannel, listener: () => void): () => void;
}
