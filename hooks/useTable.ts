import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import type { Table } from '../database/table';
import { queryKeys } from '../services/queryKeys';

/** Returns every row of `table`, kept current; undefined until the first read ends. */
export function useTable<Entity extends { id: string }>(
  table: Table<Entity>,
): Entity[] | undefined {
  const { database } = useServices();
  return useQuery({ queryKey: queryKeys.table(table), queryFn: () => table.getAll(database) }).data;
}
