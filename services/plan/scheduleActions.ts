import { scheduleSetting } from '../../database/schedule';
import { changeScheduleDay, type ScheduleDay } from '../../domain/planning/schedule';
import type { CalendarDate } from '../../shared/dates';
import type { AppServices } from '../appServices';

/** Changes the weekday of `date`, in this week and every later one. */
export function updateScheduleDay(
  { database }: Pick<AppServices, 'database'>,
  { date, changes }: { date: CalendarDate; changes: Partial<ScheduleDay> },
): Promise<void> {
  return database.transact(async transaction => {
    const schedule = await scheduleSetting.get(transaction);
    scheduleSetting.set(transaction, changeScheduleDay(schedule, date, changes));
  });
}
