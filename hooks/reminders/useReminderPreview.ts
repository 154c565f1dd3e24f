import { useMemo } from 'react';
import { useToday } from '../../contexts/TodayContext';
import { planReminders, type DueFood } from '../../domain/reminders/planReminders';
import { describeReminder } from '../../services/reminders/describeReminder';
import { useInventoryItems } from '../inventory/useInventoryItems';

const EXAMPLE_FOODS: DueFood[] = [
  { name: 'Spinach', daysLeft: 1, isEstimate: false },
  { name: 'Milk', daysLeft: 2, isEstimate: false },
];

/** Returns the text of a reminder about the user's own food, or an example if none will be due. */
export function useReminderPreview() {
  const items = useInventoryItems();
  const today = useToday();
  return useMemo(
    () => describeReminder(planReminders(items, today)[0]?.foods ?? EXAMPLE_FOODS),
    [items, today],
  );
}
