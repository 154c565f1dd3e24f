import { toCalendarDate, type CalendarDate } from '../../shared/dates';
import type { MinorUnits } from '../money';

const CHART_MONTH_COUNT = 6;

export interface DatedValue {
  /** An ISO date-time. It counts for the month that it falls in on the device. */
  occurredAt: string;
  value: MinorUnits;
}

export interface MonthTotal {
  firstDay: CalendarDate;
  total: MinorUnits;
  count: number;
}

export interface MonthlyTotals {
  allTimeTotal: MinorUnits;
  currentMonth: MonthTotal;
  /** The last six months, oldest first. */
  months: MonthTotal[];
}

export function sumByMonth(values: readonly DatedValue[], today: CalendarDate): MonthlyTotals {
  const createMonth = (monthOffset: number): MonthTotal => ({
    firstDay: getFirstDayOfMonth(today, monthOffset),
    total: 0,
    count: 0,
  });
  const currentMonth = createMonth(0);
  const earlierMonths = Array.from({ length: CHART_MONTH_COUNT - 1 }, (_, index) =>
    createMonth(index + 1 - CHART_MONTH_COUNT),
  );
  const months = [...earlierMonths, currentMonth];

  let allTimeTotal = 0;
  for (const { occurredAt, value } of values) {
    allTimeTotal += value;
    const monthPrefix = toCalendarDate(new Date(occurredAt)).slice(0, 7);
    const month = months.find(({ firstDay }) => firstDay.startsWith(monthPrefix));
    if (month) {
      month.total += value;
      month.count += 1;
    }
  }
  return { allTimeTotal, currentMonth, months };
}

function getFirstDayOfMonth(date: CalendarDate, monthOffset: number): CalendarDate {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return toCalendarDate(new Date(year, monthIndex + monthOffset, 1, 12));
}
