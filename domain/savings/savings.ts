import type { CalendarDate } from '../../shared/dates';
import type { CookEvent } from '../cooking/cookEvent';
import { compareText } from '../ordering';
import { sumByMonth, type MonthlyTotals } from './monthlyTotals';

export type FinishedCookEvent = CookEvent & { finishedAt: string };

export interface SavingsSummary extends MonthlyTotals {
  /** Newest first. */
  cookEvents: FinishedCookEvent[];
}

function isFinished(event: CookEvent): event is FinishedCookEvent {
  return event.status === 'finished' && event.finishedAt !== null;
}

export function summarizeSavings(
  events: readonly CookEvent[],
  today: CalendarDate,
): SavingsSummary {
  const cookEvents = events
    .filter(isFinished)
    .sort((left, right) => compareText(right.finishedAt, left.finishedAt));
  const values = cookEvents.map(event => ({
    occurredAt: event.finishedAt,
    value: event.estimatedSaving,
  }));
  return { ...sumByMonth(values, today), cookEvents };
}
