import { getWeekday, type CalendarDate } from '../../shared/dates';
import type { Preferences } from '../preferences';

export interface ScheduleDay {
  isCookingDay: boolean;
  /** Null means any time; `usual` follows the usual cooking time of the preferences. */
  maxMinutes: number | null | 'usual';
}

export interface Schedule {
  /** Seven days, indexed by `getWeekday`. */
  days: readonly ScheduleDay[];
}

const DEFAULT_DAY: ScheduleDay = { isCookingDay: true, maxMinutes: 'usual' };

export const DEFAULT_SCHEDULE: Schedule = { days: new Array<ScheduleDay>(7).fill(DEFAULT_DAY) };

export function getScheduleDay(schedule: Schedule, date: CalendarDate): ScheduleDay {
  return schedule.days[getWeekday(date)] ?? DEFAULT_DAY;
}

/** Returns the cooking time on `date`, or null for any. A day off has the usual cooking time. */
export function getMaxMinutes(
  schedule: Schedule,
  date: CalendarDate,
  { defaultMaxMinutes }: Pick<Preferences, 'defaultMaxMinutes'>,
): number | null {
  const { isCookingDay, maxMinutes } = getScheduleDay(schedule, date);
  return !isCookingDay || maxMinutes === 'usual' ? defaultMaxMinutes : maxMinutes;
}

export function changeScheduleDay(
  schedule: Schedule,
  date: CalendarDate,
  changes: Partial<ScheduleDay>,
): Schedule {
  const changedWeekday = getWeekday(date);
  return {
    days: schedule.days.map((day, weekday) =>
      weekday === changedWeekday ? { ...day, ...changes } : day,
    ),
  };
}
