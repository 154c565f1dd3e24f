import { useMemo } from 'react';
import { useToday } from '../../contexts/TodayContext';
import { buildStockIndex, type StockIndex } from '../../domain/matching/stockIndex';
import { createRestrictionCheck } from '../../shared/foods';
import { useInventoryItems } from '../inventory/useInventoryItems';
import { usePreferences } from '../useSetting';

/** Today's stock, as the household's restrictions allow it to be used. */
export function useStockIndex(): StockIndex {
  const items = useInventoryItems();
  const today = useToday();
  const preferences = usePreferences();
  const isRestricted = useMemo(() => createRestrictionCheck(preferences), [preferences]);
  return useMemo(() => buildStockIndex(items, today, isRestricted), [items, today, isRestricted]);
}
