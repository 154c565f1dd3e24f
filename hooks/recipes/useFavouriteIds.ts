import { useMemo } from 'react';
import { favouritesTable } from '../../database/favourites';
import { useTable } from '../useTable';

/** Undefined until the first read ends. */
export function useFavouriteIds(): ReadonlySet<string> | undefined {
  const favourites = useTable(favouritesTable);
  return useMemo(() => favourites && new Set(favourites.map(({ id }) => id)), [favourites]);
}
