/** A day on the calendar as `YYYY-MM-DD`, with no time zone. String order is date order. */
export type CalendarDate = string;

// Dates are converted at UTC midnight, where every day has this length.
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the number of days from 1970-01-01 to `date`. */
function toDayNumber(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `endDate - startDate` in calendar days. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay();
}

export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const dayNumber = toDayNumber(text);
  return !Number.isNaN(dayNumber) && fromDayNumber(dayNumber) === text;
}

/** Returns the date that `instant` falls on in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  const utcMidnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return fromDayNumber(utcMidnight / MILLISECONDS_PER_DAY);
}

/** Returns the instant at which the device's clock shows `hour:minute` on `date`. */
export function toLocalInstant(date: CalendarDate, hour = 12, minute = 0): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, hour, minute);
}
