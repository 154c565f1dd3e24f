import type { Urgency } from '../domain/inventory/urgency';
import type { Formatter } from './formatter';
import { formatCount } from './text';

const MAX_COUNTED_DAYS = 13;

/** Returns the text of a use-by badge. An estimate is never shown as an exact date. */
export function formatUrgency(
  { useBy, daysLeft, isEstimate }: Urgency,
  formatDate: Formatter['formatDate'],
): string {
  if (daysLeft < 0) return isEstimate ? 'Likely expired' : 'Expired';
  if (daysLeft === 0) return isEstimate ? 'Best today' : 'Today';
  if (isEstimate) return `About ${formatTimeSpan(daysLeft)}`;
  if (daysLeft === 1) return 'Tomorrow';
  return daysLeft <= MAX_COUNTED_DAYS ? formatTimeSpan(daysLeft) : formatDate(useBy);
}

function formatTimeSpan(dayCount: number): string {
  if (dayCount <= MAX_COUNTED_DAYS) return formatCount(dayCount, 'day');
  if (dayCount < 60) return formatCount(Math.round(dayCount / 7), 'week');
  if (dayCount < 360) return formatCount(Math.floor(dayCount / 30), 'month');
  return formatCount(Math.floor(dayCount / 360), 'year');
}
