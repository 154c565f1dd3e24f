import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import type { Table } from '../database/table';
import { createTableQuery } from '../services/queries';

/** Returns every row of `table`, kept current; undefined until the first read ends. */
export function useTable<Entity extends { id: string }>(
  table: Table<Entity>,
): Entity[] | undefined {
  return useQuery(createTableQuery(useServices(), table)).data;
}
