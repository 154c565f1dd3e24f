import { useMemo } from 'react';
import { useToday } from '../../contexts/TodayContext';
import { cookEventsTable } from '../../database/cookEvents';
import { removalsTable } from '../../database/removals';
import { summarizeSavings } from '../../domain/savings/savings';
import { summarizeWaste } from '../../domain/savings/waste';
import { useTable } from '../useTable';

/** Returns undefined until the first read ends. */
export function useSavings() {
  const today = useToday();
  const cookEvents = useTable(cookEventsTable);
  const removals = useTable(removalsTable);
  return useMemo(
    () =>
      cookEvents &&
      removals && {
        savings: summarizeSavings(cookEvents, today),
        waste: summarizeWaste(removals, today),
      },
    [cookEvents, removals, today],
  );
}
