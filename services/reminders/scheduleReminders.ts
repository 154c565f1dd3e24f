import { Mutex } from 'async-mutex';
import type { InventoryItem } from '../../domain/inventory/item';
import { planReminders } from '../../domain/reminders/planReminders';
import type { ReminderSettings } from '../../domain/reminders/reminderSettings';
import type { LocalNotification } from '../../platform/notifications';
import { addDays, toCalendarDate, toLocalInstant } from '../../shared/dates';
import type { AppServices } from '../appServices';
import { describeReminder } from './describeReminder';

/** The delivery times last handed to the system, as comma-separated epoch milliseconds. */
const DELIVERY_TIMES_FLAG = 'reminderDeliveryTimes';

/** Keeps overlapping calls in order, so that the latest stock wins. */
const mutex = new Mutex();

interface ScheduleInput {
  items: readonly InventoryItem[];
  settings: ReminderSettings;
}

/** Replaces the pending reminders. Choosing a later time never adds a second one to the day. */
export function scheduleReminders(
  { device }: Pick<AppServices, 'device'>,
  input: ScheduleInput,
): Promise<void> {
  const { clock, flags, notifications, permissions } = device;
  return mutex.runExclusive(async () => {
    const now = clock.now();
    const storedTimes = (await flags.get(DELIVERY_TIMES_FLAG)) ?? '';
    const deliveredToday = storedTimes
      .split(',')
      .map(time => new Date(Number(time)))
      .filter(instant => instant <= now && toCalendarDate(instant) === toCalendarDate(now));

    const isActive =
      input.settings.isEnabled && (await permissions.check('notifications')) === 'granted';
    const pending = isActive ? buildNotifications(input, now, deliveredToday.length > 0) : [];
    await notifications.replaceScheduled('reminders', pending);

    const times = [...deliveredToday, ...pending.map(({ deliverAt }) => deliverAt)]
      .map(instant => instant.getTime())
      .join(',');
    if (times !== storedTimes) await flags.set(DELIVERY_TIMES_FLAG, times);
  });
}

function buildNotifications(
  { items, settings: { hour, minute } }: ScheduleInput,
  now: Date,
  wasDeliveredToday: boolean,
): LocalNotification[] {
  const today = toCalendarDate(now);
  const startsToday = !wasDeliveredToday && toLocalInstant(today, hour, minute) > now;
  return planReminders(items, startsToday ? today : addDays(today, 1)).map(({ date, foods }) => ({
    id: date,
    deliverAt: toLocalInstant(date, hour, minute),
    ...describeReminder(foods),
  }));
}
