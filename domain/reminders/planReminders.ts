import { addDays, type CalendarDate } from '../../shared/dates';
import type { InventoryItem } from '../inventory/item';
import { getUrgency, USE_SOON_DAYS } from '../inventory/urgency';
import { compareText } from '../ordering';

/** iOS keeps 64 pending notifications, and cook timers need some of them. */
export const MAX_REMINDER_COUNT = 30;

export interface DueFood {
  name: string;
  /** From the reminder's date. */
  daysLeft: number;
  isEstimate: boolean;
}

export interface Reminder {
  date: CalendarDate;
  /** Most urgent first, and each food once. */
  foods: DueFood[];
}

/**
 * Returns one reminder for each day from `firstDate` on which some item is "use soon", assuming
 * that stock stays as it is. An item is never named after its use-by date.
 */
export function planReminders(
  items: readonly InventoryItem[],
  firstDate: CalendarDate,
): Reminder[] {
  const datedItems = items
    .map(item => ({ ...item, ...getUrgency(item, firstDate) }))
    .sort((left, right) => left.daysLeft - right.daysLeft || compareText(left.name, right.name));

  // The items are in date order, so the days are inserted in date order.
  const foodsByDayOffset = new Map<number, Map<string, DueFood>>();
  for (const { name, normalizedName, daysLeft, isEstimate } of datedItems) {
    for (let offset = Math.max(0, daysLeft - USE_SOON_DAYS); offset <= daysLeft; offset++) {
      const foods = foodsByDayOffset.get(offset) ?? new Map<string, DueFood>();
      foodsByDayOffset.set(offset, foods);
      if (foods.has(normalizedName)) continue;
      foods.set(normalizedName, { name, daysLeft: daysLeft - offset, isEstimate });
    }
  }

  return [...foodsByDayOffset].slice(0, MAX_REMINDER_COUNT).map(([offset, foods]) => ({
    date: addDays(firstDate, offset),
    foods: [...foods.values()],
  }));
}
