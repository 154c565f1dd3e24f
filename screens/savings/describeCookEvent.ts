import type { FinishedCookEvent } from '../../domain/savings/savings';
import { toCalendarDate } from '../../shared/dates';
import type { Formatter } from '../../utils/formatter';
import { formatCount, preventWrapping } from '../../utils/text';

/** Returns "Yesterday · 4 servings". */
export function describeCookEvent(
  { finishedAt, servings }: FinishedCookEvent,
  formatter: Formatter,
): string {
  return `${formatter.formatRelativeDate(toCalendarDate(new Date(finishedAt)))} · ${preventWrapping(formatCount(servings, 'serving'))}`;
}
