import { cookSessionsTable } from '../../database/cookEvents';
import type { CookSession } from '../../domain/cooking/cookEvent';
import { useTable } from '../useTable';

/** Returns null while nothing is being cooked, and undefined until the first read ends. */
export function useCookSession(): CookSession | null | undefined {
  const sessions = useTable(cookSessionsTable);
  return sessions && (sessions[0] ?? null);
}
