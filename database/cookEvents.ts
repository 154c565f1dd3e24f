import type { CookEvent, CookSession } from '../domain/cooking/cookEvent';
import { Table } from './table';

export const cookEventsTable = new Table<CookEvent>('cookEvents', {
  id: 'plain',
  recipeId: 'plain',
  recipeTitle: 'plain',
  recipeArtwork: 'plain',
  servings: 'plain',
  startedAt: 'plain',
  finishedAt: 'plain',
  status: 'plain',
  deductions: 'json',
  estimatedSaving: 'plain',
});

/** Holds at most one row. */
export const cookSessionsTable = new Table<CookSession>('cookSessions', {
  id: 'plain',
  recipe: 'json',
  servings: 'plain',
  stepIndex: 'plain',
  timers: 'json',
});
